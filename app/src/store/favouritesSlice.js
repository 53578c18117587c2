import {createSlice} from '@reduxjs/toolkit';
import {restored} from './restore';

const isOf = (subjectType, subjectId) => favourite =>
  favourite.subjectType === subjectType && favourite.subjectId === subjectId;

export const favouritesSlice = createSlice({
  name: 'favourites',
  initialState: [],
  reducers: {
    favouriteToggled: {
      prepare: (subjectType, subjectId) => ({
        payload: {subjectType, subjectId, createdAt: new Date().toISOString()},
      }),
      reducer(favourites, {payload}) {
        const isSame = isOf(payload.subjectType, payload.subjectId);
        return favourites.some(isSame)
          ? favourites.filter(favourite => !isSame(favourite))
          : [...favourites, payload];
      },
    },
  },
  extraReducers: builder =>
    builder.addCase(
      restored,
      (favourites, {payload}) => payload.favourites ?? favourites,
    ),
});

export const {favouriteToggled} = favouritesSlice.actions;

export const selectIsFavourite = (state, subjectType, subjectId) =>
  state.favourites.some(isOf(subjectType, subjectId));

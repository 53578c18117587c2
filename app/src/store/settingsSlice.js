import {createSlice} from '@reduxjs/toolkit';
import {DEFAULT_SETTINGS} from './documents';
import {restored} from './restore';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged: (settings, {payload}) => ({...settings, ...payload}),
  },
  extraReducers: builder =>
    builder.addCase(
      restored,
      (settings, {payload}) => payload.settings ?? settings,
    ),
});

export const {settingsChanged} = settingsSlice.actions;

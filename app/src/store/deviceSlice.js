import {createSlice} from '@reduxjs/toolkit';
import {readClock} from '../device/locale';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: () => ({...readClock(), inForeground: true, unsaved: {}}),
  reducers: {
    clockRead: {
      prepare: () => ({payload: readClock()}),
      reducer: (state, {payload}) => ({...state, ...payload}),
    },
    foregroundChanged(state, {payload}) {
      state.inForeground = payload;
    },
    saveEnded(state, {payload: {what, failed}}) {
      state.unsaved[what] = failed;
    },
  },
});

export const {clockRead, foregroundChanged, saveEnded} = deviceSlice.actions;

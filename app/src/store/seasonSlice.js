import {createSlice} from '@reduxjs/toolkit';
import {restored} from './restore';

// Frozen at the top, the content is spared Immer's walk over thousands of records.
const sealed = cached =>
  Object.freeze({...cached, content: Object.freeze(cached.content)});

export const seasonSlice = createSlice({
  name: 'season',
  initialState: {
    restored: false,
    refreshing: false,
    cached: null,
    onDisk: true,
    syncMeta: {lastSuccessAt: null, lastAttemptAt: null, lastError: null},
  },
  reducers: {
    refreshStarted(state, {payload: at}) {
      state.refreshing = true;
      state.syncMeta.lastAttemptAt = at;
    },
    refreshSucceeded(state, {payload: {at, cached}}) {
      state.refreshing = false;
      state.syncMeta.lastSuccessAt = at;
      state.syncMeta.lastError = null;
      if (cached) {
        state.cached = sealed(cached);
        state.onDisk = false;
      }
    },
    refreshFailed(state, {payload: message}) {
      state.refreshing = false;
      state.syncMeta.lastError = message;
    },
    seasonSaved(state) {
      state.onDisk = true;
    },
  },
  extraReducers: builder =>
    builder.addCase(restored, (state, {payload: {cached, meta}}) => {
      state.restored = true;
      state.cached = cached && sealed(cached);
      state.syncMeta = {
        // If the newest file was lost, what is shown is only as fresh as the copy that was found.
        lastSuccessAt:
          cached &&
          (meta?.savedAt === cached.savedAt
            ? meta.lastSuccessAt
            : cached.savedAt),
        lastAttemptAt: meta?.lastAttemptAt ?? null,
        lastError: meta?.lastError ?? null,
      };
    }),
});

export const {refreshStarted, refreshSucceeded, refreshFailed, seasonSaved} =
  seasonSlice.actions;

import {createAction} from '@reduxjs/toolkit';
import {seasonDocument} from './documents';

export const restored = createAction('restored');

async function readSeason(documents, preferredYear) {
  const preferred =
    preferredYear && (await documents.read(seasonDocument(preferredYear)));
  if (preferred) {
    return preferred;
  }
  for (const year of await documents.cachedYears()) {
    const cached = await documents.read(seasonDocument(year));
    if (cached) {
      return cached;
    }
  }
  return null;
}

async function readAll(documents) {
  const [settings, favourites, meta] = await Promise.all(
    ['settings', 'favourites', 'sync-meta'].map(documents.read),
  );
  return {
    settings,
    favourites,
    meta,
    cached: await readSeason(documents, meta?.year),
  };
}

/** Reads the phone's files into the store, once. */
export const restore =
  () =>
  (dispatch, _getState, {documents, running}) => {
    running.restore ??= readAll(documents).then(stored =>
      dispatch(restored(stored)),
    );
    return running.restore;
  };

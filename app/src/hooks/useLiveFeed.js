import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';
import {LIVE_POLL_INTERVAL} from '../constants/refresh';
import {fetchLiveRows, refresh} from '../store/refresh';
import {useIsWatched} from './useIsWatched';

const NO_ROWS = [];

/** Polls while the screen is watched, until the session has finished and its last order is known. */
export function useLiveFeed(session, finished) {
  const dispatch = useDispatch();
  const [feed, setFeed] = useState({state: 'loading', rows: NO_ROWS});
  const hasResults = session.results.length > 0;
  const polling =
    useIsWatched() && !hasResults && !(finished && feed.state === 'ready');

  useEffect(() => {
    let stopped = !polling;
    let timer;
    async function poll() {
      const startedAt = Date.now();
      const next = await dispatch(fetchLiveRows(session.id)).then(
        rows => ({state: 'ready', rows}),
        () => ({state: 'failed', rows: NO_ROWS}),
      );
      if (!stopped) {
        setFeed(next);
        timer = setTimeout(
          poll,
          Math.max(0, LIVE_POLL_INTERVAL - Math.abs(Date.now() - startedAt)),
        );
      }
    }
    if (polling) {
      poll();
    }
    return () => {
      stopped = true;
      clearTimeout(timer);
    };
  }, [dispatch, polling, session.id]);

  // Rows for a session that is not known to have started mean that the season is out of date.
  const startedUnnoticed =
    feed.rows.length > 0 && !finished && session.status !== 'live';
  useEffect(() => {
    if (startedUnnoticed) {
      dispatch(refresh());
    }
  }, [dispatch, startedUnnoticed]);

  return hasResults ? {state: 'ready', rows: NO_ROWS} : feed;
}

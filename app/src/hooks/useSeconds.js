import {useEffect, useReducer} from 'react';
import {SECOND} from '../../../core/time.js';
import {useIsWatched} from './useIsWatched';

/** The time, redrawing only the calling component, each second that it can be seen. */
export function useSeconds() {
  const [, redraw] = useReducer(count => count + 1, 0);
  const watched = useIsWatched();
  useEffect(() => {
    const timer = watched ? setInterval(redraw, SECOND) : undefined;
    return () => clearInterval(timer);
  }, [watched]);
  return Date.now();
}

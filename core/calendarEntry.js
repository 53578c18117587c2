import {SESSION_TYPES} from './sessionTypes.js';

/**
 * What an indexed session's entry in a fan's calendar says. The backend raises
 * the revision when this changes. It holds no round, as rounds get renumbered.
 */
export function calendarEntry({type, start, end, event}) {
  return {
    title: `${event.name}: ${SESSION_TYPES[type].name}`,
    start,
    end,
    location: [event.circuit?.name, event.circuit?.locality]
      .filter(Boolean)
      .join(', '),
  };
}

import {dayOf, dayOfDate, dayRangeText} from './localTime';

/** An event's first and last day in `zone`, from the sessions that take place. NaN where it has no dates. */
export function eventDays(event, zone) {
  const held = event.sessions.filter(session => !session.cancelled);
  const sessions = held.length > 0 ? held : event.sessions;
  const firstDay =
    sessions.length > 0
      ? dayOf(sessions[0].start, zone)
      : dayOfDate(event.startDate ?? event.endDate);
  const lastDay =
    sessions.length > 0
      ? dayOf(sessions[sessions.length - 1].start, zone)
      : dayOfDate(event.endDate ?? event.startDate);
  return {
    firstDay,
    lastDay,
    dates: Number.isNaN(firstDay)
      ? 'Dates to be confirmed'
      : dayRangeText(firstDay, lastDay),
  };
}

import {getTimeZone, uses24HourClock} from 'react-native-localize';

/** Asked afresh each time: Hermes's own `Date` keeps the zone that it started in. */
export const readClock = () => ({
  now: Date.now(),
  zone: getTimeZone(),
  clock: uses24HourClock() ? '24h' : '12h',
});

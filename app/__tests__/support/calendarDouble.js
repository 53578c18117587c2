// react-native-calendar-events, with the ways in which it fails silently on each platform.
import {DAY} from '../../../core/time.js';
import {nativeMethod, onAndroid, phone} from './phone';

const NOTES = onAndroid ? 'description' : 'notes';
const WITH_MILLISECONDS = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;

const calendarById = id => phone.calendars.find(calendar => calendar.id === id);

const guarded = (name, effect) =>
  nativeMethod(name, (...args) => {
    if (phone.permission !== 'authorized') {
      throw new Error('unauthorized to access calendar');
    }
    return effect(...args);
  });

const serialise = ({id, title, startDate, endDate, notes, calendarId}) => ({
  id,
  title,
  startDate,
  endDate,
  [NOTES]: notes ?? (onAndroid ? null : ''),
  calendar: calendarById(calendarId),
});

function readDetails(title, details) {
  const fields = {title, location: details.location, notes: details[NOTES]};
  for (const name of ['startDate', 'endDate']) {
    if (WITH_MILLISECONDS.test(details[name])) {
      fields[name] = details[name];
    } else if (onAndroid) {
      throw new Error('Unparseable date');
    }
  }
  fields.minutesBefore = details.alarms?.map(alarm =>
    onAndroid ? alarm.date : 0 - alarm.date,
  );
  return Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value !== undefined),
  );
}

function saveEvent(title, details) {
  if (
    onAndroid &&
    ['id', 'calendarId', 'alarms'].some(key => details[key] === null)
  ) {
    phone.crashed = 'a null in saveEvent';
  }
  const fields = readDetails(title, details);
  if (details.id) {
    if (phone.events.has(details.id)) {
      Object.assign(phone.events.get(details.id), fields);
    } else if (!onAndroid) {
      throw new Error('No such event');
    }
    return details.id;
  }
  const fallback = onAndroid
    ? '1'
    : phone.calendars.find(calendar => calendar.isPrimary)?.id;
  const id = String(++phone.lastEventId);
  phone.events.set(id, {
    id,
    minutesBefore: [],
    calendarId: calendarById(details.calendarId)?.id ?? fallback,
    ...fields,
  });
  return id;
}

function fetchAllEvents(from, to) {
  const end = onAndroid
    ? Date.parse(to)
    : Math.min(Date.parse(to), Date.parse(from) + 4 * 365.25 * DAY);
  return [...phone.events.values()]
    .filter(
      event =>
        Date.parse(event.endDate) >= Date.parse(from) &&
        Date.parse(event.startDate) < end,
    )
    .map(serialise);
}

function removeEvent(id) {
  if (!onAndroid && !phone.events.has(id)) {
    throw new Error('No event found');
  }
  return phone.events.delete(id);
}

const removing = guarded('removeEvent', removeEvent);

export default {
  checkPermissions: nativeMethod('checkPermissions', () =>
    onAndroid && phone.permission === 'denied'
      ? 'restricted'
      : phone.permission,
  ),
  requestPermissions: nativeMethod('requestPermissions', () => {
    phone.permission =
      phone.permission === 'undetermined'
        ? phone.answerToPrompt
        : phone.permission;
    return phone.permission;
  }),
  findCalendars: guarded('findCalendars', () => phone.calendars),
  fetchAllEvents: guarded('fetchAllEvents', fetchAllEvents),
  findEventById: guarded('findEventById', id =>
    phone.events.has(id) ? serialise(phone.events.get(id)) : null,
  ),
  saveEvent: guarded('saveEvent', saveEvent),
  removeEvent: id =>
    onAndroid ? removing(id).catch(() => false) : removing(id),
};

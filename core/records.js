import * as v from 'valibot';
import {
  count,
  countryCode,
  date,
  decimal,
  id,
  instant,
  latitude,
  listOf,
  longitude,
  maybe,
  milliseconds,
  oneOf,
  picture,
  place,
  shaped,
  text,
  whole,
  year,
  yesOrNo,
} from './fields.js';
import {SESSION_TYPES} from './sessionTypes.js';

const tally = maybe(count, 0);
const points = decimal(-10000, 100000);
const outlinePoint = v.tuple(
  [longitude, latitude],
  'must be [longitude, latitude]',
);

function recordKind(label, key, fields) {
  return {
    label,
    key,
    fields,
    keyOf: record => key.map(name => record[name]).join('\n'),
  };
}

export const SEASON_FIELDS = {
  year,
  updatedAt: maybe(instant),
  published: maybe(yesOrNo, false),
};

/** The lists of a season reply: what identifies a record, and its fields. */
export const RECORD_KINDS = {
  events: recordKind('event', ['id'], {
    id,
    season: year,
    round: whole(1, 999),
    name: text(),
    countryCode: maybe(countryCode),
    circuitId: id,
    startDate: maybe(date),
    endDate: maybe(date),
    cancelled: maybe(yesOrNo, false),
    poleDriverId: maybe(id),
  }),
  sessions: recordKind('session', ['id'], {
    id,
    eventId: id,
    type: oneOf(Object.keys(SESSION_TYPES)),
    startUtc: instant,
    durationMin: whole(1, 1440),
    status: maybe(oneOf(['scheduled', 'live', 'finished', 'cancelled'])),
    revision: maybe(whole(0, 1000000000), 1),
  }),
  circuits: recordKind('circuit', ['id'], {
    id,
    name: text(),
    lat: maybe(latitude),
    lng: maybe(longitude),
    lengthKm: maybe(decimal(0.1, 100)),
    raceDistanceKm: maybe(decimal(0.1, 2000)),
    laps: maybe(whole(1, 999)),
    lapRecordMs: maybe(milliseconds),
    lapRecordDriver: maybe(text()),
    lapRecordYear: maybe(year),
    photoUrls: listOf(picture, 30),
    timeZone: maybe(text()),
    firstHeld: maybe(year),
    locality: maybe(text()),
    countryCode: maybe(countryCode),
    outline: maybe(
      v.pipe(
        v.array(outlinePoint, 'must be a list of [longitude, latitude]'),
        v.minLength(3, 'must have at least 3 points'),
        v.maxLength(1000, 'must have at most 1000 points'),
      ),
    ),
  }),
  drivers: recordKind('driver', ['id'], {
    id,
    code: maybe(shaped(/^\S{3}$/, 'must be three letters')),
    number: maybe(whole(0, 999)),
    firstName: text(),
    lastName: text(),
    nationality: maybe(text()),
    teamId: maybe(id),
    titles: tally,
    starts: tally,
    poles: tally,
    podiums: tally,
    wins: tally,
    previousTeams: listOf(text(), 50),
    birthDate: maybe(date),
    photoUrl: maybe(picture),
  }),
  teams: recordKind('team', ['id'], {
    id,
    name: text(),
    base: maybe(text()),
    chassis: maybe(text()),
    engine: maybe(text()),
    tyres: maybe(text()),
    debutYear: maybe(year),
    titles: tally,
    wins: tally,
    poles: tally,
    driverIds: listOf(id, 50),
    logoUrl: maybe(picture),
  }),
  results: recordKind('result', ['sessionId', 'driverId'], {
    sessionId: id,
    driverId: id,
    teamId: maybe(id),
    position: maybe(place),
    status: oneOf(['FIN', 'DNF', 'DSQ', 'DNS', 'DNQ']),
    timeMs: maybe(milliseconds),
    gapMs: maybe(milliseconds),
    gapLaps: maybe(whole(0, 999)),
    laps: maybe(whole(0, 999)),
    q1Ms: maybe(milliseconds),
    q2Ms: maybe(milliseconds),
    q3Ms: maybe(milliseconds),
    points: maybe(points),
  }),
  seasonStats: recordKind(
    'season statistic',
    ['subjectType', 'subjectId', 'season'],
    {
      season: year,
      subjectType: oneOf(['driver', 'team']),
      subjectId: id,
      starts: tally,
      wins: tally,
      poles: tally,
      podiums: tally,
      points: maybe(points),
      bestFinish: maybe(place),
    },
  ),
  flags: recordKind('flag', ['id'], {
    id,
    name: text(),
    colourHex: shaped(
      /^#([\da-f]{3}){1,2}$/i,
      'must be a colour such as "#ffd500", in quotes',
    ),
    meaning: text(2000),
  }),
  ruleTopics: recordKind('rule topic', ['id'], {
    id,
    season: year,
    category: oneOf(['technical', 'sporting']),
    title: text(),
    bodyMarkdown: text(20000),
    order: maybe(whole(0, 10000), 0),
  }),
};

export const LIVE_POSITION = recordKind('live row', ['driverId'], {
  sessionId: maybe(id),
  driverId: id,
  position: place,
  gapMs: maybe(milliseconds),
  lap: maybe(whole(0, 999)),
  updatedAt: maybe(instant),
});

import * as v from 'valibot';
import {listOf, maybe, oneOf, whole} from '../../../core/fields.js';
import {looksLikeSeason} from '../../../core/replies.js';
import {LONGEST_ALERT_MINUTES, SYNC_GROUPS} from '../constants/syncGroups';
import {listFiles, readNewest, replaceFile} from '../device/files';

const FORMAT_VERSION = 1;
const GROUP_IDS = SYNC_GROUPS.map(group => group.id);
const optionalText = maybe(v.string());

export const DEFAULT_SETTINGS = {
  syncTypes: GROUP_IDS,
  calendarId: null,
  alertMinutes: 30,
  clock: null,
};

const SCHEMAS = {
  settings: v.object({
    syncTypes: v.array(oneOf(GROUP_IDS)),
    calendarId: optionalText,
    alertMinutes: whole(0, LONGEST_ALERT_MINUTES),
    clock: maybe(oneOf(['12h', '24h'])),
  }),
  favourites: v.array(
    v.object({
      subjectType: oneOf(['driver', 'team']),
      subjectId: v.string(),
      createdAt: v.string(),
    }),
  ),
  'sync-meta': v.object({
    lastSuccessAt: optionalText,
    lastAttemptAt: optionalText,
    lastError: optionalText,
    year: maybe(v.number()),
    savedAt: optionalText,
  }),
  'calendar-links': v.object({
    following: v.boolean(),
    links: listOf(
      v.object({
        sessionId: v.string(),
        deviceEventId: optionalText,
        syncedRevision: v.number(),
        calendarId: v.string(),
        written: maybe(v.looseObject({})),
      }),
      Infinity,
    ),
  }),
};

// Its records were checked when they were fetched. Checking them again would be most of a launch.
const SEASON_SCHEMA = v.object({
  savedAt: v.string(),
  etag: optionalText,
  content: v.custom(looksLikeSeason),
});

export const seasonDocument = year => `season-${year}`;

export function parseDocument(name, text) {
  const {version, data} = JSON.parse(text);
  if (version !== FORMAT_VERSION) {
    throw new Error(`${name} has the unknown format ${version}`);
  }
  return v.parse(SCHEMAS[name] ?? SEASON_SCHEMA, data);
}

export const formatDocument = data =>
  JSON.stringify({version: FORMAT_VERSION, data});

/** The phone's files, by name. A missing or broken one reads as null. */
export function createDocuments() {
  const writes = new Map();

  // Writes to one file queue up, and those waiting merge into the latest.
  function write(name, data) {
    const previous = writes.get(name);
    if (previous?.waiting) {
      previous.data = data;
      return previous.done;
    }
    const next = {data, waiting: true};
    const start = () => {
      next.waiting = false;
      return replaceFile(`${name}.json`, formatDocument(next.data));
    };
    next.done = (previous?.done ?? Promise.resolve()).then(start, start);
    writes.set(name, next);
    return next.done;
  }

  return {
    write,
    read: name => readNewest(`${name}.json`, text => parseDocument(name, text)),
    async cachedYears() {
      const names = await listFiles().catch(() => []);
      return [
        ...new Set(
          names.flatMap(name => /^season-(\d+)\.json$/.exec(name)?.[1] ?? []),
        ),
      ]
        .sort()
        .reverse();
    },
  };
}

import {isUsablePin} from '../../core/geography.js';
import {RECORD_KINDS} from '../../core/records.js';
import {nameOf} from './draft.js';
import {danglingReferences} from './references.js';

export const problemWith = (list, record, field, message) => ({
  record: nameOf(RECORD_KINDS[list], record),
  field,
  message,
});

/** A mistyped id looks like a new record with fields missing, so a message covers both. */
export const newRecordHint = (list, record, year) =>
  ` (${year} has no ${nameOf(
    RECORD_KINDS[list],
    record,
  )}, so this would be a new one)`;

function* referenceProblems(draft, before) {
  const reported = new Set();
  for (const {list, record, field, target, id} of danglingReferences(draft)) {
    const removed = before[target].get(id);
    if (!removed) {
      yield problemWith(
        list,
        record,
        field,
        `"${id}" is not a known ${RECORD_KINDS[target].label} of ${draft.season.year}`,
      );
    } else if (!reported.has(removed)) {
      reported.add(removed);
      yield problemWith(
        target,
        removed,
        'remove',
        `is refused: ${nameOf(RECORD_KINDS[list], record)} refers to it`,
      );
    }
  }
}

/** Each row that shares its place with an earlier one of the same session. */
export function* sharedPlaces(kind, rows) {
  const holders = new Map();
  for (const row of rows) {
    const place = `${row.position} ${row.sessionId}`;
    if (row.position !== null && holders.has(place)) {
      yield {
        record: nameOf(kind, row),
        field: 'position',
        message: `${row.position} is also ${holders.get(place)}'s`,
      };
    }
    holders.set(place, row.driverId);
  }
}

function isTimeZone(timeZone) {
  try {
    // Intl ignores case and some versions take offsets; the app needs a real name.
    return (
      Boolean(new Intl.DateTimeFormat('en', {timeZone})) &&
      /^(UTC$|[A-Z]\w+\/[A-Z])/.test(timeZone)
    );
  } catch {
    return false;
  }
}

function* circuitProblems(draft, before) {
  for (const circuit of draft.circuits.values()) {
    if (!isUsablePin(circuit)) {
      const missing = ['lat', 'lng'].find(field => circuit[field] === null);
      const fault = missing
        ? 'is missing'
        : "and lng are both 0, which is no circuit's place";
      const hint = before.circuits.has(circuit.id)
        ? ''
        : newRecordHint('circuits', circuit, draft.season.year);
      yield problemWith('circuits', circuit, missing ?? 'lat', fault + hint);
    }
    if (
      circuit.timeZone &&
      circuit.timeZone !== before.circuits.get(circuit.id)?.timeZone &&
      !isTimeZone(circuit.timeZone)
    ) {
      yield problemWith(
        'circuits',
        circuit,
        'timeZone',
        `must be a name such as Europe/Rome (got "${circuit.timeZone}")`,
      );
    }
  }
}

function* yearProblems(draft) {
  const {year} = draft.season;
  for (const list of ['events', 'ruleTopics']) {
    for (const record of draft[list].values()) {
      if (record.season !== year) {
        yield problemWith(list, record, 'season', `must be ${year}`);
      }
    }
  }
  for (const stat of draft.seasonStats.values()) {
    if (stat.season > year) {
      yield problemWith(
        'seasonStats',
        stat,
        'season',
        `must not be after ${year}`,
      );
    }
    if (!draft[`${stat.subjectType}s`].has(stat.subjectId)) {
      yield problemWith(
        'seasonStats',
        stat,
        'subjectId',
        `is not a known ${stat.subjectType} of ${year}`,
      );
    }
  }
}

/** What is wrong with a draft whose records are each well formed. */
export const findProblems = (draft, before) => [
  ...referenceProblems(draft, before),
  ...sharedPlaces(RECORD_KINDS.results, draft.results.values()),
  ...circuitProblems(draft, before),
  ...yearProblems(draft),
];

import {CHECKED_PINS, TIME_ZONES} from '../reference/circuits.js';
import {leaderOf, toMilliseconds} from './results.js';

// The fastest race lap on the layout in use; an equal lap leaves the record with the earlier one.
function lapRecord(f1db, racesOnLayout) {
  const [best] = racesOnLayout
    .map(race => ({...leaderOf(f1db, race, 'fastest-laps'), year: race.year}))
    .map(lap => ({...lap, ms: toMilliseconds(lap.time)}))
    .filter(lap => lap.ms)
    .sort((a, b) => a.ms - b.ms);
  return {
    lapRecordMs: best?.ms ?? null,
    lapRecordDriver: best ? f1db.lookUp('drivers', best.driverId).name : null,
    lapRecordYear: best?.year ?? null,
  };
}

/** The circuit of `race`. `history` is every race up to the end of its season. */
export function readCircuit(f1db, race, history, warn) {
  const circuit = f1db.lookUp('circuits', race.circuitId);
  const racesHere = history.filter(other => other.circuitId === circuit.id);
  if (!TIME_ZONES[circuit.id]) {
    warn(
      `No time zone is known for the circuit ${circuit.id}. Set its timeZone with "edit", and check its pin with "tracks".`,
    );
  }
  return {
    id: circuit.id,
    name: circuit.fullName,
    lat: circuit.latitude,
    lng: circuit.longitude,
    ...CHECKED_PINS[circuit.id],
    lengthKm: race.courseLength ?? circuit.length,
    raceDistanceKm: race.scheduledDistance ?? race.distance ?? null,
    laps: race.scheduledLaps ?? race.laps ?? null,
    ...lapRecord(
      f1db,
      racesHere.filter(other => other.circuitLayoutId === race.circuitLayoutId),
    ),
    timeZone: TIME_ZONES[circuit.id] ?? null,
    firstHeld: racesHere[0].year,
    locality: circuit.placeName,
    countryCode: f1db.lookUp('countries', circuit.countryId).alpha2Code,
  };
}

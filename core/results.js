const POINTS_TABLES = {
  RACE: [25, 18, 15, 12, 10, 8, 6, 4, 2, 1],
  SPRINT: [8, 7, 6, 5, 4, 3, 2, 1],
};

export const awardsPoints = sessionType => sessionType in POINTS_TABLES;

export const canBeClassified = status => status === 'FIN' || status === 'DNF';

export const tookTheStart = result =>
  result.status !== 'DNS' && result.status !== 'DNQ';

/** The place that counts for points and tie-breaks, or null. */
export const classifiedPlace = result =>
  canBeClassified(result.status) ? result.position : null;

export const tablePoints = (sessionType, result) =>
  POINTS_TABLES[sessionType]?.[classifiedPlace(result) - 1] ?? 0;

/** Stored points win over the table: they carry penalties and half points. */
export const completeResult = (result, session, driver) => ({
  ...result,
  teamId: result.teamId ?? driver?.teamId ?? null,
  points: result.points ?? tablePoints(session?.type, result),
});

const UNPLACED = 1000;

/** Cars with no position follow the others, in the order in which they came. */
export const inClassificationOrder = results =>
  [...results].sort(
    (a, b) => (a.position ?? UNPLACED) - (b.position ?? UNPLACED),
  );

/** "DNF", "NC" and the like for a car with no place; otherwise the place. */
export const finishCode = result =>
  String(
    classifiedPlace(result) ?? (result.status === 'FIN' ? 'NC' : result.status),
  );

/** Fractions of a point are not exact in binary. */
export const roundPoints = points => Math.round(points * 100) / 100;

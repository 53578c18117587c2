import {indexById} from './collections.js';
import {completeResult, roundPoints} from './results.js';
import {computeStandings} from './standings.js';

function withChanges(projected, before) {
  const earlier = indexById(before);
  return projected.map(row => {
    const was = earlier.get(row.id);
    return {
      ...row,
      pointsGained: roundPoints(row.points - (was?.points ?? 0)),
      placesGained: was ? was.position - row.position : 0,
    };
  });
}

/**
 * Both championships if `session` ended in the order of `liveRows`. Its
 * results, once there are any, replace the rows, so nothing counts twice.
 */
export function projectStandings(season, session, liveRows) {
  const results =
    session.results.length > 0
      ? session.results
      : liveRows.map(({driverId, position}) =>
          completeResult(
            {driverId, position, status: 'FIN'},
            session,
            season.driversById.get(driverId),
          ),
        );
  const before = computeStandings(
    season.pointsSessions.filter(other => other !== session),
  );
  const after = computeStandings(
    season.pointsSessions.map(other =>
      other === session ? {type: session.type, results} : other,
    ),
  );
  return {
    drivers: withChanges(after.drivers, before.drivers),
    teams: withChanges(after.teams, before.teams),
  };
}

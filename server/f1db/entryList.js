// "1-16,18-20" ends at 20; no rounds is 0.
const lastRound = rounds =>
  Math.max(0, ...(String(rounds ?? '').match(/\d+/g) ?? []).map(Number));

/** A season's cars, and every place held in one, marked `current` where it is a race seat today. */
export function readEntryList(f1db, year) {
  const cars = f1db
    .list(`seasons/${year}/entrants.yml`)
    .flatMap(entrant => entrant.constructors ?? entrant);
  const places = cars.flatMap(car =>
    (car.drivers ?? (car.driverId ? [car] : [])).map(
      ({driverId, rounds, testDriver}) => ({
        driverId,
        teamId: car.constructorId,
        lastRound: lastRound(rounds),
        reserve: Boolean(testDriver) && !rounds,
      }),
    ),
  );
  const latestRound = Math.max(0, ...places.map(place => place.lastRound));
  return {
    cars,
    places: places.map(place => ({
      ...place,
      current: !place.reserve && place.lastRound === latestRound,
    })),
  };
}

import simplify from 'simplify-js';
import {flatMapAround} from '../../core/geography.js';

const MOST_OUTLINE_POINTS = 200;
const OUTLINE_TOLERANCE_METRES = 2.5;

// Five decimals are about a metre.
const roundPoint = point => point.map(degrees => Number(degrees.toFixed(5)));

/** The point of `line` nearest to `pin`, and how many metres away it is. Points are [lng, lat]. */
export function nearestOnLine(pin, line) {
  const map = flatMapAround(pin);
  let nearest = {metres: Infinity};
  let from = map.toMetres(line[0]);
  for (let index = 1; index < line.length; index++) {
    const to = map.toMetres(line[index]);
    const [dx, dy] = [to.x - from.x, to.y - from.y];
    const along = Math.min(
      1,
      Math.max(0, -(from.x * dx + from.y * dy) / (dx * dx + dy * dy) || 0),
    );
    const [x, y] = [from.x + along * dx, from.y + along * dy];
    const metres = Math.sqrt(x * x + y * y);
    nearest = metres < nearest.metres ? {metres, x, y} : nearest;
    from = to;
  }
  return {metres: nearest.metres, point: roundPoint(map.toDegrees(nearest))};
}

export function lengthInKm(line) {
  const points = line.map(flatMapAround(line[0]).toMetres);
  return (
    points
      .slice(1)
      .reduce(
        (total, {x, y}, index) =>
          total + Math.hypot(x - points[index].x, y - points[index].y),
        0,
      ) / 1000
  );
}

/** The line with only the points that show at the size of a phone. */
export function lightOutline(line) {
  const map = flatMapAround(line[0]);
  let points = line.map(map.toMetres);
  let tolerance = OUTLINE_TOLERANCE_METRES;
  do {
    points = simplify(points, tolerance, true);
    tolerance *= 1.5;
  } while (points.length > MOST_OUTLINE_POINTS);
  return points.map(point => roundPoint(map.toDegrees(point)));
}

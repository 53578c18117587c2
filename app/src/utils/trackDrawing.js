import {flatMapAround, isUsablePin} from '../../../core/geography.js';

/** An outline and its pin in a square of 100 units, north up and in true proportions. */
export function trackDrawing({outline, lat, lng}) {
  const {toMetres} = flatMapAround(outline[0]);
  const points = outline.map(toMetres);
  const pin = isUsablePin({lat, lng}) ? toMetres([lng, lat]) : null;
  const xs = points.map(point => point.x);
  const ys = points.map(point => point.y);
  const [west, north] = [Math.min(...xs), Math.max(...ys)];
  const [width, height] = [Math.max(...xs) - west, north - Math.min(...ys)];
  const scale = 100 / (Math.max(width, height) || 1);
  const place = ({x, y}) =>
    [(x - west) * scale, (north - y) * scale].map(
      units => Math.round(units * 10) / 10,
    );
  return {
    path: `M${points.map(place).join('L')}`,
    pin: pin && place(pin),
    width: width * scale,
    height: height * scale,
  };
}

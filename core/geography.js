const METRES_PER_DEGREE = 111195;

/** Six decimals are about 10 cm, and all that a maps link carries. */
export const roundDegrees = degrees => Number(degrees.toFixed(6));

/** 0,0 is what a missing position usually turns into, and no circuit is there. */
export function isUsablePin({lat, lng}) {
  return (
    Number.isFinite(lat) &&
    Number.isFinite(lng) &&
    Math.abs(lat) <= 90 &&
    Math.abs(lng) <= 180 &&
    (roundDegrees(lat) !== 0 || roundDegrees(lng) !== 0)
  );
}

/** A flat map in metres round `origin`, x east and y north; true to scale over a town. */
export function flatMapAround([originLng, originLat]) {
  const eastScale = METRES_PER_DEGREE * Math.cos((originLat * Math.PI) / 180);
  return {
    toMetres: ([lng, lat]) => ({
      x: (lng - originLng) * eastScale,
      y: (lat - originLat) * METRES_PER_DEGREE,
    }),
    toDegrees: ({x, y}) => [
      originLng + x / eastScale,
      originLat + y / METRES_PER_DEGREE,
    ],
  };
}

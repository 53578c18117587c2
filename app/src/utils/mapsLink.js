import {isUsablePin, roundDegrees} from '../../../core/geography.js';

/** Plain decimals: once rounded to six places no number prints with an exponent, and -0 prints as 0. */
export const coordinatesText = ({lat, lng}, separator) =>
  [lat, lng].map(roundDegrees).join(separator);

// Stricter than `encodeURIComponent`: a raw parenthesis would end Android's label.
function encodeLabel(name) {
  const wellFormed = name.trim().replace(/[\ud800-\udfff]/gu, '\ufffd');
  return encodeURIComponent(wellFormed).replace(
    /[!'()*]/g,
    sign => `%${sign.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

/** The pure-ASCII link that shows a named pin on `platform`; null for a place that must not reach a maps app. */
export function mapsLink(place, platform) {
  if (!isUsablePin(place)) {
    return null;
  }
  const point = coordinatesText(place, ',');
  const label = encodeLabel(place.name ?? '');
  if (platform === 'android') {
    return `geo:${point}?q=${point}${label && `(${label})`}`;
  }
  // Apple Maps drops a pin only when there is a `q`.
  return `http://maps.apple.com/?ll=${point}&q=${label || point}`;
}

// index.html narrows the app to a phone's width in any taller window.
const turnedPhone = window.matchMedia(
  '(orientation: landscape) and (max-height: 500px)',
);

export const isLandscape = () => turnedPhone.matches;

export function onTurn(listener) {
  turnedPhone.addEventListener('change', listener);
  return () => turnedPhone.removeEventListener('change', listener);
}

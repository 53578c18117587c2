import countryNames from 'countries-list/minimal/countries.en.min.json';
import {canBeClassified} from '../../../core/results.js';
import {HOUR, MINUTE, SECOND} from '../../../core/time.js';

export const UNKNOWN = '–';

const REGIONAL_INDICATOR_A = 0x1f1e6;

export const joined = (...parts) => parts.filter(Boolean).join(' · ');

/** A control's label. Voice control needs the visible words in their order, so added words go before or after them. */
export const spoken = (...parts) =>
  parts.filter(part => part && part !== UNKNOWN).join(', ');

export const counted = (count, noun) =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

export const flagEmoji = countryCode =>
  String.fromCodePoint(
    ...[...(countryCode ?? '')].map(
      letter => REGIONAL_INDICATOR_A + letter.charCodeAt(0) - 65,
    ),
  );

export const withFlag = ({name, countryCode}) =>
  `${flagEmoji(countryCode)} ${name}`.trim();

export const placeText = ({locality, countryCode}) =>
  [...new Set([locality, countryNames[countryCode]])]
    .filter(Boolean)
    .join(', ');

export const fullName = driver => `${driver.firstName} ${driver.lastName}`;

export const roundText = event =>
  event.cancelled ? null : `Round ${event.round}`;

const padded = (number, digits) => String(number).padStart(digits, '0');

/** 5.515, 1:20.588 or 1:33:15.607. */
export function durationText(ms) {
  if (ms === null) {
    return UNKNOWN;
  }
  const parts = [
    Math.floor(ms / HOUR),
    Math.floor(ms / MINUTE) % 60,
    Math.floor(ms / SECOND) % 60,
  ];
  const shown = parts.slice(ms >= HOUR ? 0 : ms >= MINUTE ? 1 : 2);
  return `${shown
    .map((part, index) => padded(part, index ? 2 : 1))
    .join(':')}.${padded(ms % SECOND, 3)}`;
}

export const gapText = gapMs =>
  gapMs === null ? UNKNOWN : `+${durationText(gapMs)}`;

/** The winner's time, or how far behind a car finished. */
export function raceTimeText({status, position, timeMs, gapMs, gapLaps}) {
  if (!canBeClassified(status)) {
    return UNKNOWN;
  }
  if (position !== 1 && gapLaps) {
    return `+${counted(gapLaps, 'lap')}`;
  }
  return position !== 1 && gapMs !== null
    ? gapText(gapMs)
    : durationText(timeMs);
}

export function resultStatusText({status, position}) {
  if (status !== 'FIN') {
    return status;
  }
  return position === null ? 'NC' : 'Finished';
}

export function ageText(ms) {
  if (ms < 2 * MINUTE) {
    return counted(Math.floor(ms / SECOND), 'second');
  }
  return ms < 2 * HOUR
    ? counted(Math.floor(ms / MINUTE), 'minute')
    : counted(Math.floor(ms / HOUR), 'hour');
}

/** What the standings run to, from `standingsCoverage`. */
export function coverageText(
  {latestRace, sprintSince, lacksEarlier, lacksLater},
  finalRound,
) {
  const race = latestRace && `round ${latestRace.event.round} of ${finalRound}`;
  const sprint =
    sprintSince && `the sprint of round ${sprintSince.event.round}`;
  return [
    (race || sprint) && `After ${[race, sprint].filter(Boolean).join(' and ')}`,
    lacksEarlier && 'Some earlier results not yet available',
    lacksLater &&
      (race || sprint
        ? 'Later results not yet available'
        : 'Results not yet available'),
  ]
    .filter(Boolean)
    .join('. ');
}

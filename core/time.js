export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The one spelling of an instant in records: UTC, with no fraction of zero. */
export const toUtcText = instant =>
  new Date(instant).toISOString().replace('.000Z', 'Z');

import {HOUR, SECOND} from '../../../core/time.js';

export const BACKGROUND_INTERVAL = 6 * HOUR;
export const LIVE_POLL_INTERVAL = 10 * SECOND;
export const LIVE_STALLED_AFTER = 30 * SECOND;

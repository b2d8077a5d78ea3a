import {SECONDS_PER_HOUR} from '../units';

export const MIN_SESSION_DURATION_SEC = 5;
export const MAX_SESSION_DURATION_SEC = 4 * SECONDS_PER_HOUR;
export const MAX_NIGHT_DURATION_SEC = 12 * SECONDS_PER_HOUR;
export const MAX_NOTE_LENGTH = 500;
export const MIN_OFFSET_DB = -20;
export const MAX_OFFSET_DB = 20;
export const OFFSET_STEP_DB = 0.5;

import {
  MAX_NIGHT_DURATION_SEC,
  MAX_SESSION_DURATION_SEC,
  MIN_SESSION_DURATION_SEC,
} from '../../../core/contracts/sessionLimits';
import {MS_PER_MINUTE} from '../../../core/units';
import {getUtcOffsetMinutes} from '../../Helpers/Formatting';

/** Time zones change their offset on a quarter hour. */
const OFFSET_CHANGE_GRID_MS = 15 * MS_PER_MINUTE;
const MIN_NIGHT_DURATION_SEC = 60;

/**
 * The duration of a night's next session. It ends at a daylight-saving change, so that each session has one UTC
 * offset, and never leaves a remainder too short to save.
 */
export function planSessionDuration(startedAt: number, remainingSec: number): number {
  let durationSec = Math.min(MAX_SESSION_DURATION_SEC, remainingSec);
  const firstGridInstant = Math.ceil(startedAt / OFFSET_CHANGE_GRID_MS) * OFFSET_CHANGE_GRID_MS;
  for (let instant = firstGridInstant; instant < startedAt + durationSec * 1000; instant += OFFSET_CHANGE_GRID_MS) {
    if (getUtcOffsetMinutes(instant) !== getUtcOffsetMinutes(startedAt)) durationSec = (instant - startedAt) / 1000;
  }
  if (durationSec === remainingSec || remainingSec < 2 * MIN_SESSION_DURATION_SEC) return remainingSec;
  return Math.max(MIN_SESSION_DURATION_SEC, Math.min(durationSec, remainingSec - MIN_SESSION_DURATION_SEC));
}

/** The next instant after `now` at which the device's clock shows `minuteOfDay`. */
export function findNextClockTime(minuteOfDay: number, now: number): number {
  const today = new Date(now);
  const getInstant = (dayOffset: number) =>
    new Date(today.getFullYear(), today.getMonth(), today.getDate() + dayOffset, 0, minuteOfDay).getTime();
  return getInstant(0) > now ? getInstant(0) : getInstant(1);
}

export function validateNightEnd(endsAt: number, now: number): 'too_short' | 'too_long' | null {
  const durationSec = (endsAt - now) / 1000;
  if (durationSec < MIN_NIGHT_DURATION_SEC) return 'too_short';
  return durationSec > MAX_NIGHT_DURATION_SEC ? 'too_long' : null;
}

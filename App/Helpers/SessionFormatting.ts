import {DATE_PATTERN, TIME_WITH_SECONDS_PATTERN, WEEKDAY_DATE_PATTERN} from '../../core/datePatterns';
import {i18n} from '../Localization';
import type {DiaryEntry} from '../Models/DiaryEntry';
import type {Session} from '../Models/Session';
import {formatInstant, formatTime} from './Formatting';

interface LocalInterval {
  startedAt: number;
  endedAt: number;
  utcOffsetMinutes: number;
}

export const joinDetails = (details: (string | null | false)[]): string => details.filter(Boolean).join(' · ');

export const formatDay = (instant: number, utcOffsetMinutes: number): string =>
  formatInstant(instant, WEEKDAY_DATE_PATTERN, utcOffsetMinutes);

export const formatTimeWithSeconds = (instant: number, utcOffsetMinutes?: number): string =>
  formatInstant(instant, TIME_WITH_SECONDS_PATTERN, utcOffsetMinutes);

/** From the start of `first` to the end of `last`, each at its own UTC offset. One time when both are equal. */
export function formatTimeRange(first: LocalInterval, last = first): string {
  const startTime = formatTime(first.startedAt, first.utcOffsetMinutes);
  const endTime = formatTime(last.endedAt, last.utcOffsetMinutes);
  return startTime === endTime ? startTime : `${startTime}–${endTime}`;
}

/** "Night of 6–7 Jan 2027". */
export function formatNightTitle(first: LocalInterval, last: LocalInterval): string {
  const formatStart = (pattern: string) => formatInstant(first.startedAt, pattern, first.utcOffsetMinutes);
  const formatEnd = (pattern: string) => formatInstant(last.endedAt, pattern, last.utcOffsetMinutes);
  const startDate = formatStart(formatStart('M') === formatEnd('M') ? 'D' : 'D MMM');
  const prefix = formatStart('D') === formatEnd('D') ? '' : `${startDate}–`;
  return i18n.t('history.night', {dates: prefix + formatEnd(DATE_PATTERN)});
}

/** The key of a session's backup state in `sessionStatus`. Null for a guest. */
export function getBackupStatus({syncState, audioLocalPath, audioRemoteId}: Session) {
  if (syncState === 'local') return null;
  return syncState === 'synced' && audioLocalPath && !audioRemoteId ? 'audioUnsent' : syncState;
}

/** "Footsteps · Bedroom · Woke me up". Empty when nothing is set. */
export const formatLabel = (label: Pick<DiaryEntry, 'noiseType' | 'room' | 'effect' | 'isExcluded'>): string =>
  joinDetails([
    label.isExcluded && i18n.t('diary.exclusion'),
    label.noiseType && i18n.t(`noiseTypes.${label.noiseType}`),
    label.room && i18n.t(`rooms.${label.room}`),
    label.effect && i18n.t(`effects.${label.effect}`),
  ]);

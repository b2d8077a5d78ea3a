import moment from 'moment';

import {DATE_PATTERN, DATE_TIME_PATTERN} from '../../core/datePatterns';
import {MS_PER_MINUTE, SECONDS_PER_HOUR} from '../../core/units';
import {i18n} from '../Localization';
import type {DateRange} from '../Models/Report';

export const getUtcOffsetMinutes = (instant: number): number => 0 - new Date(instant).getTimezoneOffset();

/** Formats with a moment pattern, at `utcOffsetMinutes` or else in the device's time zone. */
export function formatInstant(instant: number, pattern: string, utcOffsetMinutes = getUtcOffsetMinutes(instant)) {
  return moment.utc(instant + utcOffsetMinutes * MS_PER_MINUTE).format(pattern);
}

export const formatDate = (instant: number, utcOffsetMinutes?: number): string =>
  formatInstant(instant, DATE_PATTERN, utcOffsetMinutes);

export const formatIsoDate = (instant: number, utcOffsetMinutes?: number): string =>
  formatInstant(instant, 'YYYY-MM-DD', utcOffsetMinutes);

export const formatTime = (instant: number, utcOffsetMinutes?: number): string =>
  formatInstant(instant, 'HH:mm', utcOffsetMinutes);

export const formatDateTime = (instant: number, utcOffsetMinutes?: number): string =>
  formatInstant(instant, DATE_TIME_PATTERN, utcOffsetMinutes);

export function formatDateRange({fromDate, toDate}: DateRange): string {
  const [from, to] = [fromDate, toDate].map(date => formatDate(Date.parse(date), 0));
  return from === to ? from : i18n.t('report.dateRange', {from, to});
}

export const formatLevel = (levelDb: number): string => levelDb.toFixed(1);

export const formatLevelWithUnit = (levelDb: number): string =>
  i18n.t('common.levelWithUnit', {level: formatLevel(levelDb)});

/** "+3.0 dB", "−0.5 dB" or "0.0 dB". */
export function formatOffset(offsetDb: number): string {
  const sign = offsetDb > 0 ? '+' : offsetDb < 0 ? '−' : '';
  return i18n.t('common.offsetWithUnit', {offset: sign + formatLevel(Math.abs(offsetDb))});
}

function splitDuration(durationSec: number) {
  const totalSeconds = Math.floor(durationSec);
  return {
    hours: Math.floor(totalSeconds / SECONDS_PER_HOUR),
    minutes: Math.floor(totalSeconds / 60) % 60,
    seconds: totalSeconds % 60,
  };
}

/** "0:07" or "1:02:07". */
export function formatElapsedTime(durationSec: number): string {
  const {hours, minutes, seconds} = splitDuration(durationSec);
  const parts = hours > 0 ? [hours, minutes, seconds] : [minutes, seconds];
  return parts.map((part, index) => String(part).padStart(index === 0 ? 1 : 2, '0')).join(':');
}

/** "30 s", "2 min 5 s" or "4 h". */
export function formatDuration(durationSec: number): string {
  const parts = splitDuration(durationSec);
  const units = (['hours', 'minutes', 'seconds'] as const).filter(unit => parts[unit] > 0);
  return (units.length > 0 ? units : (['seconds'] as const))
    .map(unit => i18n.t(`common.duration.${unit}`, {value: parts[unit]}))
    .join(' ');
}

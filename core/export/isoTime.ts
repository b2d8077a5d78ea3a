import {MS_PER_MINUTE} from '../units';

/** "2027-01-07T22:10:05+09:00". */
export function formatIsoTime(instant: number, utcOffsetMinutes: number): string {
  const localTime = new Date(instant + utcOffsetMinutes * MS_PER_MINUTE).toISOString().slice(0, 19);
  const offset = new Date(Math.abs(utcOffsetMinutes) * MS_PER_MINUTE).toISOString().slice(11, 16);
  return `${localTime}${utcOffsetMinutes < 0 ? '-' : '+'}${offset}`;
}

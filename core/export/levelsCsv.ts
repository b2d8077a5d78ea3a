import {MAX_LEVEL_DB} from '../acoustics/bands';
import type {LevelSeries} from '../acoustics/levelSeries';
import {CSV_LINE_END, formatCsvHeader} from './csv';
import {formatIsoTime} from './isoTime';

/** The position of the two digits of the second in formatIsoTime's result. */
const SECOND_DIGITS_INDEX = 17;

// Converting a number to text is slow on Hermes, so each conversion is kept.
const SECOND_TEXTS = Array.from({length: 60}, (_, second) => String(second).padStart(2, '0'));
const textByTenths = new Array<string>(MAX_LEVEL_DB * 10);
const formatTenths = (tenths: number) => (textByTenths[tenths] ??= (tenths / 10).toFixed(1));

/**
 * Writes one row per second, a minute at a time. Rows hold no user text, so they bypass formatCsvRows, whose escaping
 * would take most of the time of a three-week export.
 */
export async function writeLevelsCsv(
  {startedAt, utcOffsetMinutes}: {startedAt: number; utcOffsetMinutes: number},
  {laeq, lafmax, lceq}: LevelSeries,
  write: (text: string) => Promise<void>,
): Promise<void> {
  await write(formatCsvHeader(['time', 'elapsedSec', 'laeqDb', 'lafmaxDb', 'lceqDb']));
  for (let index = 0; index < laeq.length;) {
    const time = formatIsoTime(startedAt + index * 1000, utcOffsetMinutes);
    const minutePrefix = time.slice(0, SECOND_DIGITS_INDEX);
    const offsetSuffix = time.slice(SECOND_DIGITS_INDEX + 2);
    const lines = [];
    for (let second = parseInt(time.slice(SECOND_DIGITS_INDEX), 10); second < 60 && index < laeq.length; second++) {
      const levels = `${formatTenths(laeq[index])},${formatTenths(lafmax[index])},${formatTenths(lceq[index])}`;
      lines.push(`${minutePrefix}${SECOND_TEXTS[second]}${offsetSuffix},${index},${levels}${CSV_LINE_END}`);
      index += 1;
    }
    await write(lines.join(''));
  }
}

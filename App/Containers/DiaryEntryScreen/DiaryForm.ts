import moment from 'moment';

import {MS_PER_MINUTE} from '../../../core/units';
import {getUtcOffsetMinutes} from '../../Helpers/Formatting';
import {MAX_NOTE_LENGTH} from '../../../core/contracts/sessionLimits';
import {countCharacters} from '../../../core/contracts/text';
import {EMPTY_DESCRIPTION, hasDescription, type DiaryEntry, type NewDiaryEntry} from '../../Models/DiaryEntry';

const DEFAULT_DURATION_MS = 10 * MS_PER_MINUTE;

export type EntryInterval = Pick<NewDiaryEntry, 'startedAt' | 'endedAt' | 'utcOffsetMinutes'>;

/** Without a time range, `entry` becomes an unmeasured entry about the last ten minutes. */
export function createFormFields(entry: Partial<DiaryEntry>): NewDiaryEntry {
  const {id, createdAt, syncState, updatedAt, deletedAt, ...fields} = entry;
  const endedAt = moment().startOf('minute').valueOf();
  const startedAt = endedAt - DEFAULT_DURATION_MS;
  const utcOffsetMinutes = getUtcOffsetMinutes(startedAt);
  return {...EMPTY_DESCRIPTION, kind: 'unmeasured', sessionId: null, startedAt, endedAt, utcOffsetMinutes, ...fields};
}

/** Pickers work in the device's time zone. This is non-zero for an entry that was written in another. */
const getZoneShiftMs = ({startedAt, utcOffsetMinutes}: EntryInterval) =>
  (utcOffsetMinutes - getUtcOffsetMinutes(startedAt)) * MS_PER_MINUTE;

export function getPickerValues(interval: EntryInterval) {
  const shiftMs = getZoneShiftMs(interval);
  const start = new Date(interval.startedAt + shiftMs);
  return {date: start, startTime: start, endTime: new Date(interval.endedAt + shiftMs)};
}

/** An end time before the start time is on the next day; an equal one makes the entry one minute long. */
export function applyPickerValues(
  interval: EntryInterval,
  changes: Partial<ReturnType<typeof getPickerValues>>,
): EntryInterval {
  const {date, startTime, endTime} = {...getPickerValues(interval), ...changes};
  const [start, end] = [startTime, endTime].map(time =>
    moment(date).startOf('day').hour(time.getHours()).minute(time.getMinutes()),
  );
  if (end.isBefore(start)) end.add(1, 'day');
  if (end.isSame(start)) end.add(1, 'minute');
  const shiftMs = getZoneShiftMs(interval);
  return {
    startedAt: start.valueOf() - shiftMs,
    endedAt: end.valueOf() - shiftMs,
    utcOffsetMinutes: getUtcOffsetMinutes(start.valueOf()) + shiftMs / MS_PER_MINUTE,
  };
}

/** The current minute counts as past, so that noise can be logged while it lasts. */
export const endsInFuture = ({endedAt}: EntryInterval): boolean => endedAt > Date.now() + MS_PER_MINUTE;

export const isBlank = (fields: NewDiaryEntry): boolean => !hasDescription(fields) && !fields.isExcluded;

export const isFormValid = (fields: NewDiaryEntry): boolean =>
  !isBlank(fields) &&
  countCharacters(fields.note) <= MAX_NOTE_LENGTH &&
  !(fields.kind === 'unmeasured' && endsInFuture(fields));

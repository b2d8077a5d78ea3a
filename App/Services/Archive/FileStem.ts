import {formatInstant} from '../../Helpers/Formatting';

/** Sorts by local time, and holds no user text. */
export const formatFileStem = (id: string, instant: number, utcOffsetMinutes?: number) =>
  `${formatInstant(instant, 'YYYY-MM-DD_HH-mm-ss', utcOffsetMinutes)}_${id}`;

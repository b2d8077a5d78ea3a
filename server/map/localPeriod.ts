import lookUpTimeZone from '@photostructure/tz-lookup';

import type {Coordinates} from '../../core/geo/cell';
import {classifyPeriod, type Period} from '../../core/geo/periods';

const hourFormatByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** The period of `instant` by the local clock at the position, daylight saving included. */
export function getLocalPeriod({lat, lon}: Coordinates, instant: Date): Period {
  const timeZone = lookUpTimeZone(lat, lon);
  const hourFormat =
    hourFormatByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-GB', {timeZone, hour: 'numeric', hourCycle: 'h23'});
  hourFormatByTimeZone.set(timeZone, hourFormat);
  return classifyPeriod(Number(hourFormat.format(instant)));
}

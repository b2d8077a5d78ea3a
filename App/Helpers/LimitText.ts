import type {LimitResult} from '../../core/report/limits/limitAssessor';
import type {LimitRule} from '../../core/report/limits/limitProfiles';
import {MS_PER_MINUTE} from '../../core/units';
import {i18n} from '../Localization';
import {formatTime} from './Formatting';

const formatMinuteOfDay = (minuteOfDay: number) => formatTime(minuteOfDay * MS_PER_MINUTE, 0);

/** "Night 23:00–07:00". */
export const describeLimitPeriod = ({name, startMinute, endMinute}: LimitRule['period']): string =>
  i18n.t(`limits.periods.${name}`, {from: formatMinuteOfDay(startMinute), to: formatMinuteOfDay(endMinute)});

/** "Exceeded on 3 of 21 nights". */
export function describeLimitStatus({status, period, assessedCount, exceededDayNumbers}: LimitResult): string {
  const periods = i18n.t(`limits.periodCounts.${period.name}`, {count: assessedCount});
  return i18n.t(`limits.statuses.${status}`, {count: assessedCount, exceededCount: exceededDayNumbers.length, periods});
}

import {MAX_NIGHT_DURATION_SEC} from '../../contracts/sessionLimits';
import {getPeriodDurationSec, type DailyPeriod} from '../localTime';

export type LimitProfileId = 'who1999' | 'korea2023' | 'custom';

export type LimitMetric =
  /** LAeq over all that was measured in the period, assessed from `minDurationSec`. */
  | {kind: 'periodLeq'; minDurationSec: number}
  /** LAeq over any `windowSec` consecutive measured seconds. */
  | {kind: 'windowLeq'; windowSec: number}
  /** LAFmax above the limit on `occurrenceCount` separate occasions that begin within `windowSec`. */
  | {kind: 'maximum'; occurrenceCount: number; windowSec: number};

export const LIMIT_METRICS = {
  nightLeq: {kind: 'periodLeq', minDurationSec: 1800},
  maximum: {kind: 'maximum', occurrenceCount: 1, windowSec: 1},
  fiveMinuteLeq: {kind: 'windowLeq', windowSec: 300},
  impactLeq: {kind: 'windowLeq', windowSec: 60},
  impactMaximum: {kind: 'maximum', occurrenceCount: 3, windowSec: 3600},
  airborneLeq: {kind: 'windowLeq', windowSec: 300},
} satisfies Record<string, LimitMetric>;

export interface LimitRule {
  metricName: keyof typeof LIMIT_METRICS;
  period: DailyPeriod & {name: 'day' | 'night' | 'quietHours'};
  limitDb: number;
}

/** A profile's name, source and scope are the translations under `limits.profiles.<id>`. */
export interface LimitProfile {
  id: LimitProfileId;
  rules: LimitRule[];
}

export interface CustomLimits extends DailyPeriod {
  averageLimitDb: number;
  maxLimitDb: number;
}

const WHO_NIGHT = {name: 'night', startMinute: 23 * 60, endMinute: 7 * 60} as const;
const KOREA_DAY = {name: 'day', startMinute: 6 * 60, endMinute: 22 * 60} as const;
const KOREA_NIGHT = {name: 'night', startMinute: 22 * 60, endMinute: 6 * 60} as const;

export const WHO_PROFILE: LimitProfile = {
  id: 'who1999',
  rules: [
    {metricName: 'nightLeq', period: WHO_NIGHT, limitDb: 30},
    {metricName: 'maximum', period: WHO_NIGHT, limitDb: 45},
  ],
};

export const KOREA_PROFILE: LimitProfile = {
  id: 'korea2023',
  rules: [
    {metricName: 'impactLeq', period: KOREA_NIGHT, limitDb: 34},
    {metricName: 'impactMaximum', period: KOREA_NIGHT, limitDb: 52},
    {metricName: 'airborneLeq', period: KOREA_NIGHT, limitDb: 40},
    {metricName: 'impactLeq', period: KOREA_DAY, limitDb: 39},
    {metricName: 'impactMaximum', period: KOREA_DAY, limitDb: 57},
    {metricName: 'airborneLeq', period: KOREA_DAY, limitDb: 45},
  ],
};

/** Whether `period` includes 03:00 and is no longer than a night. */
function isNightPeriod(period: DailyPeriod): boolean {
  const durationSec = getPeriodDurationSec(period);
  return durationSec <= MAX_NIGHT_DURATION_SEC && getPeriodDurationSec({...period, endMinute: 3 * 60}) <= durationSec;
}

export function createCustomProfile({startMinute, endMinute, averageLimitDb, maxLimitDb}: CustomLimits): LimitProfile {
  const name = isNightPeriod({startMinute, endMinute}) ? 'night' : 'quietHours';
  const period = {name, startMinute, endMinute} as const;
  return {
    id: 'custom',
    rules: [
      {metricName: 'fiveMinuteLeq', period, limitDb: averageLimitDb},
      {metricName: 'maximum', period, limitDb: maxLimitDb},
    ],
  };
}

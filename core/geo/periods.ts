export const PERIODS = ['day', 'evening', 'night'] as const;
export type Period = (typeof PERIODS)[number];

export const PERIOD_FILTERS = ['all', ...PERIODS] as const;
export type PeriodFilter = (typeof PERIOD_FILTERS)[number];

/** `localHour` is 0 to 23 in the cell's time zone. */
export function classifyPeriod(localHour: number): Period {
  if (localHour < 7 || localHour >= 23) return 'night';
  return localHour < 19 ? 'day' : 'evening';
}

/** The maximum length of each text that the user adds to a report. All are optional. */
export const REPORT_DETAIL_LIMITS = {
  unitLabel: 100,
  description: 2000,
  complainantName: 100,
  contact: 100,
  recipient: 100,
  noiseSource: 100,
};

export type ReportDetails = Record<keyof typeof REPORT_DETAIL_LIMITS, string>;

export const REPORT_DETAIL_NAMES = Object.keys(REPORT_DETAIL_LIMITS) as (keyof ReportDetails)[];

export const MAX_REPORT_SESSION_COUNT = 1000;

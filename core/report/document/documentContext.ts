import type {ReportAnalysis} from '../analyseReport';
import type {DailyChartStyle} from '../dailyChart';
import type {LimitResult} from '../limits/limitAssessor';
import type {ReportDetails} from '../reportDetails';
import type {Clip} from '../reportTypes';
import type {PageLayout} from './pageLayout';
import type {Column} from './table';

/** The app's translations and formats, so that the PDF and the screens word everything alike. */
export interface DocumentText extends Pick<DailyChartStyle, 'formatDay'> {
  t(key: string, values?: Record<string, string | number>): string;
  formatInstant(instant: number, pattern: string, utcOffsetMinutes?: number): string;
  formatDuration(durationSec: number): string;
  formatLevel(levelDb: number): string;
  formatOffset(offsetDb: number): string;
  describeLimitPeriod(period: LimitResult['period']): string;
  describeLimitStatus(result: LimitResult): string;
}

export interface DocumentRequest {
  analysis: ReportAnalysis;
  details: ReportDetails;
  /** The formatted date range. */
  period: string;
  createdAt: number;
  /** The enclosed clips, in the order of their numbers. */
  clips: readonly (Clip & {gainDb: number})[];
  colours: DailyChartStyle['colours'];
  text: DocumentText;
  /** Awaited after each table row, so that the caller can yield to the event loop. */
  onStep(): Promise<void>;
}

export interface DocumentContext extends DocumentRequest {
  layout: PageLayout;
}

export const NO_VALUE = '–';

export const createColumn = ({t}: DocumentText, name: string, width?: number, isNumeric = false): Column => ({
  title: t(`report.columns.${name}`),
  width,
  isNumeric,
});

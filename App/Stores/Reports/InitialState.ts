import type {ReportAnalysis} from '../../../core/report/analyseReport';
import type {ReportDetails} from '../../../core/report/reportDetails';
import type {DateRange, Report} from '../../Models/Report';
import type {Session} from '../../Models/Session';

export type ExportFormat = 'pdf' | 'zip';

export type ReportPreview =
  {status: 'analysing'; progress: number} | {status: 'failed' | 'empty'} | {status: 'ready'; analysis: ReportAnalysis};

export interface ReportsState {
  /** Outlives the builder, so that going back loses no text. */
  details: ReportDetails;
  range: DateRange | null;
  /** The sessions in `range`, newest first. */
  candidates: Session[] | 'loading' | 'failed';
  /** May include sessions outside `range`, which the report omits. */
  selectedIds: string[];
  /** Selected sessions that have since been deleted. */
  deletedCount: number;
  preview: ReportPreview;
  selectedClipIds: string[];
  activeExport: {format: ExportFormat; progress: number} | null;
  savedReports: Report[] | 'loading' | 'failed';
}

export const initialReportsState: ReportsState = {
  details: {unitLabel: '', description: '', complainantName: '', contact: '', recipient: '', noiseSource: ''},
  range: null,
  candidates: 'loading',
  selectedIds: [],
  deletedCount: 0,
  preview: {status: 'analysing', progress: 0},
  selectedClipIds: [],
  activeExport: null,
  savedReports: 'loading',
};

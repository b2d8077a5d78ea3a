import type {ReportDetails} from '../../core/report/reportDetails';

/** Inclusive, as YYYY-MM-DD. */
export interface DateRange {
  fromDate: string;
  toDate: string;
}

export interface Report extends ReportDetails, DateRange {
  id: string;
  accountScope: string;
  sessionIds: string[];
  createdAt: number;
  /** The encrypted PDF, relative to the scope's directory. */
  pdfPath: string;
}

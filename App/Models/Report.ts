import type {ReportDetails} from '../../core/report/reportDetails';

export interface Report extends ReportDetails {
  id: string;
  accountScope: string;
  /** Inclusive, as YYYY-MM-DD. */
  fromDate: string;
  toDate: string;
  sessionIds: string[];
  createdAt: number;
  /** The encrypted PDF, relative to the scope's directory. */
  pdfPath: string;
}

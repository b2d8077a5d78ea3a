import type {NightSummary} from '../../../core/acoustics/nightSummary';
import type {LimitResult} from '../../../core/report/limits/limitAssessor';
import type {DiaryEntry} from '../../Models/DiaryEntry';
import type {Session} from '../../Models/Session';

export interface Night extends NightSummary {
  /** Oldest first. Empty when all have been deleted. */
  sessions: Session[];
  diaryEntries: DiaryEntry[];
  limitResults: LimitResult[];
}

interface NightSummaryState {
  nightId: string | null;
  night: Night | null;
  hasFailed: boolean;
}

export const initialNightSummaryState: NightSummaryState = {nightId: null, night: null, hasFailed: false};

import type {LevelSeries} from '../../../core/acoustics/levelSeries';
import type {DiaryEntry} from '../../Models/DiaryEntry';
import type {Session} from '../../Models/Session';

export interface SessionWithLevels {
  session: Session;
  series: LevelSeries;
}

export interface SessionDetail extends SessionWithLevels {
  /** The earlier sessions of the same night, from which event detection inherits its background. */
  precedingSessions: SessionWithLevels[];
  diaryEntries: DiaryEntry[];
}

export interface SessionDetailState {
  sessionId: string | null;
  status: 'loading' | 'ready' | 'absent' | 'failed' | 'deleting';
  detail: SessionDetail | null;
  /** The text stays in the editor until it is stored. */
  noteEditorStatus: 'closed' | 'open' | 'failed';
}

export const initialSessionDetailState: SessionDetailState = {
  sessionId: null,
  status: 'loading',
  detail: null,
  noteEditorStatus: 'closed',
};

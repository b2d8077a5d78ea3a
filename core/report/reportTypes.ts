import type {LabelledInterval} from '../acoustics/eventLabels';
import type {SecondRange} from '../acoustics/events';
import type {SessionInterval, TimedEvent} from '../acoustics/eventTimeline';
import type {LevelSeries} from '../acoustics/levelSeries';
import type {LevelCalibration, LevelStatistics} from '../acoustics/statistics';
import type {CalibrationMethod} from '../contracts/enums';
import type {LimitProfile} from './limits/limitProfiles';
import type {SessionStart} from './localTime';

export interface ReportSession extends SessionInterval, SessionStart, LevelStatistics, LevelCalibration {
  calibrationMethod: CalibrationMethod;
  deviceModel: string;
  note: string;
  recordingId: string | null;
}

export interface ReportDiaryEntry extends LabelledInterval, SessionStart {
  sessionId: string | null;
  note: string;
  createdAt: number;
}

export interface AnalysisRequest {
  /** In order of `startedAt`, and not empty. */
  sessions: ReportSession[];
  /** Unselected earlier sessions of the same nights, in order of `startedAt`. They supply only a background. */
  precedingSessions: readonly SessionInterval[];
  /** Entries of other sessions still label and exclude, but are not printed. */
  entries: readonly ReportDiaryEntry[];
  profiles: readonly LimitProfile[];
  thresholdDb: number;
  loadSeries(sessionId: string): Promise<LevelSeries>;
  /** Awaited after each short step, with the progress from 0 to 1, so that the caller can yield to the event loop. */
  onStep(progress: number): Promise<void>;
}

export type ReportEvent = TimedEvent & SessionStart;

/** A line of the printed diary. `maxDb` is null without a measurement, and `createdAt` for a detected event. */
export interface DiaryRow extends Omit<ReportDiaryEntry, 'id' | 'kind' | 'isExcluded' | 'createdAt'> {
  maxDb: number | null;
  createdAt: number | null;
}

/** A part of a session's recording. `startedAt` is the instant of `startSec`. */
export interface Clip extends SecondRange, SessionStart {
  id: string;
  sessionId: string;
  /** The whole noise that the clip is an excerpt of. It holds no excluded second. */
  noiseRange: SecondRange;
  peakSec: number;
  maxDb: number;
}

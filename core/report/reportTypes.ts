import type {LabelledInterval} from '../acoustics/eventLabels';
import type {SecondRange} from '../acoustics/events';
import type {SessionInterval, TimedEvent} from '../acoustics/eventTimeline';
import type {LevelCalibration, LevelStatistics} from '../acoustics/statistics';
import type {CalibrationMethod} from '../contracts/enums';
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
  peakSec: number;
  maxDb: number;
}

import type {LevelStatistics} from '../../core/acoustics/statistics';
import type {CalibrationMethod, EndReason} from '../../core/contracts/enums';

export type SyncState = 'local' | 'pending' | 'synced' | 'error';

/** Instants are Unix milliseconds. */
export interface Session extends LevelStatistics {
  id: string;
  accountScope: string;
  startedAt: number;
  endedAt: number;
  utcOffsetMinutes: number;
  offsetDb: number;
  fullScaleDb: number;
  calibrationMethod: CalibrationMethod;
  deviceModel: string;
  endReason: EndReason;
  /** Common to the sessions of one overnight measurement. */
  nightId: string | null;
  note: string;
  reportTag: boolean;
  lat: number | null;
  lon: number | null;
  cellId: string | null;
  /** Set when the session has audio, on this device or on the server. */
  recordingId: string | null;
  /** Relative to the scope's directory, since iOS moves the app container on update. */
  audioLocalPath: string | null;
  audioRemoteId: string | null;
  shared: boolean;
  mapPointId: string | null;
  syncState: SyncState;
  updatedAt: number;
  deletedAt: number | null;
}

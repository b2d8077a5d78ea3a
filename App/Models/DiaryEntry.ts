import type {DiaryEntryKind, Effect, NoiseType, Room} from '../../core/contracts/enums';
import type {SyncState} from './Session';

/**
 * What the user wrote about a time range: part of a session (`event`), a whole session (`session`) or a period
 * without a measurement (`unmeasured`). Instants are Unix milliseconds; `endedAt` is exclusive.
 */
export interface DiaryEntry {
  id: string;
  kind: DiaryEntryKind;
  sessionId: string | null;
  startedAt: number;
  endedAt: number;
  utcOffsetMinutes: number;
  noiseType: NoiseType | null;
  room: Room | null;
  effect: Effect | null;
  note: string;
  /** "That was me": the range stays out of limit assessments and summaries. */
  isExcluded: boolean;
  createdAt: number;
  syncState: SyncState;
  updatedAt: number;
  deletedAt: number | null;
}

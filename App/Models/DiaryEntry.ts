import type {DiaryEntryKind, Effect, NoiseType, Room} from '../../core/contracts/enums';
import {sanitiseText} from '../../core/contracts/text';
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

export type NewDiaryEntry = Omit<DiaryEntry, 'id' | 'createdAt' | 'syncState' | 'updatedAt' | 'deletedAt'>;

export const EMPTY_DESCRIPTION = {noiseType: null, room: null, effect: null, note: '', isExcluded: false};

export const hasDescription = ({noiseType, room, effect, note}: NewDiaryEntry): boolean =>
  Boolean(noiseType || room || effect || sanitiseText(note));

import {sanitiseText} from '../../../core/contracts/text';
import {hasDescription, type DiaryEntry, type NewDiaryEntry} from '../../Models/DiaryEntry';
import type {SqlExecutor} from './Database';
import type {ScopeStorage} from './ScopeStorage';
import {getSession} from './SessionRepository';
import {createChangeStamp, defineSyncedTable, type PageRequest} from './SyncedTable';

export const diaryTable = defineSyncedTable<DiaryEntry>(
  'diary_entries',
  [
    'kind',
    'sessionId',
    'startedAt',
    'endedAt',
    'utcOffsetMinutes',
    'noiseType',
    'room',
    'effect',
    'note',
    'isExcluded',
    'createdAt',
  ],
  ['isExcluded'],
);

async function getDiaryEntry(executor: SqlExecutor, id: string): Promise<DiaryEntry | null> {
  const [entry] = await diaryTable.readRecords(executor, 'WHERE id = ? AND deleted_at IS NULL', [id]);
  return entry ?? null;
}

/** Newest first. Without `limit`, returns every entry. */
export const listDiaryEntries = (
  executor: SqlExecutor,
  {cursor, limit = -1}: PageRequest = {},
): Promise<DiaryEntry[]> =>
  diaryTable.readRecords(
    executor,
    `WHERE deleted_at IS NULL ${cursor ? 'AND (started_at, id) < (?, ?)' : ''} ORDER BY started_at DESC, id DESC LIMIT ?`,
    cursor ? [cursor.startedAt, cursor.id, limit] : [limit],
  );

/** The entries that overlap [startedAt, endedAt), oldest first. */
export const listDiaryEntriesInRange = (
  executor: SqlExecutor,
  startedAt: number,
  endedAt: number,
): Promise<DiaryEntry[]> =>
  diaryTable.readRecords(
    executor,
    'WHERE deleted_at IS NULL AND started_at < ? AND ended_at > ? ORDER BY started_at, id',
    [endedAt, startedAt],
  );

/** Oldest first. */
export const listSessionDiaryEntries = (executor: SqlExecutor, sessionIds: readonly string[]): Promise<DiaryEntry[]> =>
  diaryTable.readRecords(executor, 'WHERE session_id IN (SELECT value FROM json_each(?)) ORDER BY started_at, id', [
    JSON.stringify(sessionIds),
  ]);

async function insertEntryRow(storage: ScopeStorage, transaction: SqlExecutor, newEntry: NewDiaryEntry) {
  if (newEntry.sessionId && !(await getSession(transaction, newEntry.sessionId))) return null;
  const stamp = createChangeStamp(storage);
  const entry = {
    ...newEntry,
    ...stamp,
    id: storage.crypto.createUuid(),
    note: sanitiseText(newEntry.note),
    createdAt: stamp.updatedAt,
    deletedAt: null,
  };
  await diaryTable.writeRecord(transaction, entry);
  return entry;
}

async function updateEntryRow(storage: ScopeStorage, transaction: SqlExecutor, changedEntry: DiaryEntry) {
  const entry = {
    ...changedEntry,
    ...createChangeStamp(storage, changedEntry.updatedAt),
    note: sanitiseText(changedEntry.note),
  };
  await diaryTable.writeRecord(transaction, entry);
  return entry;
}

/** Returns null, and writes nothing, when the entry's session is absent or deleted. */
export const insertDiaryEntry = (storage: ScopeStorage, newEntry: NewDiaryEntry): Promise<DiaryEntry | null> =>
  storage.database.runTransaction(transaction => insertEntryRow(storage, transaction, newEntry));

/** Returns null, and writes nothing, when the entry is absent or deleted. */
export const updateDiaryEntry = (
  storage: ScopeStorage,
  id: string,
  changes: Partial<NewDiaryEntry>,
): Promise<DiaryEntry | null> =>
  storage.database.runTransaction(async transaction => {
    const storedEntry = await getDiaryEntry(transaction, id);
    return storedEntry && updateEntryRow(storage, transaction, {...storedEntry, ...changes});
  });

/** Idempotent. */
export const deleteDiaryEntry = (storage: ScopeStorage, id: string): Promise<void> =>
  storage.database.runTransaction(async transaction => {
    const entry = await getDiaryEntry(transaction, id);
    if (entry) await diaryTable.deleteRecords(storage, transaction, [entry]);
  });

/** Sets or clears the exclusion of an event's time range, and keeps what the user wrote about it. Idempotent. */
export const setEventExclusion = (storage: ScopeStorage, eventEntry: NewDiaryEntry): Promise<void> =>
  storage.database.runTransaction(async transaction => {
    const {startedAt, endedAt, isExcluded} = eventEntry;
    const entries = (await listDiaryEntriesInRange(transaction, startedAt, endedAt)).filter(
      ({kind}) => kind === 'event',
    );
    if (isExcluded) {
      const entry = entries.find(candidate => candidate.startedAt === startedAt && candidate.endedAt === endedAt);
      if (entry) await updateEntryRow(storage, transaction, {...entry, isExcluded});
      else await insertEntryRow(storage, transaction, eventEntry);
      return;
    }
    for (const entry of entries.filter(candidate => candidate.isExcluded)) {
      if (hasDescription(entry)) await updateEntryRow(storage, transaction, {...entry, isExcluded});
      else await diaryTable.deleteRecords(storage, transaction, [entry]);
    }
  });

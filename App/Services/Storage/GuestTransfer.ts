import type {DiaryEntry} from '../../Models/DiaryEntry';
import type {Session} from '../../Models/Session';
import {queryWithValues, type SqlExecutor} from './Database';
import {diaryTable, listDiaryEntries, listSessionDiaryEntries} from './DiaryRepository';
import {discardRecording, getRecording, getRecordingPath, saveRecording, type Recording} from './RecordingRepository';
import {listReports, moveReport} from './ReportRepository';
import type {ScopeStorage} from './ScopeStorage';
import {deleteSessions} from './SessionDeletion';
import {listSessions} from './SessionQueries';
import {applySessionChanges, getEncodedSamples, saveSamples} from './SessionRepository';
import {sessionTable} from './SessionTable';
import {createChangeStamp, listIds} from './SyncedTable';
import {copyVerifiedFile} from './VerifiedFileCopy';

/** Each commit rewrites most index pages, since IDs are random. A batch holds at most 18 MB of samples. */
const BATCH_SIZE = 200;

export interface GuestDataCounts {
  sessionCount: number;
  diaryEntryCount: number;
  reportCount: number;
}

export async function countGuestData({database}: ScopeStorage): Promise<GuestDataCounts> {
  const [counts] = await database.query<GuestDataCounts>(
    `SELECT (SELECT count(*) FROM sessions) AS sessionCount,
            (SELECT count(*) FROM diary_entries) AS diaryEntryCount,
            (SELECT count(*) FROM reports) AS reportCount`,
  );
  return {...counts};
}

/** A copy keeps its `updatedAt`, so a repeated move can tell which side was edited since. */
const stampCopy = <Model extends {updatedAt: number}>(account: ScopeStorage, record: Model) => ({
  ...record,
  ...createChangeStamp(account),
  updatedAt: record.updatedAt,
});

async function copyDiaryEntries(account: ScopeStorage, transaction: SqlExecutor, entries: DiaryEntry[]) {
  for (const entry of entries) {
    const [copy] = await diaryTable.readRecords(transaction, 'WHERE id = ?', [entry.id]);
    if (copy && (copy.deletedAt !== null || copy.updatedAt >= entry.updatedAt)) continue;
    await diaryTable.writeRecord(transaction, stampCopy(account, entry));
  }
}

async function copyVerifiedSamples(guest: ScopeStorage, transaction: SqlExecutor, sessionIds: string[]) {
  const rows = Array.from(await getEncodedSamples(guest.database, sessionIds));
  await saveSamples(transaction, rows);
  const matches = await queryWithValues(
    transaction,
    rows,
    values => `SELECT 1 FROM (${values}) CROSS JOIN session_samples ON session_id = column1 AND samples = column2`,
  );
  if (matches.length < rows.length) {
    throw new Error(`The copied samples of ${rows.length - matches.length} sessions differ from the original`);
  }
}

const copySessions = (guest: ScopeStorage, account: ScopeStorage, sessions: Session[], recording?: Recording) =>
  account.database.runTransaction(async transaction => {
    if (recording) await saveRecording(transaction, recording);
    const copyById = await sessionTable.readRecordsById(transaction, listIds(sessions));
    const copiedIds: string[] = [];
    for (const session of sessions) {
      const {id, note, reportTag} = session;
      const copy = copyById.get(id);
      if (copy && copy.deletedAt !== null) continue;
      if (copy && session.updatedAt > copy.updatedAt) {
        await applySessionChanges(account, transaction, id, {note, reportTag});
      }
      copiedIds.push(id);
    }
    const newCopies = sessions
      .filter(session => !copyById.has(session.id))
      .map(session => ({...stampCopy(account, session), accountScope: account.accountScope}));
    await sessionTable.writeRecords(transaction, newCopies);
    await copyVerifiedSamples(guest, transaction, listIds(newCopies));
    await copyDiaryEntries(account, transaction, await listSessionDiaryEntries(guest.database, copiedIds));
  });

async function copyRecordedSession(guest: ScopeStorage, account: ScopeStorage, session: Session, recordingId: string) {
  const recording = await getRecording(guest.database, recordingId);
  const [copy] = await sessionTable.readRecords(account.database, 'WHERE id = ?', [session.id]);
  // The session row is committed last, so its presence means that the audio was verified.
  if (copy || !recording) return copySessions(guest, account, [session]);
  try {
    // The key precedes the file, which would otherwise be removed as an orphan. It is finalised only with the
    // session, so that recovery discards the copy after a kill.
    await saveRecording(account.database, {...recording, byteLength: 0});
    await copyVerifiedFile(account, getRecordingPath(guest, recordingId), getRecordingPath(account, recordingId));
    await copySessions(guest, account, [session], recording);
  } catch (error) {
    await discardRecording(account, session.id);
    throw error;
  }
}

/**
 * Copies, verifies and deletes one batch or one recording at a time, so a move needs little free space. After a crash
 * or an error, every record is complete in at least one scope, and calling this again finishes the move.
 */
export async function moveGuestData(
  guest: ScopeStorage,
  account: ScopeStorage,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  if (guest.accountScope === account.accountScope) {
    throw new RangeError(`guest and account must be different scopes, received ${guest.accountScope} for both`);
  }
  const {sessionCount} = await countGuestData(guest);
  let movedCount = 0;
  async function deleteOriginals(sessions: Session[]) {
    await deleteSessions(guest, listIds(sessions));
    movedCount += sessions.length;
    onProgress?.(Math.min(1, movedCount / sessionCount));
  }

  for (;;) {
    const sessions = await listSessions(guest.database, {}, {limit: BATCH_SIZE});
    if (sessions.length === 0) break;
    const unrecordedSessions = sessions.filter(session => !session.recordingId);
    await copySessions(guest, account, unrecordedSessions);
    await deleteOriginals(unrecordedSessions);
    for (const session of sessions) {
      if (!session.recordingId) continue;
      await copyRecordedSession(guest, account, session, session.recordingId);
      await deleteOriginals([session]);
    }
  }

  const unmeasuredEntries = await listDiaryEntries(guest.database);
  await account.database.runTransaction(transaction => copyDiaryEntries(account, transaction, unmeasuredEntries));
  await guest.database.runTransaction(transaction => diaryTable.deleteRecords(guest, transaction, unmeasuredEntries));
  for (const report of await listReports(guest)) await moveReport(guest, account, report);
  onProgress?.(1);
}

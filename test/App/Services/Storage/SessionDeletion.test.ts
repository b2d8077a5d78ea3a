import {EMPTY_DESCRIPTION} from '../../../../App/Models/DiaryEntry';
import {insertDiaryEntry} from '../../../../App/Services/Storage/DiaryRepository';
import {removeOrphanRecordings} from '../../../../App/Services/Storage/RecordingRepository';
import {deleteSession} from '../../../../App/Services/Storage/SessionDeletion';
import {getSession, updateSession} from '../../../../App/Services/Storage/SessionRepository';
import {insertSampleSessions} from '../../../../dev/seed/sampleSessions';
import {createTestServices} from '../../../support/createTestServices';
import {crashAtEveryWrite, openTestStorage} from '../../../support/storage';

const ACCOUNT_SCOPE = 'a'.repeat(64);

async function createRecordedSession(services, accountScope) {
  const storage = await openTestStorage(services, accountScope);
  const [session] = await insertSampleSessions(storage, [{durationSec: 5, recordedSound: 'tone', note: 'Private'}]);
  const {id: sessionId, startedAt, endedAt} = session;
  const entry = {
    ...EMPTY_DESCRIPTION,
    kind: 'session',
    sessionId,
    startedAt,
    endedAt,
    utcOffsetMinutes: 0,
    room: 'study',
  };
  await insertDiaryEntry(storage, entry);
  return {storage, session, entry};
}

/** Counts the session, its diary entry, samples, recording key and audio file. */
async function countParts({database, fileSystem}) {
  const [{rowCount}] = await database.query(
    `SELECT (SELECT count(started_at) FROM sessions) + (SELECT count(started_at) FROM diary_entries)
       + (SELECT count(*) FROM session_samples) + (SELECT count(*) FROM recordings) AS rowCount`,
  );
  return rowCount + fileSystem.listFilePaths().length;
}

it('leaves only content-free tombstones in an account, which an edit cannot restore', async () => {
  const {storage, session, entry} = await createRecordedSession(createTestServices(), ACCOUNT_SCOPE);
  await deleteSession(storage, session.id);

  expect(await updateSession(storage, session.id, {note: 'Again'})).toBeNull();
  expect(await insertDiaryEntry(storage, entry)).toBeNull();
  expect(await countParts(storage)).toBe(0);
  for (const tableName of ['sessions', 'diary_entries']) {
    const [row] = await storage.database.query(`SELECT * FROM ${tableName}`);
    expect(Object.keys(row).filter(column => row[column] !== null)).toEqual([
      'id',
      'sync_state',
      'mutation_id',
      'updated_at',
      'deleted_at',
    ]);
    expect(row.sync_state).toBe('pending');
  }
});

it('leaves no row in the guest scope', async () => {
  const {storage, session} = await createRecordedSession(createTestServices(), 'guest');
  await deleteSession(storage, session.id);
  expect(await storage.database.query('SELECT id FROM sessions UNION SELECT id FROM diary_entries')).toEqual([]);
});

it.each([
  ['the guest scope', 'guest'],
  ['an account', ACCOUNT_SCOPE],
])('deletes all or nothing in %s when the app is killed at any write', async (_title, accountScope) => {
  const crashCount = await crashAtEveryWrite({
    prepare: services => createRecordedSession(services, accountScope),
    run: ({storage, session}) => deleteSession(storage, session.id),
    async verify(services, {session}) {
      const storage = await openTestStorage(services, accountScope);
      await removeOrphanRecordings(storage);
      expect(await countParts(storage)).toBe((await getSession(storage.database, session.id)) ? 5 : 0);
      await deleteSession(storage, session.id);
      expect(await countParts(storage)).toBe(0);
    },
  });
  expect(crashCount).toBeGreaterThanOrEqual(6);
});

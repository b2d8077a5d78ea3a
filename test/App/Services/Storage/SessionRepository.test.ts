import {getLevelSeries, getSession, updateSession} from '../../../../App/Services/Storage/SessionRepository';
import {insertSampleSessions} from '../../../../dev/seed/sampleSessions';
import {createTestServices} from '../../../support/createTestServices';
import {openTestStorage} from '../../../support/storage';

afterEach(() => jest.restoreAllMocks());

it('returns a session and its levels unchanged after a restart', async () => {
  const services = createTestServices();
  const note = `<b>윗집</b> 👨‍👩‍👧 '); DROP TABLE sessions; --`;
  const [session] = await insertSampleSessions(await openTestStorage(services), [
    {durationSec: 5, levelDb: 45.6, note, reportTag: true, lat: -33.86, lon: 151.2, offsetDb: -0.5},
  ]);

  const {database} = await openTestStorage(services.restartProcess());
  expect(await getSession(database, session.id)).toEqual({...session, note, syncState: 'local'});
  expect(Array.from((await getLevelSeries(database, session.id)).laeq)).toEqual(Array(5).fill(456));
});

it('stamps each edit later than the last, also when the clock moves backwards', async () => {
  const storage = await openTestStorage(createTestServices(), 'a'.repeat(64));
  const [session] = await insertSampleSessions(storage, [{}]);
  jest.spyOn(Date, 'now').mockReturnValue(session.updatedAt - 60_000);

  await Promise.all([
    updateSession(storage, session.id, {note: ' Thud\0 '}),
    updateSession(storage, session.id, {reportTag: true}),
  ]);

  const storedSession = await getSession(storage.database, session.id);
  expect(storedSession).toMatchObject({
    note: 'Thud',
    reportTag: true,
    syncState: 'pending',
    updatedAt: session.updatedAt + 2,
  });
  expect(storedSession.mutationId).not.toBe(session.mutationId);
});

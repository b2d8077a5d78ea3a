import {MAX_SESSION_DURATION_SEC} from '../../../core/contracts/sessionLimits';
import {createMapPointInput} from '../map/mapFixtures';
import {dumpTables, findTablesContaining} from '../support/databaseContents';
import {fetchBody} from '../support/httpClient';
import {
  createDiaryChange,
  createNextChange,
  createSessionChange,
  postSync,
  pullAllRecords,
  putAudioPart,
  uploadRecordedSession,
} from '../support/syncFixtures';
import {createTestAccount, createTestServer} from '../support/testServer';

// What the fake server shares with the real one is in test/fakeServer/contract.

let server, account;
beforeAll(async () => {
  server = await createTestServer();
});
beforeEach(async () => {
  account = await createTestAccount(server);
});
afterAll(() => server.close());

test('stores a recording key only wrapped, and a tombstone removes all content from the tables', async () => {
  const {session, recording, audio} = await uploadRecordedSession(account, 100, {note: 'Flat 302'});
  await postSync(account, [createDiaryChange(session.id, {note: 'Flat 302'})]);
  const content = ['Flat 302', recording.id, audio, Buffer.from(session.samples, 'base64')];
  expect(await findTablesContaining(server.database, [Buffer.from(recording.key, 'base64')])).toEqual([]);
  expect(await findTablesContaining(server.database, content)).toEqual([
    'audio_parts',
    'audio_uploads',
    'sync_records',
  ]);
  await postSync(account, [createNextChange(session, null)]);
  expect(await findTablesContaining(server.database, content)).toEqual([]);
});

test('writes a request once when it is repeated concurrently or later', async () => {
  const changes = [{...createSessionChange(), updatedAt: Date.now() + 86_400_000}, createDiaryChange(null)];
  const responses = await Promise.all([1, 2, 3, 4].map(() => postSync(account, changes)));
  const expectedDump = await dumpTables(server.database);
  responses.push(await postSync(account, changes));
  expect(responses).toEqual(responses.map(() => ({...responses[0], cursor: 2})));
  expect(await dumpTables(server.database)).toEqual(expectedDump);
});

test.each([
  ['a tombstone', '100:1', null, 1, 404],
  ['a winning change without the point', '100:2', {shared: false, mapPointId: null}, 1, 404],
  ['a losing change without the point', '100:3', {shared: false, mapPointId: null}, -1, 200],
  ['an edited note', '100:4', {note: 'edited'}, 1, 200],
])("withdraws a session's map point only when it is displaced: %s", async (_name, cellId, edits, delayMs, status) => {
  const point = await fetchBody(account, 'POST', '/map/points', createMapPointInput(cellId, 50));
  const session = createSessionChange({shared: true, mapPointId: point.id});
  await postSync(account, [session]);
  await postSync(account, [createNextChange(session, edits, {updatedAt: session.updatedAt + delayMs})]);
  expect((await server.request('GET', `/map/cells/${cellId}`)).status).toBe(status);
});

test('treats an upper-case ID as the same entity', async () => {
  const session = createSessionChange();
  const edit = createNextChange(session, {note: 'edited'});
  await postSync(account, [session, {...edit, id: session.id.toUpperCase()}]);
  expect(await pullAllRecords(account)).toMatchObject([edit]);
});

test('keeps a recording intact when a second session names it', async () => {
  const {recording, audio} = await uploadRecordedSession(account, 100);
  await postSync(account, [createSessionChange({recording: {...recording, byteLength: 50}})]);
  expect((await putAudioPart(account, recording.id, Buffer.alloc(50), 0)).status).toBe(400);
  expect(await fetchBody(account, 'GET', `/audio/${recording.id}`)).toEqual(audio);
});

test('limits a page of long sessions by size', async () => {
  const sessions = Array.from({length: 15}, () => createSessionChange({durationSec: MAX_SESSION_DURATION_SEC}));
  await postSync(account, sessions);
  expect(JSON.stringify(await postSync(account, [])).length).toBeLessThan(1024 * 1024);
  expect(await pullAllRecords(account)).toMatchObject(sessions);
});

test('skips no record in a pull that runs during concurrent pushes', async () => {
  const sessions = Array.from({length: 120}, () => createSessionChange());
  const queue = [...sessions];
  let activeWriterCount = 6;
  const writers = Array.from({length: activeWriterCount}, async () => {
    for (let writerCursor = 0; queue.length > 0;) {
      writerCursor = (await postSync(account, [queue.pop()], writerCursor)).cursor;
    }
    activeWriterCount -= 1;
  });

  const pulledIds = [];
  let cursor = 0;
  while (activeWriterCount > 0) {
    const page = await postSync(account, [], cursor);
    pulledIds.push(...page.changes.map(({id}) => id));
    cursor = page.cursor;
  }
  await Promise.all(writers);
  pulledIds.push(...(await pullAllRecords(account, cursor)).map(({id}) => id));
  expect(pulledIds.sort()).toEqual(sessions.map(({id}) => id).sort());
});

import {randomUUID} from 'node:crypto';

import {MAX_SYNC_CHANGE_COUNT, syncResponseSchema} from '../../../core/contracts/sync';
import {
  createDiaryChange,
  createNextChange,
  createRecording,
  createSessionChange,
  postSync,
  pullAllRecords,
} from '../../server/support/syncFixtures';

const YEAR_MS = 365 * 86_400_000;

export function defineSyncContract({signIn}) {
  let device;
  beforeEach(async () => {
    device = await signIn();
  });
  const pushChange = async change => (await postSync(device, [change])).results[0];

  test('delivers sessions, samples, recording keys and diary entries to another device', async () => {
    const session = createSessionChange({note: "윗집 🔊 <b>'; --\\", recording: createRecording(10).recording});
    const entry = createDiaryChange(session.id);
    const pushedAt = Date.now();
    const response = syncResponseSchema.parse(await postSync(device, [entry, session]));
    expect(response).toMatchObject({results: [{status: 'applied'}, {status: 'applied'}], changes: [], hasMore: false});

    const records = await pullAllRecords(await signIn(device.subject));
    expect(records).toMatchObject([entry, {...session, audioRemoteId: null}]);
    expect(records[1].receivedAt).toBeGreaterThanOrEqual(pushedAt);
    expect(await pullAllRecords(device, response.cursor)).toEqual([]);
  });

  test('keeps the later edit and returns it to the device that lost', async () => {
    const session = createSessionChange();
    const laterEdit = createNextChange(session, {note: 'later'}, {updatedAt: session.updatedAt + 9});
    await postSync(device, [session, laterEdit]);
    const result = await pushChange(createNextChange(session, {note: 'earlier'}));
    expect(result).toMatchObject({status: 'superseded', current: laterEdit});
    expect(await pullAllRecords(device)).toMatchObject([{...laterEdit, samples: session.samples}]);
  });

  test('clamps a future stamp, and a repeat of that mutation writes nothing', async () => {
    const session = {...createSessionChange(), updatedAt: Date.now() + YEAR_MS};
    const {current} = await pushChange(session);
    expect(current.updatedAt).toBeLessThanOrEqual(Date.now());
    const edit = createNextChange(current, {note: 'edited'});
    const {cursor} = await postSync(device, [edit]);

    const repeatResponse = await postSync(device, [session], cursor);
    expect(repeatResponse).toMatchObject({results: [{status: 'applied', current: edit}], cursor});
  });

  test("refuses a delayed push from a fast clock after the same sender's later one", async () => {
    const session = {...createSessionChange(), updatedAt: Date.now() + YEAR_MS};
    const delayedEdit = createNextChange(session, {note: 'first'});
    const laterEdit = createNextChange(delayedEdit, {note: 'second'});
    const senderId = randomUUID();
    const pushAsSender = (id, sequenceNumber, changes) =>
      device.request('POST', '/sync', {body: {cursor: 0, changes, sender: {id, sequenceNumber}}});

    await pushAsSender(senderId, 2, [session, laterEdit]);
    expect(await pushAsSender(senderId, 1, [delayedEdit])).toMatchObject({status: 409, body: {code: 'stale_request'}});
    expect((await pushAsSender(senderId, 2, [laterEdit])).status).toBe(200);
    expect((await pushAsSender(randomUUID(), 0, [laterEdit])).status).toBe(200);
    expect(await pullAllRecords(device)).toMatchObject([{data: {note: 'second'}}]);
  });

  test('keeps measured values, samples and receivedAt from the first upload', async () => {
    const session = createSessionChange({cellId: '41744:111826'});
    const {receivedAt} = (await pushChange(session)).current;
    const edit = createNextChange(session, {maxDb: 99, startedAt: 0, cellId: '1:1', note: 'n', reportTag: true});
    await pushChange({...edit, samples: createSessionChange().samples});
    expect(await pullAllRecords(device)).toMatchObject([
      {data: {...session.data, note: 'n', reportTag: true}, samples: session.samples, receivedAt},
    ]);
  });

  test('treats a tombstone as final and content-free, in either order of arrival', async () => {
    const [first, second] = [createSessionChange(), createSessionChange()];
    const tombstones = [first, second].map(session => createNextChange(session, null, {updatedAt: 1}));
    await postSync(device, [first]);
    await postSync(device, tombstones);
    const {results} = await postSync(device, [
      createNextChange(first, {note: 'late'}, {updatedAt: Date.now()}),
      second,
    ]);
    expect(results).toMatchObject(tombstones.map(current => ({status: 'superseded', current})));
    expect(await pullAllRecords(device)).toEqual(
      tombstones.map(tombstone => ({...tombstone, audioRemoteId: null, receivedAt: expect.any(Number)})),
    );
  });

  test("deletes a session's diary entries, also those that arrive later", async () => {
    const session = createSessionChange();
    const unmeasuredEntry = createDiaryChange(null);
    const {cursor} = await postSync(device, [session, createDiaryChange(session.id), unmeasuredEntry]);
    const {changes} = await postSync(device, [createNextChange(session, null)], cursor);
    expect(changes).toMatchObject([{entityType: 'diaryEntry', data: null}]);
    expect((await pushChange(createDiaryChange(session.id))).current.data).toBeNull();
    expect((await pullAllRecords(device)).filter(({data}) => data)).toMatchObject([unmeasuredEntry]);
  });

  test('rejects invalid changes one by one, naming the field', async () => {
    const session = createSessionChange();
    const {results} = await postSync(device, [
      createSessionChange({maxDb: 131}),
      createSessionChange({lat: 37.56965}),
      session,
      {...createSessionChange(), samples: undefined},
      {...createSessionChange(), samples: 'AAAA'},
      {...createDiaryChange(null), id: session.id},
    ]);
    expect(results.map(({status, message}) => message ?? status)).toEqual(
      [/^data\.maxDb/, /"lat"/, /^applied$/, /^samples/, /^samples/, /^id/].map(pattern =>
        expect.stringMatching(pattern),
      ),
    );
    expect(await pullAllRecords(device)).toMatchObject([session]);
  });

  test('pages a pull without losing a record that is edited between pages', async () => {
    const sessions = Array.from({length: MAX_SYNC_CHANGE_COUNT + 2}, () => createSessionChange());
    const oversizedRequest = {body: {cursor: 0, changes: sessions}};
    expect((await device.request('POST', '/sync', oversizedRequest)).body.message).toMatch(/^body\.changes/);
    await postSync(device, sessions.slice(0, 100));
    await postSync(device, sessions.slice(100));

    const firstPage = await postSync(device, []);
    expect(firstPage).toMatchObject({changes: sessions.slice(0, MAX_SYNC_CHANGE_COUNT), hasMore: true});
    const edit = createNextChange(sessions.at(-2), {note: 'edited'});
    await pushChange(edit);
    const expectedRecords = [sessions.at(-1), {...edit, samples: sessions.at(-2).samples}];
    expect(await pullAllRecords(device, firstPage.cursor)).toMatchObject(expectedRecords);
  });

  test('restarts a pull whose cursor is ahead of the account', async () => {
    const session = createSessionChange();
    await pushChange(session);
    expect(await pullAllRecords(device, 1000)).toMatchObject([session]);
  });

  test("does not let an account read, overwrite or delete another's session by ID", async () => {
    const session = createSessionChange({note: 'private'});
    const entry = createDiaryChange(session.id);
    await postSync(device, [session, entry]);
    const edit = createNextChange(session, {note: 'overwritten'});
    const changes = [edit, {...edit, samples: session.samples}, createNextChange(edit, null)];
    expect(JSON.stringify(await postSync(await signIn(), changes))).not.toContain('private');
    expect(await pullAllRecords(device)).toMatchObject([session, entry]);
  });
}

import {createHash, randomUUID} from 'node:crypto';

import {sql} from 'kysely';

import {AUDIO_PART_BYTE_LENGTH} from '../../../core/contracts/audio';
import {createMapPointInput} from '../map/mapFixtures';
import {waitForRollUps} from '../map/waitForRollUps';
import {POST_INPUT} from '../support/communityFixtures';
import {dumpTables, findTablesContaining} from '../support/databaseContents';
import {fetchBody} from '../support/httpClient';
import {
  createDiaryChange,
  createRecording,
  createSessionChange,
  postSync,
  putAudioPart,
  uploadRecordedSession,
} from '../support/syncFixtures';
import {createTestAccount, createTestServer} from '../support/testServer';

const SHARED_CELL_ID = '41744:111826';
/** Any other table must receive rows from `populateAccount`, so a new table cannot escape this test. */
const TABLES_WITHOUT_ACCOUNT_DATA = [
  'auth_nonces',
  'deleted_account_tokens',
  'key_fingerprint',
  'kysely_migration',
  'kysely_migration_lock',
  'map_dirty_tiles',
];

let server;
beforeAll(async () => {
  server = await createTestServer({config: {LOG_LEVEL: 'silent'}});
});
afterAll(() => server.close());

async function dumpTablesAfterRollUp() {
  await waitForRollUps(server);
  return dumpTables(server.database);
}

async function populateAccount(account, otherMember, otherPostId) {
  const postJson = (path, body) => fetchBody(account, 'POST', path, body);
  const {id: mapPointId} = await postJson('/map/points', createMapPointInput(SHARED_CELL_ID, 80));
  await postJson('/map/points', createMapPointInput('-37000:139000', 60));
  await fetchBody(account, 'DELETE', `/map/points/${randomUUID()}`);

  const {session} = await uploadRecordedSession(account, 100, {note: 'Flat 302', shared: true, mapPointId});
  const {recording, audio} = createRecording(AUDIO_PART_BYTE_LENGTH + 1);
  const changes = [createDiaryChange(session.id), createSessionChange({recording})];
  await fetchBody(account, 'POST', '/sync', {cursor: 0, changes, sender: {id: randomUUID(), sequenceNumber: 0}});
  await putAudioPart(account, recording.id, audio, 0);
  await fetchBody(account, 'PUT', '/push-token', {token: randomUUID()});

  const {id: ownPostId} = await postJson('/posts', POST_INPUT);
  await postJson('/comments', {postId: otherPostId, body: 'Same here'});
  for (const [member, postId, author] of [
    [account, otherPostId, otherMember],
    [otherMember, ownPostId, account],
  ]) {
    await fetchBody(member, 'POST', '/reactions', {postId, type: 'helpful'});
    await fetchBody(member, 'POST', '/reports', {postId, reason: 'other', text: 'Off topic'});
    await fetchBody(member, 'PUT', `/blocks/${author.hashedUserId}`);
  }
}

async function createOtherMember() {
  const otherMember = await createTestAccount(server);
  await uploadRecordedSession(otherMember, 100);
  await fetchBody(otherMember, 'POST', '/map/points', createMapPointInput(SHARED_CELL_ID, 40));
  return {otherMember, otherPost: await fetchBody(otherMember, 'POST', '/posts', POST_INPUT)};
}

test('returns every table in the catalogue to its state before the account existed', async () => {
  const {otherMember, otherPost} = await createOtherMember();
  const initialDump = await dumpTablesAfterRollUp();
  const account = await createTestAccount(server);
  await populateAccount(account, otherMember, otherPost.id);
  const populatedDump = await dumpTablesAfterRollUp();
  const unchangedTables = Object.keys(initialDump).filter(name => `${initialDump[name]}` === `${populatedDump[name]}`);
  expect(unchangedTables).toEqual(TABLES_WITHOUT_ACCOUNT_DATA);
  const {account: _profile, ...exportedLists} = await fetchBody(account, 'GET', '/account/export');
  expect(Object.keys(exportedLists).filter(name => exportedLists[name].length === 0)).toEqual([]);

  await fetchBody(account, 'DELETE', '/account');

  const tokenHash = createHash('sha256').update(account.refreshToken).digest('hex');
  const deleted_account_tokens = [expect.stringMatching(`^\\W+x${tokenHash}\\W+[\\d-]{10} 00:00:00[\\d:+-]+\\W+$`)];
  expect(await dumpTablesAfterRollUp()).toEqual({...initialDump, deleted_account_tokens});
});

test('erases nothing when the last statement fails', async () => {
  const {otherMember, otherPost} = await createOtherMember();
  const account = await createTestAccount(server);
  await populateAccount(account, otherMember, otherPost.id);
  await sql`CREATE TABLE restricting_references (id uuid REFERENCES accounts)`.execute(server.database);
  await sql`INSERT INTO restricting_references VALUES (${account.id})`.execute(server.database);
  const expectedDump = await dumpTablesAfterRollUp();
  expect((await account.request('DELETE', '/account')).status).toBe(500);
  expect(await dumpTablesAfterRollUp()).toEqual(expectedDump);

  await sql`DROP TABLE restricting_references`.execute(server.database);
  expect((await account.request('DELETE', '/account')).status).toBe(204);
});

test('keeps nothing from writes that race with the deletion', async () => {
  const postId = (await createOtherMember()).otherPost.id;
  const accountValues = [];
  for (let deletionIndex = 0; deletionIndex < 8; deletionIndex++) {
    const account = await createTestAccount(server);
    const {recording, audio} = createRecording(100);
    await postSync(account, [createSessionChange({recording})]);
    const requests = [
      ['POST', '/sync', {cursor: 0, changes: [createSessionChange()]}],
      ['PUT', `/audio/${recording.id}`, audio],
      ['PUT', '/push-token', {token: account.subject}],
      ['POST', '/map/points', createMapPointInput(SHARED_CELL_ID, 70)],
      ['POST', '/comments', {postId, body: account.subject}],
      ['POST', '/reactions', {postId, type: 'like'}],
      ['POST', '/auth/refresh', {refreshToken: account.refreshToken}],
    ].toSpliced(deletionIndex, 0, ['DELETE', '/account']);
    const responses = await Promise.all(requests.map(([method, path, body]) => account.request(method, path, {body})));
    expect(responses.filter(({status}) => status >= 300 && status !== 401)).toEqual([]);
    accountValues.push(account.id, account.hashedUserId, account.subject, recording.id);
  }
  expect(await findTablesContaining(server.database, accountValues)).toEqual([]);
  const post = await fetchBody(server, 'GET', `/posts/${postId}`);
  expect(post).toMatchObject({commentCount: 0, reactionCounts: {like: 0}});
});

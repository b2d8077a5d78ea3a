import {randomUUID} from 'node:crypto';

import {sql} from 'kysely';

import {createDatabase} from '../../../server/database/connection';
import {waitUntil} from '../../support/waitUntil';
import {createMapPointInput} from '../map/mapFixtures';
import {POST_INPUT} from '../support/communityFixtures';
import {startDatabaseProxy} from '../support/databaseProxy';
import {createHttpClient, fetchBody} from '../support/httpClient';
import {createSessionChange, postSync, pullAllRecords, uploadRecordedSession} from '../support/syncFixtures';
import {createTestDatabase} from '../support/testDatabase';
import {createTestAccount, createTestServer} from '../support/testServer';

const CUT_COUNT = Number(process.env.CONNECTION_CUT_COUNT ?? 12);
const REQUESTS_PER_CUT = 15;
const CLIENT_COUNT = 6;

let testDatabase, directDatabase, proxy, server;
beforeAll(async () => {
  testDatabase = await createTestDatabase();
  directDatabase = createDatabase(testDatabase.url, {max: 1});
  proxy = await startDatabaseProxy(testDatabase.url);
  server = await createTestServer({databaseUrl: proxy.url, config: {LOG_LEVEL: 'silent'}});
});
afterAll(async () => {
  await Promise.all([server.close(), directDatabase.destroy()]);
  await proxy.stop();
  await testDatabase.drop();
});

const terminateBackends = () =>
  sql`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()
  `.execute(directDatabase);

test('answers 503 during an outage, never 401, and recovers by itself', async () => {
  const account = await createTestAccount(server);
  await proxy.stop();
  const responses = await Promise.all([
    server.request('GET', '/health'),
    server.request('GET', '/posts'),
    server.request('GET', '/map/cells?bbox=0,0,1,1'),
    server.request('POST', '/auth/google', {body: {identityToken: 'subject'}}),
    server.request('POST', '/auth/refresh', {body: {refreshToken: account.refreshToken}}),
    account.request('POST', '/sync', {body: {cursor: 0, changes: []}}),
    account.request('DELETE', '/account'),
  ]);
  await proxy.restart();
  for (const response of responses) expect(response).toMatchObject({status: 503, body: {code: 'unavailable'}});
  expect((await server.request('GET', '/health')).status).toBe(200);
  expect((await postSync(account, [createSessionChange()])).results).toMatchObject([{status: 'applied'}]);
});

test(
  'loses and duplicates no acknowledged write while connections are cut under load',
  async () => {
    const counts = {cutCount: CUT_COUNT, acknowledgedCount: 0, unavailableCount: 0};
    const {id: postId} = await fetchBody(await createTestAccount(server), 'POST', '/posts', POST_INPUT);
    const mapPoint = createMapPointInput('41744:111826', 50);

    const createRetryingClient = (accessToken?) => ({
      async request(method, path, {body, headers} = {}) {
        const options = {body, headers: {'idempotency-key': randomUUID(), ...headers}};
        for (;;) {
          const response = await createHttpClient(server.url, accessToken)(method, path, options);
          counts[response.status === 503 ? 'unavailableCount' : 'acknowledgedCount'] += 1;
          if (response.status !== 503) return response;
        }
      },
    });

    async function runMemberScenario() {
      const guest = createRetryingClient();
      const {refreshToken} = await fetchBody(guest, 'POST', '/auth/google', {identityToken: randomUUID()});
      const {accessToken} = await fetchBody(guest, 'POST', '/auth/refresh', {refreshToken});
      const member = createRetryingClient(accessToken);
      const upload = await uploadRecordedSession(member, 20_000);
      await fetchBody(member, 'POST', '/map/points', mapPoint);
      await fetchBody(member, 'POST', '/comments', {postId, body: 'A comment'});
      await fetchBody(member, 'POST', '/reactions', {postId, type: 'like'});
      return {member, ...upload};
    }

    const scenarios = [];
    let cutIndex = 0;
    async function injectFaults() {
      for (; cutIndex < CUT_COUNT; cutIndex++) {
        const nextCount = counts.acknowledgedCount + REQUESTS_PER_CUT;
        await waitUntil(() => counts.acknowledgedCount >= nextCount);
        await (cutIndex % 2 === 0 ? proxy.cutConnections() : terminateBackends());
      }
    }
    async function generateLoad() {
      while (cutIndex < CUT_COUNT) scenarios.push(await runMemberScenario());
    }
    await Promise.all([injectFaults(), ...Array.from({length: CLIENT_COUNT}, generateLoad)]);
    process.stdout.write(`Cut connections: ${JSON.stringify(counts)}\n`);

    expect(counts.unavailableCount).toBeGreaterThan(0);
    for (const {member, session, recording, audio} of scenarios) {
      expect(await pullAllRecords(member)).toMatchObject([{...session, audioRemoteId: recording.id}]);
      expect(audio.equals(await fetchBody(member, 'GET', `/audio/${recording.id}`))).toBe(true);
    }
    const guest = createRetryingClient();
    const {commentCount, reactionCounts} = await fetchBody(guest, 'GET', `/posts/${postId}`);
    const cell = await fetchBody(guest, 'GET', `/map/cells/${mapPoint.cellId}`);
    expect([commentCount, reactionCounts.like, cell.count]).toEqual(Array(3).fill(scenarios.length));
  },
  60_000 + CUT_COUNT * 1000,
);

test('fails the health check when the database stops answering on open connections', async () => {
  // Opens several connections, so that the tile worker cannot take the only stalled one.
  await Promise.all([1, 2, 3].map(() => sql`SELECT pg_sleep(0.02)`.execute(server.database)));
  proxy.stallConnections();
  const response = await server.request('GET', '/health');
  proxy.cutConnections();
  expect(response).toMatchObject({status: 503, body: {code: 'unavailable'}});
});

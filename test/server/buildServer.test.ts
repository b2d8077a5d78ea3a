import {sql} from 'kysely';

import {parseServerConfig} from '../../server/config';
import {POST_INPUT} from './support/communityFixtures';
import {createTestAccount, createTestServer, TEST_ENVIRONMENT} from './support/testServer';

const logLines = [];
let server;
beforeAll(async () => {
  server = await createTestServer({config: {LOG_LEVEL: 'debug'}, logStream: {write: line => logLines.push(line)}});
});
afterAll(() => server.close());

test('sends security headers and forbids caching, on errors too', async () => {
  for (const path of ['/health', '/account/export', '/unknown']) {
    expect((await server.request('GET', path)).headers).toMatchObject({
      'strict-transport-security': expect.stringContaining('max-age'),
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-store',
    });
  }
});

test.each([
  ['an unknown route', 'GET', '/unknown', undefined, 404, 'not_found'],
  ['a malformed path', 'GET', '/posts/%E0%A4%A', undefined, 400, 'invalid_input'],
  ['an overlong parameter', 'GET', `/posts/${'a'.repeat(500)}`, undefined, 400, 'invalid_input'],
  ['a missing body', 'POST', '/auth/google', undefined, 400, 'invalid_input'],
  ['an oversized body', 'POST', '/auth/google', {identityToken: 'x'.repeat(140_000)}, 413, 'payload_too_large'],
  ['a binary body', 'POST', '/auth/google', Buffer.alloc(4), 415, 'unsupported_media_type'],
])('answers %s with {code, message}', async (_name, method, path, body, status, code) => {
  const response = await server.request(method, path, {body});
  expect([response.status, response.body]).toEqual([status, {code, message: expect.any(String)}]);
});

test.each(['application/json', 'application/x-www-form-urlencoded'])('accepts an empty %s body', async contentType => {
  expect((await server.request('POST', '/auth/nonce', {headers: {'content-type': contentType}})).status).toBe(200);
});

test('logs no token, user text, bounding box or client address, even for a failed statement', async () => {
  const account = await createTestAccount(server);
  await sql`ALTER TABLE posts ADD CONSTRAINT injected_fault CHECK (title::integer > 0)`.execute(server.database);
  logLines.length = 0;
  await account.request('GET', '/map/cells?bbox=126.9779,37.5,127,37.6');
  await account.request('GET', '/posts?query=confidential');
  await account.request('GET', '/confidential/%');
  await account.request('GET', '/unknown?bbox=126.9779');
  await server.request('POST', '/auth/refresh', {body: {refreshToken: account.refreshToken}});
  const failure = await account.request('POST', '/posts', {body: {...POST_INPUT, title: 'confidential'}});

  expect(failure.body).toEqual({code: 'internal_error', message: 'Internal server error'});
  const log = logLines.join('');
  expect(log).toContain('"route":"/map/cells"');
  expect(log).toContain('"code":"22P02"');
  for (const secret of [account.accessToken, account.refreshToken, 'confidential', 'bbox', '127.0.0.1']) {
    expect(log).not.toContain(secret);
  }
});

test('documents every route with its summary, guard and schemas', async () => {
  const {paths} = (await server.request('GET', '/openapi.json')).body;
  for (const operation of Object.values(paths).flatMap(Object.values)) {
    expect(operation.summary).toEqual(expect.any(String));
    expect(Object.keys(operation.responses).join()).toMatch(/^20\d.*default$/);
  }
  expect([paths['/auth/google'].post, paths['/posts'].get, paths['/sync'].post].map(({security}) => security)).toEqual([
    [],
    [{}, {bearerAuth: []}],
    [{bearerAuth: []}],
  ]);
  expect(paths['/sync'].post.requestBody.content['application/json'].schema.required).toEqual(['cursor', 'changes']);
});

describe('rate limits', () => {
  let limitedServer;
  afterEach(() => limitedServer.close());

  async function startLimitedServer(config) {
    const limits = {RATE_LIMIT_PER_MINUTE: '2', AUTH_RATE_LIMIT_PER_MINUTE: '1'};
    limitedServer = await createTestServer({databaseUrl: server.databaseUrl, config: {...limits, ...config}});
  }

  async function getStatuses(forwardedAddresses) {
    const statuses = [];
    for (const address of forwardedAddresses) {
      statuses.push((await limitedServer.request('GET', '/blocks', {headers: {'x-forwarded-for': address}})).status);
    }
    return statuses;
  }

  test('counts unauthenticated requests, ignores X-Forwarded-For, and limits /auth separately', async () => {
    await startLimitedServer({});
    expect(await getStatuses(['192.0.2.1', '192.0.2.2', '192.0.2.3'])).toEqual([401, 401, 429]);
    expect((await limitedServer.request('POST', '/auth/nonce')).status).toBe(200);
    expect(await limitedServer.request('POST', '/auth/refresh')).toMatchObject({
      status: 429,
      headers: {'retry-after': expect.stringMatching(/^[1-9]\d*$/)},
      body: {code: 'rate_limited', message: expect.stringContaining('Try again in')},
    });
  });

  test('counts per client behind a trusted proxy, by the address that the proxy appended', async () => {
    await startLimitedServer({TRUSTED_PROXIES: '127.0.0.0/8, ::1'});
    const statuses = await getStatuses(['192.0.2.1', '192.0.2.1', '192.0.2.9, 192.0.2.1', '192.0.2.2']);
    expect(statuses).toEqual([401, 401, 429, 401]);
  });
});

test.each([
  ['TOKEN_SECRET', 'short-secret'],
  ['KEY_ENCRYPTION_KEY', 'c2hvcnQ='],
  ['TRUSTED_PROXIES', 'true'],
  ['AUDIO_QUOTA_BYTES', '5GiB'],
  ['RATE_LIMIT_PER_MINUTE', '-1'],
])('names an invalid %s without printing its value', (name, value) => {
  const parseConfig = () => parseServerConfig({...TEST_ENVIRONMENT, [name]: value});
  expect(parseConfig).toThrow(name);
  expect(parseConfig).not.toThrow(value);
});

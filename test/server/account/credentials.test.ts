import {randomBytes} from 'node:crypto';

import {decodeJwt, SignJWT} from 'jose';

import {purgeExpiredRows} from '../../../server/database/expiry';
import {dumpTables} from '../support/databaseContents';
import {createHttpClient, fetchBody} from '../support/httpClient';
import {createTestAccount, createTestServer} from '../support/testServer';

let server, account;
beforeAll(async () => {
  server = await createTestServer();
});
beforeEach(async () => {
  account = await createTestAccount(server);
});
afterAll(() => server.close());

describe('access and refresh tokens', () => {
  const getExportStatus = async (url, token) => (await createHttpClient(url, token)('GET', '/account/export')).status;
  const refreshTokens = (instance, {refreshToken}) => instance.request('POST', '/auth/refresh', {body: {refreshToken}});

  test('an access token expires after 15 minutes', async () => {
    const claims = decodeJwt(account.accessToken);
    const createAgedToken = ageSec =>
      new SignJWT({...claims, exp: claims.exp - ageSec})
        .setProtectedHeader({alg: 'HS256'})
        .sign(server.app.context.config.accessTokenKey);
    expect(await getExportStatus(server.url, await createAgedToken(13 * 60))).toBe(200);
    expect(await getExportStatus(server.url, await createAgedToken(15 * 60))).toBe(401);
  });

  test('rotating TOKEN_SECRET invalidates access tokens but signs nobody out', async () => {
    const rotated = await createTestServer({databaseUrl: server.databaseUrl, config: {TOKEN_SECRET: 'x'.repeat(32)}});
    try {
      expect(await getExportStatus(rotated.url, account.accessToken)).toBe(401);
      expect(await getExportStatus(rotated.url, (await refreshTokens(rotated, account)).body.accessToken)).toBe(200);
    } finally {
      await rotated.close();
    }
  });

  test("a refresh extends its family's expiry", async () => {
    await server.database
      .updateTable('token_families')
      .set({expires_at: new Date(0)})
      .execute();
    const successor = (await refreshTokens(server, account)).body;
    await purgeExpiredRows(server.database);
    expect((await refreshTokens(server, successor)).status).toBe(200);
  });

  test('expired credentials are refused, then purged', async () => {
    const deletedAccount = await createTestAccount(server);
    await deletedAccount.request('DELETE', '/account');
    await server.request('POST', '/auth/nonce');
    await fetchBody(account, 'PUT', '/push-token', {token: 'expiring'});
    for (const tableName of ['auth_nonces', 'token_families', 'refresh_tokens', 'deleted_account_tokens']) {
      await server.database
        .updateTable(tableName)
        .set({expires_at: new Date(0)})
        .execute();
    }
    for (const device of [account, deletedAccount]) {
      expect((await refreshTokens(server, device)).body.code).toBe('unauthorized');
    }

    const activeAccount = await createTestAccount(server);
    await purgeExpiredRows(server.database);
    expect(await dumpTables(server.database)).toMatchObject({
      auth_nonces: [],
      deleted_account_tokens: [],
      push_tokens: [],
      refresh_tokens: [expect.stringContaining(activeAccount.id)],
    });
  });
});

describe('push tokens', () => {
  const putToken = (member, token) => member.request('PUT', '/push-token', {body: {token}});
  const deleteToken = (member, token) => member.request('DELETE', '/push-token', {body: {token}});
  const listTokens = async member =>
    (await member.request('GET', '/account/export')).body.pushTokens.map(({token}) => token);

  test('stores a token of the maximum length once, and only its account removes it', async () => {
    const token = randomBytes(3072).toString('base64');
    expect((await putToken(account, token)).status).toBe(204);
    await putToken(account, token);
    await deleteToken(await createTestAccount(server), token);
    expect(await listTokens(account)).toEqual([token]);
    expect((await deleteToken(account, token)).status).toBe(204);
    expect(await listTokens(account)).toEqual([]);
  });

  test('moves a token to the next account that signs in on the device', async () => {
    const nextAccount = await createTestAccount(server);
    await putToken(account, 'device-token');
    await putToken(nextAccount, 'device-token');
    expect([await listTokens(account), await listTokens(nextAccount)]).toEqual([[], ['device-token']]);
  });

  test('keeps the 20 newest tokens', async () => {
    const tokens = Array.from({length: 22}, (_value, index) => `token-${index}`);
    for (const token of tokens) await putToken(account, token);
    expect(await listTokens(account)).toEqual(tokens.slice(2));
  });
});

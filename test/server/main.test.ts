import {once} from 'node:events';
import {readdir} from 'node:fs/promises';
import {request as createHttpRequest} from 'node:http';

import {registerTestLoginRoute, testLoginProviders} from '../../dev/server/testLoginIssuer';
import {IDENTITY_TOKEN_PATH} from '../../dev/standIns/testLogins';
import {buildServer} from '../../server/buildServer';
import {parseServerConfig} from '../../server/config';
import {createDatabase} from '../../server/database/connection';
import {createHttpClient, fetchBody} from './support/httpClient';
import {createSessionChange, postSync, pullAllRecords} from './support/syncFixtures';
import {createTestDeployment} from './support/testDeployment';
import {TEST_ENVIRONMENT} from './support/testServer';

let deployment, first, second;
beforeAll(async () => {
  deployment = await createTestDeployment();
  [first, second] = await Promise.all([deployment.startInstance(), deployment.startInstance()]);
});
afterAll(() => deployment.close());

describe('the production bundle outside the checkout', () => {
  test('starts two instances together on an empty database, and they share accounts', async () => {
    expect(await readdir(deployment.directory)).toEqual(['main.mjs', 'operator.mjs']);
    expect((await first.request('GET', '/openapi.json')).body.paths).toHaveProperty('/sync');
    const account = await deployment.signIn(first);
    const session = createSessionChange();
    await postSync(account, [session]);
    expect(await pullAllRecords({request: createHttpClient(second.url, account.accessToken)})).toMatchObject([session]);
  });

  test('refuses test logins and the tokens of a development server on the same database', async () => {
    const database = createDatabase(deployment.databaseUrl);
    const config = parseServerConfig({...TEST_ENVIRONMENT, TOKEN_SECRET: 'x'.repeat(32)});
    const devApp = await buildServer({database, config, identityProviders: testLoginProviders});
    registerTestLoginRoute(devApp);
    const devClient = {request: createHttpClient(await devApp.listen({host: '127.0.0.1', port: 0}))};
    try {
      for (const provider of ['google', 'apple']) {
        const login = {provider, subject: 'moderator'};
        const credential = await fetchBody(devClient, 'POST', IDENTITY_TOKEN_PATH, login);
        const signIn = async client => {
          const nonce = provider === 'apple' && (await fetchBody(client, 'POST', '/auth/nonce'));
          return client.request('POST', `/auth/${provider}`, {body: {...credential, ...nonce}});
        };
        const devResponse = await signIn(devClient);
        expect(devResponse.status).toBe(200);
        expect((await signIn(first)).status).toBe(401);
        expect((await createHttpClient(first.url, devResponse.body.accessToken)('GET', '/blocks')).status).toBe(401);
        expect((await first.request('POST', IDENTITY_TOKEN_PATH, {body: login})).status).toBe(404);
      }
    } finally {
      await devApp.close();
      await database.destroy();
    }
  });

  test('grants and removes the moderator role with the operator command', async () => {
    const account = await deployment.signIn(first);
    const getQueueStatus = async () => (await account.request('GET', '/moderation/queue')).status;
    await deployment.runOperator('set-role', account.hashedUserId, 'moderator');
    expect(await getQueueStatus()).toBe(200);
    expect((await deployment.runOperator('list-moderators')).stdout).toBe(`${account.hashedUserId}\n`);
    await deployment.runOperator('set-role', account.hashedUserId, 'member');
    expect(await getQueueStatus()).toBe(403);
    await expect(deployment.runOperator('set-role', 'abc', 'moderator')).rejects.toThrow('No account has');
    await expect(deployment.runOperator('set-role', account.hashedUserId, 'admin')).rejects.toThrow('Usage');
  });

  test('refuses to start without its secrets, or with another key than the accounts have', async () => {
    await deployment.signIn(first);
    await expect(deployment.startInstance({TOKEN_SECRET: '', KEY_ENCRYPTION_KEY: ''})).rejects.toThrow(
      /TOKEN_SECRET: .+\n.+KEY_ENCRYPTION_KEY: /,
    );
    await expect(deployment.startInstance({KEY_ENCRYPTION_KEY: Buffer.alloc(32).toString('base64')})).rejects.toThrow(
      'KEY_ENCRYPTION_KEY is not the key',
    );
  });

  test('finishes a request in flight on SIGTERM, then exits with status 0', async () => {
    const account = await deployment.signIn(first);
    const session = createSessionChange();
    const request = createHttpRequest(`${second.url}/sync`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${account.accessToken}`,
        'content-type': 'application/json',
        expect: '100-continue',
      },
    });
    await once(request, 'continue');
    const exitCode = second.stop();
    while (await second.request('GET', '/health').catch(() => null));

    const [response] = await once(request.end(JSON.stringify({cursor: 0, changes: [session]})), 'response');
    expect(response.resume().statusCode).toBe(200);
    expect(await exitCode).toBe(0);
    expect(await pullAllRecords(account)).toMatchObject([session]);
  });
});

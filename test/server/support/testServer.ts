import {randomUUID} from 'node:crypto';

import {decodeJwt} from 'jose';

import type {AuthResponse} from '../../../core/contracts/auth';
import type {Role} from '../../../core/contracts/enums';
import {setAccountRole} from '../../../server/account/queries';
import type {IdentityProviderClient, IdentityProviders} from '../../../server/auth/identity';
import {buildServer} from '../../../server/buildServer';
import {type Environment, parseServerConfig} from '../../../server/config';
import {createDatabase} from '../../../server/database/connection';
import {migrateDatabase} from '../../../server/database/migrate';
import type {LogStream} from '../../../server/logging';
import {createHttpClient} from './httpClient';
import {createTestDatabase} from './testDatabase';

export const TEST_ENVIRONMENT = {
  TOKEN_SECRET: 'test-token-secret-test-token-secret',
  KEY_ENCRYPTION_KEY: Buffer.alloc(32, 7).toString('base64'),
  LOG_LEVEL: 'error',
  RATE_LIMIT_PER_MINUTE: '10000000',
  AUTH_RATE_LIMIT_PER_MINUTE: '10000000',
};

/** Takes the identity token as the subject. */
const unverifiedProvider: IdentityProviderClient = {
  verifyCredential: async ({identityToken}) => ({subject: identityToken}),
};

interface TestServerOptions {
  /** Environment variables. */
  config?: Environment;
  identityProviders?: IdentityProviders;
  /** An existing database, which `close` keeps. By default the server creates and drops its own. */
  databaseUrl?: string;
  logStream?: LogStream;
}

export async function createTestServer({config, databaseUrl, ...dependencies}: TestServerOptions = {}) {
  const testDatabase = databaseUrl ? {url: databaseUrl, drop: undefined} : await createTestDatabase();
  const database = createDatabase(testDatabase.url);
  await migrateDatabase(database);
  const app = await buildServer({
    database,
    config: parseServerConfig({...TEST_ENVIRONMENT, ...config}),
    identityProviders: {google: unverifiedProvider, apple: unverifiedProvider},
    ...dependencies,
  });
  const url = await app.listen({host: '127.0.0.1', port: 0});
  return {
    url,
    app,
    database,
    databaseUrl: testDatabase.url,
    request: createHttpClient(url),
    async close() {
      await app.close();
      await database.destroy();
      await testDatabase.drop?.();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof createTestServer>>;

export async function createTestAccount(
  {url, database}: Pick<TestServer, 'url'> & Partial<Pick<TestServer, 'database'>>,
  {role, subject = randomUUID()}: {role?: Role; subject?: string} = {},
) {
  const response = await createHttpClient(url)('POST', '/auth/google', {body: {identityToken: subject}});
  if (response.status !== 200) throw new Error(`Sign-in failed with ${response.status}: ${response.body.message}`);
  const {accessToken, refreshToken, account}: AuthResponse = response.body;
  if (role) {
    if (!database) throw new Error('The role option requires server.database');
    await setAccountRole(database, account.hashedUserId, role);
  }
  return {
    id: decodeJwt<{sub: string}>(accessToken).sub,
    hashedUserId: account.hashedUserId,
    subject,
    accessToken,
    refreshToken,
    request: createHttpClient(url, accessToken),
  };
}

export type TestAccount = Awaited<ReturnType<typeof createTestAccount>>;

export const createTestAccounts = (server: TestServer, accountCount: number) =>
  Promise.all(Array.from({length: accountCount}, () => createTestAccount(server)));

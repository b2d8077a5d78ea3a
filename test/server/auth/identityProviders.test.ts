import {createHash, randomUUID} from 'node:crypto';

import {decodeJwt, generateKeyPair, SignJWT, UnsecuredJWT} from 'jose';

import {createAppleProvider} from '../../../server/auth/appleProvider';
import {createGoogleProvider} from '../../../server/auth/googleProvider';
import {findTablesContaining} from '../support/databaseContents';
import {createHttpClient} from '../support/httpClient';
import {startIdentityMock} from '../support/identityMock';
import {createTestServer} from '../support/testServer';

let mock, server;
const identityProviders = {};
beforeAll(async () => {
  mock = await startIdentityMock();
  server = await createTestServer({identityProviders, config: {LOG_LEVEL: 'silent'}});
});
beforeEach(async () => {
  mock.failingPaths.clear();
  mock.revocations.length = 0;
  identityProviders.google = createGoogleProvider(mock.environment);
  identityProviders.apple = await createAppleProvider(mock.environment);
});
afterAll(() => Promise.all([server.close(), mock.close()]));

async function createCredential(provider, claims = {}, privateKey?) {
  const nonce = provider === 'apple' ? (await server.request('POST', '/auth/nonce')).body.nonce : undefined;
  const allClaims = {sub: randomUUID(), nonce: nonce && createHash('sha256').update(nonce).digest('hex'), ...claims};
  return {identityToken: await mock.signIdentityToken(provider, allClaims, privateKey), nonce};
}

const postCredential = (provider, body) => server.request('POST', `/auth/${provider}`, {body});
const signIn = async (provider, claims?, privateKey?) =>
  postCredential(provider, await createCredential(provider, claims, privateKey));
const createRefusal = cause => ({status: 401, body: {code: 'unauthorized', message: expect.stringContaining(cause)}});

describe.each(['google', 'apple'])('%s identity tokens', provider => {
  test('signs in with a valid token and stores none of its claims', async () => {
    const claims = {sub: '108234567890123456789', email: 'tenant@example.test', name: 'Test Tenant'};
    const {status, body} = await signIn(provider, claims);
    expect([status, body.account.provider]).toEqual([200, provider]);
    expect(body.account.hashedUserId).toBe(createHash('sha256').update(decodeJwt(body.accessToken).sub).digest('hex'));
    expect(await findTablesContaining(server.database, [...Object.values(claims), body.refreshToken])).toEqual([]);
  });

  test.each([
    ['iss', 'https://issuer.test'],
    ['aud', 'another-app'],
    ['aud', undefined],
    ['exp', Math.floor(Date.now() / 1000) - 60],
    ['exp', undefined],
    ['sub', undefined],
  ])('refuses a wrong or missing %s claim (%#)', async (claim, value) => {
    expect(await signIn(provider, {[claim]: value})).toMatchObject(createRefusal(`"${claim}"`));
  });

  test('refuses another key, another algorithm and a malformed token', async () => {
    const {privateKey} = await generateKeyPair('RS256');
    expect(await signIn(provider, {}, privateKey)).toMatchObject(createRefusal('signature'));
    for (const encodeClaims of [
      claims => new SignJWT(claims).setProtectedHeader({alg: 'RS256', kid: 'unknown'}).sign(privateKey),
      claims => new SignJWT(claims).setProtectedHeader({alg: 'HS256'}).sign(Buffer.alloc(32)),
      claims => new UnsecuredJWT(claims).encode(),
      () => 'a.b.c',
    ]) {
      const credential = await createCredential(provider);
      const identityToken = await encodeClaims(decodeJwt(credential.identityToken));
      expect(await postCredential(provider, {...credential, identityToken})).toMatchObject(
        createRefusal('identityToken'),
      );
    }
  });

  test('answers 503 while the key endpoint fails, then recovers', async () => {
    mock.failingPaths.add('/auth/keys').add('/oauth2/v3/certs');
    expect(await signIn(provider)).toMatchObject({status: 503, body: {code: 'unavailable'}});
    mock.failingPaths.clear();
    expect((await signIn(provider)).status).toBe(200);
  });

  test('refuses sign-in when the provider is not configured', async () => {
    Object.assign(identityProviders, {google: createGoogleProvider({}), apple: await createAppleProvider({})});
    expect(await signIn(provider)).toMatchObject(createRefusal('not configured'));
  });
});

test("accepts Google's second issuer and every configured client ID", async () => {
  expect((await signIn('google', {iss: 'accounts.google.com', aud: 'ios-client'})).status).toBe(200);
});

describe('Apple', () => {
  async function signInAndDelete(clientId, codeSubject?) {
    const sub = randomUUID();
    const {authorizationCode, refreshToken} = mock.issueAuthorizationCode(codeSubject ?? sub, clientId);
    const credential = await createCredential('apple', {sub, aud: clientId});
    const {body} = await postCredential('apple', {...credential, authorizationCode});
    expect(await findTablesContaining(server.database, [refreshToken])).toEqual([]);
    // A later sign-in without a code must keep the stored grant.
    await signIn('apple', {sub});
    expect((await createHttpClient(server.url, body.accessToken)('DELETE', '/account')).status).toBe(204);
    expect(await findTablesContaining(server.database, [body.account.hashedUserId])).toEqual([]);
    return refreshToken;
  }

  test('refuses a token whose nonce is missing, different, replayed or expired', async () => {
    expect(await signIn('apple', {nonce: undefined})).toMatchObject(createRefusal('nonce'));
    const credential = await createCredential('apple');
    expect((await postCredential('apple', credential)).status).toBe(200);
    expect(await postCredential('apple', credential)).toMatchObject(createRefusal('nonce'));
    const {nonce} = await createCredential('apple');
    expect(await postCredential('apple', {...credential, nonce})).toMatchObject(createRefusal('nonce'));

    const expiredCredential = await createCredential('apple');
    await server.database
      .updateTable('auth_nonces')
      .set({expires_at: new Date(0)})
      .execute();
    expect(await postCredential('apple', expiredCredential)).toMatchObject(createRefusal('nonce'));
  });

  test.each(['APPLE_BUNDLE_ID', 'APPLE_SERVICES_ID'])('revokes the grant of %s on account deletion', async setting => {
    const client_id = mock.environment[setting];
    const token = await signInAndDelete(client_id);
    expect(mock.revocations).toEqual([{client_id, token, token_type_hint: 'refresh_token'}]);
  });

  test.each(['/auth/token', '/auth/revoke'])('signs in and deletes the account although %s fails', async path => {
    mock.failingPaths.add(path);
    await signInAndDelete(mock.environment.APPLE_BUNDLE_ID);
    expect(mock.revocations).toEqual([]);
  });

  test("does not keep the grant of another subject's code", async () => {
    await signInAndDelete(mock.environment.APPLE_BUNDLE_ID, 'another-subject');
    expect(mock.revocations).toEqual([]);
  });

  test('names a missing or malformed setting', async () => {
    for (const setting of [{APPLE_TEAM_ID: ''}, {APPLE_REDIRECT_URI: ''}, {APPLE_PRIVATE_KEY: 'AuthKey.p8'}]) {
      await expect(createAppleProvider({...mock.environment, ...setting})).rejects.toThrow(Object.keys(setting)[0]);
    }
    const APPLE_PRIVATE_KEY = mock.environment.APPLE_PRIVATE_KEY.replaceAll('\n', '\\n');
    expect(await createAppleProvider({...mock.environment, APPLE_PRIVATE_KEY})).toBeDefined();
  });
});

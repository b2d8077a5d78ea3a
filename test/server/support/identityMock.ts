import {randomUUID} from 'node:crypto';

import {exportJWK, exportPKCS8, generateKeyPair, type JWTPayload, jwtVerify, SignJWT} from 'jose';

import type {IdentityProvider} from '../../../core/contracts/enums';
import {type HttpResponse, startLoopbackServer} from './loopbackServer';

const APPLE_ISSUER = 'https://appleid.apple.com';
const KEY_ID = 'mock-key';
const SETTINGS = {
  GOOGLE_CLIENT_IDS: 'web-client, ios-client',
  APPLE_BUNDLE_ID: 'test.noisedocket',
  APPLE_SERVICES_ID: 'test.noisedocket.android',
  APPLE_REDIRECT_URI: 'https://noisedocket.test/apple',
  APPLE_TEAM_ID: 'TESTTEAM01',
  APPLE_KEY_ID: 'TESTKEY001',
};
const DEFAULT_CLAIMS = {
  google: {iss: 'https://accounts.google.com', aud: 'web-client'},
  apple: {iss: APPLE_ISSUER, aud: SETTINGS.APPLE_BUNDLE_ID},
};

/** Google's and Apple's key, token and revocation endpoints on loopback. `environment` points a server at them. */
export async function startIdentityMock() {
  const signingKeys = await generateKeyPair('RS256');
  const developerKeys = await generateKeyPair('ES256', {extractable: true});
  const keySet = {keys: [{...(await exportJWK(signingKeys.publicKey)), kid: KEY_ID, alg: 'RS256', use: 'sig'}]};
  const grantsByCode = new Map<string, {subject: string; clientId: string; refreshToken: string}>();
  const revocations: Record<string, string>[] = [];
  const failingPaths = new Set<string>();

  const signIdentityToken = (provider: IdentityProvider, claims: JWTPayload, privateKey = signingKeys.privateKey) =>
    new SignJWT({...DEFAULT_CLAIMS[provider], exp: Math.floor(Date.now() / 1000) + 3600, ...claims})
      .setProtectedHeader({alg: 'RS256', kid: KEY_ID})
      .sign(privateKey);

  async function handleAppleForm(
    path: string,
    {client_secret, ...form}: Record<string, string>,
  ): Promise<HttpResponse> {
    const expectedClaims = {issuer: SETTINGS.APPLE_TEAM_ID, audience: APPLE_ISSUER, subject: form.client_id};
    const secret = await jwtVerify(client_secret, developerKeys.publicKey, {
      ...expectedClaims,
      requiredClaims: ['iat', 'exp'],
    }).catch(() => null);
    if (secret?.protectedHeader.kid !== SETTINGS.APPLE_KEY_ID) return {status: 400, body: {error: 'invalid_client'}};
    if (path === '/auth/revoke') {
      revocations.push(form);
      return {status: 200};
    }
    const grant = grantsByCode.get(form.code);
    const redirectUri = form.client_id === SETTINGS.APPLE_SERVICES_ID ? SETTINGS.APPLE_REDIRECT_URI : undefined;
    const isValid = form.grant_type === 'authorization_code' && form.redirect_uri === redirectUri;
    if (!isValid || grant?.clientId !== form.client_id) return {status: 400, body: {error: 'invalid_grant'}};
    grantsByCode.delete(form.code);
    const id_token = await signIdentityToken('apple', {sub: grant.subject, aud: grant.clientId});
    return {status: 200, body: {refresh_token: grant.refreshToken, id_token}};
  }

  const server = await startLoopbackServer(({method, url, body}) => {
    if (failingPaths.has(url)) return {status: 500};
    if (method === 'GET') return {status: 200, body: keySet};
    return handleAppleForm(url, Object.fromEntries(new URLSearchParams(String(body))));
  });

  return {
    environment: {
      ...SETTINGS,
      GOOGLE_JWKS_URL: `${server.url}/oauth2/v3/certs`,
      APPLE_BASE_URL: server.url,
      APPLE_PRIVATE_KEY: await exportPKCS8(developerKeys.privateKey),
    },
    signIdentityToken,
    issueAuthorizationCode(subject: string, clientId: string) {
      const [authorizationCode, refreshToken] = [randomUUID(), randomUUID()];
      grantsByCode.set(authorizationCode, {subject, clientId, refreshToken});
      return {authorizationCode, refreshToken};
    },
    revocations,
    failingPaths,
    close: server.close,
  };
}

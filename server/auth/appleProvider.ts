import {decodeJwt, importPKCS8, SignJWT} from 'jose';
import {z} from 'zod';

import {type Environment, httpUrlSchema, parseEnvironment} from '../config';
import {computeSha256} from '../cryptography';
import {ApiError} from '../errors';
import {createRemoteKeyResolver, type IdentityProviderClient, verifyIdentityToken} from './identity';

const ISSUER = 'https://appleid.apple.com';
const REQUEST_TIMEOUT_MS = 5000;

const requiredSettingSchema = z.string('is required with APPLE_BUNDLE_ID');
const settingsSchema = z
  .object({
    APPLE_BUNDLE_ID: z.string(),
    APPLE_TEAM_ID: requiredSettingSchema,
    APPLE_KEY_ID: requiredSettingSchema,
    APPLE_PRIVATE_KEY: requiredSettingSchema.transform(pem => pem.replaceAll('\\n', '\n')),
    APPLE_SERVICES_ID: z.string().optional(),
    APPLE_REDIRECT_URI: httpUrlSchema.optional(),
    APPLE_BASE_URL: httpUrlSchema.default(ISSUER),
  })
  .refine(settings => !settings.APPLE_SERVICES_ID || settings.APPLE_REDIRECT_URI, {
    path: ['APPLE_REDIRECT_URI'],
    error: 'is required with APPLE_SERVICES_ID',
  });

const tokenResponseSchema = z.object({refresh_token: z.string(), id_token: z.string()});

interface Grant {
  clientId: string;
  refreshToken: string;
}

/** Returns undefined without APPLE_BUNDLE_ID. iOS signs in as the bundle ID, Android as the Services ID. */
export async function createAppleProvider(environment: Environment): Promise<IdentityProviderClient | undefined> {
  if (!environment.APPLE_BUNDLE_ID?.trim()) return undefined;
  const settings = parseEnvironment(settingsSchema, environment);
  const privateKey = await importPKCS8(settings.APPLE_PRIVATE_KEY, 'ES256').catch(() => {
    throw new Error('APPLE_PRIVATE_KEY must be the contents of a .p8 file: a P-256 key in PKCS #8 PEM');
  });
  const audience = [settings.APPLE_BUNDLE_ID, settings.APPLE_SERVICES_ID].filter(clientId => clientId !== undefined);
  const getKey = createRemoteKeyResolver(new URL('/auth/keys', settings.APPLE_BASE_URL));

  async function postForm(path: string, clientId: string, fields: Record<string, string>): Promise<string> {
    const clientSecret = await new SignJWT({iss: settings.APPLE_TEAM_ID, sub: clientId, aud: ISSUER})
      .setProtectedHeader({alg: 'ES256', kid: settings.APPLE_KEY_ID})
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(privateKey);
    const response = await fetch(new URL(path, settings.APPLE_BASE_URL), {
      method: 'POST',
      body: new URLSearchParams({client_id: clientId, client_secret: clientSecret, ...fields}),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`POST ${path} returned ${response.status}: ${text.slice(0, 200)}`);
    return text;
  }

  async function exchangeCode(clientId: string, code: string, subject: string): Promise<Grant> {
    const redirectUri = clientId === settings.APPLE_SERVICES_ID && settings.APPLE_REDIRECT_URI;
    const fields = {grant_type: 'authorization_code', code, ...(redirectUri && {redirect_uri: redirectUri})};
    const tokens = tokenResponseSchema.parse(JSON.parse(await postForm('/auth/token', clientId, fields)));
    if (decodeJwt(tokens.id_token).sub !== subject) throw new Error('authorizationCode belongs to another subject');
    return {clientId, refreshToken: tokens.refresh_token};
  }

  return {
    async verifyCredential({identityToken, nonce, authorizationCode}, log) {
      const claims = await verifyIdentityToken(identityToken, getKey, {issuer: ISSUER, audience});
      if (!nonce || claims.nonce !== computeSha256(nonce).toString('hex')) {
        throw new ApiError('unauthorized', 'identityToken: the "nonce" claim must be the SHA-256 of nonce');
      }
      try {
        const grant = authorizationCode && (await exchangeCode(String(claims.aud), authorizationCode, claims.sub));
        return {subject: claims.sub, grant: grant && JSON.stringify(grant)};
      } catch (error) {
        // The grant is needed only for revocation, so the verified user still signs in.
        log.warn({err: error}, 'Apple code exchange failed');
        return {subject: claims.sub};
      }
    },

    async revokeGrant(serialisedGrant) {
      const {clientId, refreshToken}: Grant = JSON.parse(serialisedGrant);
      await postForm('/auth/revoke', clientId, {token: refreshToken, token_type_hint: 'refresh_token'});
    },
  };
}

import {z} from 'zod';

import {commaSeparatedListSchema, type Environment, httpUrlSchema, parseEnvironment} from '../config';
import {createRemoteKeyResolver, type IdentityProviderClient, verifyIdentityToken} from './identity';

const ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

const settingsSchema = z.object({
  GOOGLE_CLIENT_IDS: commaSeparatedListSchema,
  GOOGLE_JWKS_URL: httpUrlSchema.default('https://www.googleapis.com/oauth2/v3/certs'),
});

/** Returns undefined without GOOGLE_CLIENT_IDS. */
export function createGoogleProvider(environment: Environment): IdentityProviderClient | undefined {
  const {GOOGLE_CLIENT_IDS: audience, GOOGLE_JWKS_URL} = parseEnvironment(settingsSchema, environment);
  if (audience.length === 0) return undefined;
  const getKey = createRemoteKeyResolver(new URL(GOOGLE_JWKS_URL));
  return {
    async verifyCredential({identityToken}) {
      const claims = await verifyIdentityToken(identityToken, getKey, {issuer: ISSUERS, audience});
      return {subject: claims.sub};
    },
  };
}

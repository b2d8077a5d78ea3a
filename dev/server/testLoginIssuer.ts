import {generateKeyPair, SignJWT} from 'jose';
import {z} from 'zod';

import {IDENTITY_PROVIDERS, type IdentityProvider} from '../../core/contracts/enums';
import {createTextSchema} from '../../core/contracts/text';
import {verifyIdentityToken, type IdentityProviderClient} from '../../server/auth/identity';
import type {Server} from '../../server/context';
import {IDENTITY_TOKEN_PATH, MAX_SUBJECT_LENGTH, type TestLogin} from '../standIns/testLogins';

const AUDIENCE = 'noisedocket-dev';
const keyPairPromise = generateKeyPair('RS256');

const getIssuer = (provider: IdentityProvider) => `test-login:${provider}`;

const signIdentityToken = async ({provider, subject}: TestLogin) =>
  new SignJWT({iss: getIssuer(provider), aud: AUDIENCE, sub: subject})
    .setProtectedHeader({alg: 'RS256'})
    .setExpirationTime('1h')
    .sign((await keyPairPromise).privateKey);

const createProvider = (provider: IdentityProvider): IdentityProviderClient => ({
  async verifyCredential({identityToken}) {
    const {publicKey} = await keyPairPromise;
    const expectedClaims = {issuer: getIssuer(provider), audience: AUDIENCE};
    return {subject: (await verifyIdentityToken(identityToken, () => publicKey, expectedClaims)).sub};
  },
});

/** They accept only tokens that this process has signed. */
export const testLoginProviders = {google: createProvider('google'), apple: createProvider('apple')};

export function registerTestLoginRoute(app: Server): void {
  const body = z.strictObject({provider: z.enum(IDENTITY_PROVIDERS), subject: createTextSchema(1, MAX_SUBJECT_LENGTH)});
  app.post(
    IDENTITY_TOKEN_PATH,
    {
      schema: {
        summary: 'Sign an identity token for a test login',
        body,
        response: {200: z.object({identityToken: z.string()})},
      },
    },
    async request => ({identityToken: await signIdentityToken(request.body)}),
  );
}

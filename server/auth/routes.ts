import type {FastifyBaseLogger} from 'fastify';
import {z} from 'zod';

import {
  appleSignInRequestSchema,
  type AuthResponse,
  authResponseSchema,
  googleSignInRequestSchema,
  nonceResponseSchema,
  refreshRequestSchema,
} from '../../core/contracts/auth';
import type {IdentityProvider} from '../../core/contracts/enums';
import {type AccountRow, formatAccount, upsertAccount} from '../account/queries';
import type {Server, ServerContext} from '../context';
import {ApiError} from '../errors';
import {createAccessToken} from './accessTokens';
import type {IdentityCredential} from './identity';
import {consumeNonce, issueNonce} from './nonces';
import {issueRefreshToken, revokeTokenFamily, rotateRefreshToken} from './refreshTokens';

export function registerAuthRoutes(app: Server, {database, config, identityProviders}: ServerContext): void {
  const response = {200: authResponseSchema};

  const createAuthResponse = async (
    account: AccountRow,
    {refreshToken, familyId}: {refreshToken: string; familyId: string},
  ): Promise<AuthResponse> => ({
    accessToken: await createAccessToken(config.accessTokenKey, {accountId: account.id, familyId}),
    refreshToken,
    account: formatAccount(account),
  });

  async function signIn(
    provider: IdentityProvider,
    {body, log}: {body: IdentityCredential; log: FastifyBaseLogger},
  ): Promise<AuthResponse> {
    const identity = await identityProviders[provider]?.verifyCredential(body, log);
    if (!identity) throw new ApiError('unauthorized', `The identity provider "${provider}" is not configured`);
    return database.transaction().execute(async transaction => {
      const account = await upsertAccount(transaction, config, provider, identity);
      return createAuthResponse(account, await issueRefreshToken(transaction, account.id));
    });
  }

  app.post(
    '/auth/google',
    {schema: {summary: 'Sign in with a Google identity token', body: googleSignInRequestSchema, response}},
    request => signIn('google', request),
  );

  app.post(
    '/auth/nonce',
    {schema: {summary: 'Get a single-use nonce for Apple sign-in', response: {200: nonceResponseSchema}}},
    async () => ({nonce: await issueNonce(database)}),
  );

  app.post(
    '/auth/apple',
    {schema: {summary: 'Sign in with an Apple identity token', body: appleSignInRequestSchema, response}},
    async request => {
      await consumeNonce(database, request.body.nonce);
      return signIn('apple', request);
    },
  );

  app.post(
    '/auth/refresh',
    {schema: {summary: 'Exchange a refresh token for new tokens', body: refreshRequestSchema, response}},
    async ({body}) => {
      const {account, ...successor} = await rotateRefreshToken(database, config.refreshTokenKey, body.refreshToken);
      return createAuthResponse(account, successor);
    },
  );

  app.post(
    '/auth/logout',
    {
      schema: {
        summary: "Revoke one device's refresh tokens and remove its push token",
        body: refreshRequestSchema,
        response: {204: z.undefined()},
      },
    },
    async ({body}, reply) => {
      await revokeTokenFamily(database, body.refreshToken);
      return reply.status(204).send();
    },
  );
}

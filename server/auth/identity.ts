import type {FastifyBaseLogger} from 'fastify';
import {createRemoteJWKSet, errors, type JWTPayload, jwtVerify, type JWTVerifyGetKey} from 'jose';

import type {IdentityProvider} from '../../core/contracts/enums';
import {ApiError} from '../errors';

const CLOCK_TOLERANCE_SEC = 30;

export interface IdentityCredential {
  identityToken: string;
  nonce?: string;
  authorizationCode?: string;
}

export interface VerifiedIdentity {
  subject: string;
  /** An opaque value that is stored encrypted and passed to `revokeGrant` when the account is deleted. */
  grant?: string;
}

export interface IdentityProviderClient {
  /** Rejects with an ApiError when the credential is invalid or the provider is unreachable. */
  verifyCredential(credential: IdentityCredential, log: FastifyBaseLogger): Promise<VerifiedIdentity>;
  revokeGrant?(grant: string): Promise<void>;
}

/** Sign-in with an absent provider is refused. */
export type IdentityProviders = Partial<Record<IdentityProvider, IdentityProviderClient>>;

/** Caches the provider's keys and reloads them for an unknown key ID. An outage is a 503, not an invalid token. */
export function createRemoteKeyResolver(jwksUrl: URL): JWTVerifyGetKey {
  const getRemoteKey = createRemoteJWKSet(jwksUrl);
  return (header, token) =>
    getRemoteKey(header, token).catch(error => {
      if (error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys) throw error;
      throw new ApiError('unavailable', `The identity provider's keys could not be loaded from ${jwksUrl.host}`);
    });
}

/** Checks the RS256 signature, issuer, audience and expiry. */
export async function verifyIdentityToken(
  identityToken: string,
  getKey: JWTVerifyGetKey,
  expectedClaims: {issuer: string | string[]; audience: string | string[]},
): Promise<JWTPayload & {sub: string}> {
  try {
    const {payload} = await jwtVerify(identityToken, getKey, {
      ...expectedClaims,
      algorithms: ['RS256'],
      requiredClaims: ['exp'],
      clockTolerance: CLOCK_TOLERANCE_SEC,
    });
    if (!payload.sub) throw new errors.JWTInvalid('missing required "sub" claim');
    return {...payload, sub: payload.sub};
  } catch (error) {
    throw error instanceof errors.JOSEError ? new ApiError('unauthorized', `identityToken: ${error.message}`) : error;
  }
}

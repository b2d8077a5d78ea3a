import {jwtVerify, SignJWT} from 'jose';

import {ApiError} from '../errors';

const ACCESS_TOKEN_LIFETIME = '15m';

export const createAccessToken = (key: Buffer, accountId: string): Promise<string> =>
  new SignJWT()
    .setProtectedHeader({alg: 'HS256'})
    .setSubject(accountId)
    .setExpirationTime(ACCESS_TOKEN_LIFETIME)
    .sign(key);

/** Returns the account ID. */
export async function verifyAccessToken(key: Buffer, accessToken: string): Promise<string> {
  try {
    const options = {algorithms: ['HS256'], requiredClaims: ['sub', 'exp']};
    return (await jwtVerify<{sub: string}>(accessToken, key, options)).payload.sub;
  } catch {
    throw new ApiError('unauthorized', 'headers.authorization: must be "Bearer" and an unexpired access token');
  }
}

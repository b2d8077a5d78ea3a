import {jwtVerify, SignJWT} from 'jose';

import {ApiError} from '../errors';

const ACCESS_TOKEN_LIFETIME = '15m';

interface AccessClaims {
  accountId: string;
  familyId: string;
}

export const createAccessToken = (key: Buffer, {accountId, familyId}: AccessClaims): Promise<string> =>
  new SignJWT({sid: familyId})
    .setProtectedHeader({alg: 'HS256'})
    .setSubject(accountId)
    .setExpirationTime(ACCESS_TOKEN_LIFETIME)
    .sign(key);

export async function verifyAccessToken(key: Buffer, accessToken: string): Promise<AccessClaims> {
  try {
    const options = {algorithms: ['HS256'], requiredClaims: ['sub', 'sid', 'exp']};
    const {payload} = await jwtVerify<{sub: string; sid: string}>(accessToken, key, options);
    return {accountId: payload.sub, familyId: payload.sid};
  } catch {
    throw new ApiError('unauthorized', 'headers.authorization: must be "Bearer" and an unexpired access token');
  }
}

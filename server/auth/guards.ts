import type {FastifyRequest} from 'fastify';

import {loadMember, type Member} from '../account/queries';
import {ApiError} from '../errors';
import {verifyAccessToken} from './accessTokens';

interface AuthenticatedMember extends Member {
  /** The token family of the request's access token. It may have been revoked since. */
  familyId: string;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set by a guard; null for a guest. */
    member: AuthenticatedMember | null;
  }
}

export function getMember(request: Pick<FastifyRequest, 'member'>): AuthenticatedMember {
  if (!request.member) throw new Error('getMember requires the requireMember or requireModerator guard');
  return request.member;
}

/** Loads the account on every request, so a deletion or a change of role applies at once. */
export async function requireMember(request: FastifyRequest): Promise<void> {
  const {database, config} = request.server.context;
  const accessToken = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
  const {accountId, familyId} = await verifyAccessToken(config.accessTokenKey, accessToken);
  request.member = {...(await loadMember(database, accountId)), familyId};
}

export async function requireModerator(request: FastifyRequest): Promise<void> {
  await requireMember(request);
  if (getMember(request).role !== 'moderator') throw new ApiError('forbidden', 'The moderator role is required');
}

/** An expired token still gets 401, so that the client refreshes it instead of receiving the guest's view. */
export async function allowGuest(request: FastifyRequest): Promise<void> {
  if (request.headers.authorization !== undefined) await requireMember(request);
}

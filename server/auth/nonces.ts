import {sql} from 'kysely';

import {computeSha256, createRandomToken} from '../cryptography';
import type {Database} from '../database/connection';
import {ApiError} from '../errors';

export async function issueNonce(database: Database): Promise<string> {
  const nonce = createRandomToken();
  await database
    .insertInto('auth_nonces')
    .values({nonce_hash: computeSha256(nonce), expires_at: sql`now() + interval '5 minutes'`})
    .execute();
  return nonce;
}

export async function consumeNonce(database: Database, nonce: string): Promise<void> {
  await database
    .deleteFrom('auth_nonces')
    .where('nonce_hash', '=', computeSha256(nonce))
    .where('expires_at', '>', sql<Date>`now()`)
    .returning('nonce_hash')
    .executeTakeFirstOrThrow(() => new ApiError('unauthorized', 'nonce: is unknown, used or expired'));
}

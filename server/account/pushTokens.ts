import {sql} from 'kysely';

import {computeSha256} from '../cryptography';
import type {Database} from '../database/connection';
import {ApiError} from '../errors';
import {runAccountTransaction} from './queries';

const MAX_TOKENS_PER_ACCOUNT = 20;

/** A token identifies a device, so it belongs to the token family that registered it last, and is deleted with it. */
export function savePushToken(database: Database, accountId: string, familyId: string, token: string): Promise<void> {
  const owner = {account_id: accountId, family_id: familyId};
  return runAccountTransaction(database, accountId, async transaction => {
    await transaction
      .selectFrom('token_families')
      .select('id')
      .where('id', '=', familyId)
      .executeTakeFirstOrThrow(() => new ApiError('unauthorized', "The access token's sign-in has been revoked"));
    await transaction
      .insertInto('push_tokens')
      // The hash is the key because a token can exceed the size limit of an index entry.
      .values({token_hash: computeSha256(token), ...owner, token})
      .onConflict(conflict => conflict.column('token_hash').doUpdateSet({...owner, registered_at: sql`now()`}))
      .execute();
    const oldestTokens = transaction
      .selectFrom('push_tokens')
      .select('token_hash')
      .where('account_id', '=', accountId)
      .orderBy('registered_at', 'desc')
      .offset(MAX_TOKENS_PER_ACCOUNT);
    await transaction.deleteFrom('push_tokens').where('token_hash', 'in', oldestTokens).execute();
  });
}

export async function deletePushToken(database: Database, accountId: string, token: string): Promise<void> {
  await database
    .deleteFrom('push_tokens')
    .where('token_hash', '=', computeSha256(token))
    .where('account_id', '=', accountId)
    .execute();
}

export const listPushTokens = (database: Database, accountId: string) =>
  database
    .selectFrom('push_tokens')
    .select(['token', 'registered_at as registeredAt'])
    .where('account_id', '=', accountId)
    .orderBy('registered_at')
    .execute();

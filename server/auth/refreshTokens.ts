import {randomUUID} from 'node:crypto';

import {sql} from 'kysely';

import {computeHmac, computeSha256, createRandomToken} from '../cryptography';
import type {Database} from '../database/connection';
import {ApiError} from '../errors';

interface TokenFamily {
  account_id: string;
  family_id: string;
}

const isUnexpired = sql<boolean>`expires_at > now()`;

/** Also deletes the family's refresh tokens and push tokens. */
const deleteFamily = (transaction: Database, {family_id}: TokenFamily) =>
  transaction.deleteFrom('token_families').where('id', '=', family_id).execute();

async function insertToken(transaction: Database, {account_id, family_id}: TokenFamily, refreshToken: string) {
  const expires_at = sql<Date>`now() + interval '180 days'`;
  await transaction
    .insertInto('token_families')
    .values({id: family_id, account_id, expires_at})
    .onConflict(conflict => conflict.column('id').doUpdateSet({expires_at}))
    .execute();
  await transaction
    .insertInto('refresh_tokens')
    .values({token_hash: computeSha256(refreshToken), account_id, family_id, state: 'current', expires_at})
    .execute();
}

/** Locks the token's account first, which serialises rotation, revocation and account deletion. */
async function lockToken(transaction: Database, refreshToken: string) {
  const tokenQuery = transaction
    .selectFrom('refresh_tokens')
    .where('token_hash', '=', computeSha256(refreshToken))
    .where(isUnexpired);
  const account = await transaction
    .selectFrom('accounts')
    .selectAll()
    .where('id', '=', tokenQuery.select('account_id'))
    .forNoKeyUpdate()
    .executeTakeFirst();
  const token = account && (await tokenQuery.selectAll().executeTakeFirst());
  return token && {...token, account};
}

async function createRejection(database: Database, refreshToken: string): Promise<ApiError> {
  const deletedToken = await database
    .selectFrom('deleted_account_tokens')
    .select('token_hash')
    .where('token_hash', '=', computeSha256(refreshToken))
    .where(isUnexpired)
    .executeTakeFirst();
  return deletedToken
    ? new ApiError('account_deleted', 'The account has been deleted')
    : new ApiError('unauthorized', 'refreshToken: is unknown, revoked or expired');
}

export async function issueRefreshToken(transaction: Database, accountId: string) {
  const refreshToken = createRandomToken();
  const familyId = randomUUID();
  await insertToken(transaction, {account_id: accountId, family_id: familyId}, refreshToken);
  return {refreshToken, familyId};
}

/** The successor is an HMAC of `refreshToken`, so a retry gets the same one although only hashes are stored. */
export async function rotateRefreshToken(database: Database, refreshTokenKey: Buffer, refreshToken: string) {
  const successor = computeHmac(refreshTokenKey, refreshToken).toString('base64url');
  const usedToken = await database.transaction().execute(async transaction => {
    const token = await lockToken(transaction, refreshToken);
    if (token?.state === 'retired') {
      await deleteFamily(transaction, token);
      return undefined;
    }
    if (token?.state === 'current') {
      await transaction
        .updateTable('refresh_tokens')
        .set({state: sql`CASE state WHEN 'current' THEN 'previous' ELSE 'retired' END`})
        .where('family_id', '=', token.family_id)
        .where('state', 'in', ['current', 'previous'])
        .execute();
      await insertToken(transaction, token, successor);
    }
    return token;
  });
  if (!usedToken) throw await createRejection(database, refreshToken);
  return {account: usedToken.account, refreshToken: successor, familyId: usedToken.family_id};
}

/** Idempotent, but rejects a deleted account's token so that the device wipes its scope. */
export async function revokeTokenFamily(database: Database, refreshToken: string): Promise<void> {
  await database.transaction().execute(async transaction => {
    const token = await lockToken(transaction, refreshToken);
    if (token) await deleteFamily(transaction, token);
  });
  const rejection = await createRejection(database, refreshToken);
  if (rejection.code === 'account_deleted') throw rejection;
}

/** Keeps the hashes of the account's live tokens. Expiry is rounded up to a day, which hides the time of last use. */
export async function retainDeletedAccountTokens(transaction: Database, accountId: string): Promise<void> {
  await sql`
    INSERT INTO deleted_account_tokens (token_hash, expires_at)
    SELECT token_hash, date_trunc('day', expires_at) + interval '1 day' FROM refresh_tokens
    WHERE account_id = ${accountId} AND state <> 'retired' AND ${isUnexpired}
  `.execute(transaction);
}

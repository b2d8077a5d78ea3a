import {randomUUID} from 'node:crypto';

import type {Selectable} from 'kysely';

import type {Account} from '../../core/contracts/auth';
import type {IdentityProvider, Role} from '../../core/contracts/enums';
import type {VerifiedIdentity} from '../auth/identity';
import type {ServerConfig} from '../config';
import {computeHmac, computeSha256, wrapSecret} from '../cryptography';
import type {Database} from '../database/connection';
import {ApiError} from '../errors';
import type {AccountTables} from './tables';

export type AccountRow = Selectable<AccountTables['accounts']>;

export interface Member {
  id: string;
  hashedUserId: string;
  role: Role;
  /** The sync revision when the request began. */
  revision: number;
}

const createMissingAccountError = () => new ApiError('unauthorized', "The access token's account does not exist");
const selectAccount = (database: Database, accountId: string) =>
  database.selectFrom('accounts').selectAll().where('id', '=', accountId);

export const formatAccount = (row: AccountRow): Account => ({
  hashedUserId: row.hashed_user_id,
  provider: row.provider,
  role: row.role,
  createdAt: row.created_at.toISOString(),
});

export const loadAccount = (database: Database, accountId: string): Promise<AccountRow> =>
  selectAccount(database, accountId).executeTakeFirstOrThrow(createMissingAccountError);

export async function loadMember(database: Database, accountId: string): Promise<Member> {
  const {id, hashed_user_id, role, revision} = await loadAccount(database, accountId);
  return {id, hashedUserId: hashed_user_id, role, revision};
}

/**
 * Runs `operation` in a transaction that first locks the account's row, which serialises the account's writes with
 * each other and with its deletion. The lock order is account, posts, map cells.
 */
export const runAccountTransaction = <Result>(
  database: Database,
  accountId: string,
  operation: (transaction: Database, account: AccountRow) => Promise<Result>,
): Promise<Result> =>
  database.transaction().execute(async transaction => {
    const lockQuery = selectAccount(transaction, accountId).forNoKeyUpdate();
    return operation(transaction, await lockQuery.executeTakeFirstOrThrow(createMissingAccountError));
  });

/** Creates the account on first sign-in, and locks its row. */
export async function upsertAccount(
  transaction: Database,
  config: ServerConfig,
  provider: IdentityProvider,
  {subject, grant}: VerifiedIdentity,
): Promise<AccountRow> {
  const id = randomUUID();
  const account = await transaction
    .insertInto('accounts')
    .values({
      id,
      hashed_user_id: computeSha256(id).toString('hex'),
      provider,
      identity_hmac: computeHmac(config.identityKey, `${provider}:${subject}`),
    })
    // DO NOTHING would return no row for an existing account.
    .onConflict(conflict => conflict.column('identity_hmac').doUpdateSet({provider}))
    .returningAll()
    .executeTakeFirstOrThrow();
  if (grant) {
    const wrapped_grant = wrapSecret(config.wrappingKey, Buffer.from(grant), account.id);
    await transaction.updateTable('accounts').set({wrapped_grant}).where('id', '=', account.id).execute();
  }
  return account;
}

export async function setAccountRole(database: Database, hashedUserId: string, role: Role): Promise<void> {
  await database
    .updateTable('accounts')
    .set({role})
    .where('hashed_user_id', '=', hashedUserId)
    .returning('id')
    .executeTakeFirstOrThrow(() => new Error(`No account has the hashedUserId ${hashedUserId}`));
}

export async function listModeratorHashes(database: Database): Promise<string[]> {
  const rows = await database
    .selectFrom('accounts')
    .select('hashed_user_id')
    .where('role', '=', 'moderator')
    .orderBy('created_at')
    .execute();
  return rows.map(row => row.hashed_user_id);
}

import type {InferResult} from 'kysely';

import type {BlockedAuthor} from '../../core/contracts/community';
import type {Member} from '../account/queries';
import type {Database} from '../database/connection';
import {ApiError} from '../errors';
import {selectAccountHash} from './access';
import {applyKeyset, createKeysetPage} from './keyset';

export const selectBlocks = (database: Database, blockerId: string) =>
  database
    .selectFrom('author_blocks')
    .select(['id', 'created_at', selectAccountHash('author_blocks.author_id').as('author_hash')])
    .where('blocker_id', '=', blockerId);

export const convertBlockRow = (row: InferResult<ReturnType<typeof selectBlocks>>[number]): BlockedAuthor => ({
  authorHash: row.author_hash,
  createdAt: row.created_at.toISOString(),
});

const selectAuthorId = (database: Database, authorHash: string) =>
  database.selectFrom('accounts').select('id').where('hashed_user_id', '=', authorHash);

export async function listBlocks(database: Database, member: Member, cursor?: string) {
  return createKeysetPage(
    await applyKeyset(selectBlocks(database, member.id), 'desc', cursor).execute(),
    convertBlockRow,
  );
}

export async function blockAuthor(transaction: Database, member: Member, authorHash: string): Promise<void> {
  if (authorHash === member.hashedUserId)
    throw new ApiError('invalid_input', "authorHash: must not be the caller's own");
  // The lock makes a concurrent deletion of the author a 404 instead of a foreign key violation.
  const author = await selectAuthorId(transaction, authorHash)
    .forKeyShare()
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `Author ${authorHash} was not found`));
  await transaction
    .insertInto('author_blocks')
    .values({blocker_id: member.id, author_id: author.id})
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function unblockAuthor(transaction: Database, member: Member, authorHash: string): Promise<void> {
  await transaction
    .deleteFrom('author_blocks')
    .where('blocker_id', '=', member.id)
    .where('author_id', '=', selectAuthorId(transaction, authorHash))
    .execute();
}

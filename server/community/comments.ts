import type {InferResult} from 'kysely';

import type {CommentInput, PostComment} from '../../core/contracts/community';
import type {Member} from '../account/queries';
import type {Database} from '../database/connection';
import {ApiError} from '../errors';
import {
  createCommentNotFoundError,
  isListed,
  isReadable,
  lockReadablePost,
  selectAccountHash,
  selectIsReported,
  selectPostForUpdate,
  type Viewer,
} from './access';
import {applyKeyset, createKeysetPage} from './keyset';
import {reserveContentId} from './ledger';
import {getPost} from './posts';

export const selectComments = (database: Database, viewerId: string | null) =>
  database
    .selectFrom('comments')
    .select(['id', 'post_id', 'body', 'hidden_at', 'created_at'])
    .select([
      selectAccountHash('comments.author_id').as('author_hash'),
      selectIsReported('comments', viewerId).as('is_reported'),
    ]);

export const convertCommentRow = (row: InferResult<ReturnType<typeof selectComments>>[number]): PostComment => ({
  id: row.id,
  postId: row.post_id,
  authorHash: row.author_hash,
  body: row.body,
  status: row.hidden_at ? 'hidden' : 'visible',
  createdAt: row.created_at.toISOString(),
  isReported: row.is_reported,
});

export async function listComments(database: Database, viewer: Viewer, postId: string, cursor?: string) {
  await getPost(database, viewer, postId);
  const comments = selectComments(database, viewer?.id ?? null)
    .where('post_id', '=', postId)
    .where(isListed('comments', viewer));
  return createKeysetPage(await applyKeyset(comments, 'asc', cursor).execute(), convertCommentRow);
}

export async function adjustCommentCount(transaction: Database, postId: string, delta: 1 | -1): Promise<void> {
  await transaction
    .updateTable('posts')
    .set(expression => ({comment_count: expression('comment_count', '+', delta)}))
    .where('id', '=', postId)
    .execute();
}

export async function createComment(
  transaction: Database,
  member: Member,
  input: CommentInput,
  idempotencyKey?: string,
) {
  await lockReadablePost(transaction, member, input.postId);
  const {id, isRepeated} = await reserveContentId(transaction, member.id, 'comment', idempotencyKey);
  if (!isRepeated) {
    await transaction
      .insertInto('comments')
      .values({id, post_id: input.postId, author_id: member.id, body: input.body})
      .execute();
    await adjustCommentCount(transaction, input.postId, 1);
  }
  const row = await selectComments(transaction, member.id)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => createCommentNotFoundError(id));
  return convertCommentRow(row);
}

/** A member may delete their comment even while its post is hidden from them. */
export async function deleteComment(transaction: Database, member: Member, commentId: string): Promise<void> {
  const createNotFoundError = () => createCommentNotFoundError(commentId);
  const comment = await transaction
    .selectFrom('comments')
    .innerJoin('posts', 'posts.id', 'comments.post_id')
    .select(['post_id', 'comments.author_id'])
    .where('comments.id', '=', commentId)
    .where(isReadable('comments', member))
    .where(expression => expression('comments.author_id', '=', member.id).or(isReadable('posts', member)))
    .executeTakeFirstOrThrow(createNotFoundError);
  if (comment.author_id !== member.id)
    throw new ApiError('forbidden', `Comment ${commentId} belongs to another member`);

  await selectPostForUpdate(transaction, comment.post_id).execute();
  const {hidden_at: hiddenAt} = await transaction
    .deleteFrom('comments')
    .where('id', '=', commentId)
    .returning('hidden_at')
    .executeTakeFirstOrThrow(createNotFoundError);
  if (!hiddenAt) await adjustCommentCount(transaction, comment.post_id, -1);
}

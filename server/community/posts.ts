import {sql, type InferResult} from 'kysely';

import {REACTION_TYPES, type Post, type PostInput, type ReactionType} from '../../core/contracts/community';
import type {Member} from '../account/queries';
import type {Database} from '../database/connection';
import {ApiError} from '../errors';
import {
  createPostNotFoundError,
  isReadable,
  lockReadablePost,
  selectAccountHash,
  selectIsReported,
  type Viewer,
} from './access';
import {reserveContentId} from './ledger';
import {buildSearchVector} from './search';

export const selectPosts = (database: Database, viewerId: string | null) =>
  database
    .selectFrom('posts')
    .select(['id', 'category', 'title', 'body', 'hidden_at', 'created_at', 'edited_at'])
    .select(['like_count', 'empathise_count', 'helpful_count', 'comment_count'])
    .select([
      selectAccountHash('posts.author_id').as('author_hash'),
      selectIsReported('posts', viewerId).as('is_reported'),
      sql<ReactionType[]>`array(
        select type from reactions where post_id = posts.id and author_id = ${viewerId}
      )`.as('own_reactions'),
    ]);

export const convertPostRow = (row: InferResult<ReturnType<typeof selectPosts>>[number]): Post => ({
  id: row.id,
  authorHash: row.author_hash,
  category: row.category,
  title: row.title,
  body: row.body,
  status: row.hidden_at ? 'hidden' : 'visible',
  reactionCounts: {like: row.like_count, empathise: row.empathise_count, helpful: row.helpful_count},
  commentCount: row.comment_count,
  createdAt: row.created_at.toISOString(),
  editedAt: row.edited_at?.toISOString() ?? null,
  ownReactions: REACTION_TYPES.filter(type => row.own_reactions.includes(type)),
  isReported: row.is_reported,
});

export async function getPost(database: Database, viewer: Viewer, postId: string): Promise<Post> {
  const row = await selectPosts(database, viewer?.id ?? null)
    .where('id', '=', postId)
    .where(isReadable('posts', viewer))
    .executeTakeFirstOrThrow(() => createPostNotFoundError(postId));
  return convertPostRow(row);
}

export async function createPost(transaction: Database, member: Member, input: PostInput, idempotencyKey?: string) {
  const {id, isRepeated} = await reserveContentId(transaction, member.id, 'post', idempotencyKey);
  if (!isRepeated) {
    await transaction
      .insertInto('posts')
      .values({...input, id, author_id: member.id, search_vector: buildSearchVector(input.title, input.body)})
      .execute();
  }
  return getPost(transaction, member, id);
}

async function lockOwnPost(transaction: Database, member: Member, postId: string) {
  const post = await lockReadablePost(transaction, member, postId);
  if (post.author_id !== member.id) throw new ApiError('forbidden', `Post ${postId} belongs to another member`);
}

export async function updatePost(transaction: Database, member: Member, postId: string, changes: Partial<PostInput>) {
  await lockOwnPost(transaction, member, postId);
  const post = await getPost(transaction, member, postId);
  const {category = post.category, title = post.title, body = post.body} = changes;
  if (category === post.category && title === post.title && body === post.body) return post;
  await transaction
    .updateTable('posts')
    .set({category, title, body, search_vector: buildSearchVector(title, body), edited_at: sql`clock_timestamp()`})
    .where('id', '=', postId)
    .execute();
  return getPost(transaction, member, postId);
}

export async function deletePost(transaction: Database, member: Member, postId: string): Promise<void> {
  await lockOwnPost(transaction, member, postId);
  await transaction.deleteFrom('posts').where('id', '=', postId).execute();
}

import {sql} from 'kysely';

import type {Member} from '../account/queries';
import type {Database} from '../database/connection';
import {ApiError} from '../errors';

/** Null for a guest. */
export type Viewer = Member | null;

type ContentTable = 'posts' | 'comments';

export const createPostNotFoundError = (postId: string) => new ApiError('not_found', `Post ${postId} was not found`);

export const createCommentNotFoundError = (commentId: string) =>
  new ApiError('not_found', `Comment ${commentId} was not found`);

export const selectAccountHash = (accountIdColumn: string) =>
  sql<string>`(select hashed_user_id from accounts where accounts.id = ${sql.ref(accountIdColumn)})`;

export const selectIsReported = (table: ContentTable, viewerId: string | null) =>
  sql<boolean>`coalesce((
    select true from content_reports where target_id = ${sql.table(table)}.id and reporter_id = ${viewerId}
  ), false)`;

const isVisibleOrOwn = (table: ContentTable, viewer: Viewer) =>
  sql<boolean>`(${sql.table(table)}.hidden_at is null or ${sql.table(table)}.author_id = ${viewer?.id ?? null})`;

/** Hidden content is readable by its author and by moderators. */
export const isReadable = (table: ContentTable, viewer: Viewer) =>
  viewer?.role === 'moderator' ? sql<boolean>`true` : isVisibleOrOwn(table, viewer);

/** Lists omit blocked authors and, for moderators too, other authors' hidden content. */
export const isListed = (table: ContentTable, viewer: Viewer) =>
  sql<boolean>`${isVisibleOrOwn(table, viewer)} and ${sql.table(table)}.author_id not in (
    select author_id from author_blocks where blocker_id = ${viewer?.id ?? null}
  )`;

/** The post's row lock serialises every change to it and to its comments, reactions and reports. */
export const selectPostForUpdate = (transaction: Database, postId: string) =>
  transaction.selectFrom('posts').select('author_id').where('id', '=', postId).forNoKeyUpdate();

export const lockReadablePost = (transaction: Database, member: Member, postId: string) =>
  selectPostForUpdate(transaction, postId)
    .where(isReadable('posts', member))
    .executeTakeFirstOrThrow(() => createPostNotFoundError(postId));

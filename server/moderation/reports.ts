import type {InferResult} from 'kysely';

import {AUTO_HIDE_REPORT_COUNT, type ContentReport, type ContentReportInput} from '../../core/contracts/community';
import type {Member} from '../account/queries';
import {createCommentNotFoundError, isReadable, lockReadablePost, selectAccountHash} from '../community/access';
import type {Database} from '../database/connection';
import {ApiError} from '../errors';
import {updateVisibility} from './targets';

export const selectReports = (database: Database) =>
  database
    .selectFrom('content_reports')
    .select(['id', 'post_id', 'comment_id', 'target_id', 'reason', 'text', 'state', 'created_at'])
    .select(selectAccountHash('content_reports.reporter_id').as('reporter_hash'));

export const convertReportRow = (row: InferResult<ReturnType<typeof selectReports>>[number]): ContentReport => ({
  id: row.id,
  postId: row.post_id,
  commentId: row.comment_id,
  reporterHash: row.reporter_hash,
  reason: row.reason,
  text: row.text,
  state: row.state,
  createdAt: row.created_at.toISOString(),
});

export async function createReport(
  transaction: Database,
  member: Member,
  input: ContentReportInput,
): Promise<ContentReport> {
  const {postId, commentId, reason, text} = input;
  const targetId = commentId ?? postId;
  // Without the lock, simultaneous reports each count fewer than the threshold.
  const post = await lockReadablePost(transaction, member, postId);
  const target = commentId
    ? await transaction
        .selectFrom('comments')
        .select('author_id')
        .where('id', '=', commentId)
        .where('post_id', '=', postId)
        .where(isReadable('comments', member))
        .executeTakeFirstOrThrow(() => createCommentNotFoundError(commentId))
    : post;
  if (target.author_id === member.id) throw new ApiError('forbidden', 'A member cannot report their own content');

  const {id} = await transaction
    .insertInto('content_reports')
    .values({post_id: postId, comment_id: commentId, reporter_id: member.id, reason, text: text || null})
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError('duplicate_report', `The member has already reported ${targetId}`));
  const openReports = await selectReports(transaction)
    .where('target_id', '=', targetId)
    .where('state', '=', 'open')
    .execute();
  if (openReports.length >= AUTO_HIDE_REPORT_COUNT)
    await updateVisibility(transaction, {id: targetId, postId}, 'autoHide');
  const [report] = openReports.filter(row => row.id === id);
  return convertReportRow(report);
}

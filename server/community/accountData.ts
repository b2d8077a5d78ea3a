import {sql} from 'kysely';

import type {Database} from '../database/connection';
import {convertReportRow, selectReports} from '../moderation/reports';
import {updateVisibility} from '../moderation/targets';
import {convertBlockRow, selectBlocks} from './blocks';
import {convertCommentRow, selectComments} from './comments';
import {convertPostRow, selectPosts} from './posts';

/** Takes the locks in sorted order, so that two accounts that refer to each other can be deleted concurrently. */
async function lockAffectedRows(transaction: Database, accountId: string) {
  await sql`
    select from posts where id in (
      select id from posts where author_id = ${accountId}
      union select post_id from comments where author_id = ${accountId}
      union select post_id from reactions where author_id = ${accountId}
      union select post_id from content_reports where reporter_id = ${accountId}
    ) order by id for no key update
  `.execute(transaction);
  await sql`
    select from author_blocks where blocker_id = ${accountId} or author_id = ${accountId} order by id for update
  `.execute(transaction);
}

async function subtractFromCounters(transaction: Database, accountId: string) {
  await sql`
    update posts set
      like_count = posts.like_count - removed.like_count,
      empathise_count = posts.empathise_count - removed.empathise_count,
      helpful_count = posts.helpful_count - removed.helpful_count,
      comment_count = posts.comment_count - removed.comment_count
    from (
      select post_id,
        count(*) filter (where type = 'like') as like_count,
        count(*) filter (where type = 'empathise') as empathise_count,
        count(*) filter (where type = 'helpful') as helpful_count,
        count(*) filter (where type = 'comment') as comment_count
      from (
        select post_id, type from reactions where author_id = ${accountId}
        union all
        select post_id, 'comment' from comments where author_id = ${accountId} and hidden_at is null
      ) as contributions
      group by post_id
    ) as removed
    where posts.id = removed.post_id
  `.execute(transaction);
}

/** A target that loses its last open report leaves the queue, so no moderator would ever lift its auto-hide. */
async function liftUnreportedAutoHides(transaction: Database, accountId: string) {
  const {rows: targets} = await sql<{target_id: string; post_id: string}>`
    select target_id, post_id from content_reports as report
    where reporter_id = ${accountId} and state = 'open' and not exists (
      select from content_reports where target_id = report.target_id and state = 'open' and id <> report.id
    )
  `.execute(transaction);
  for (const target of targets)
    await updateVisibility(transaction, {id: target.target_id, postId: target.post_id}, 'dismiss');
}

/** Corrects other members' posts. The account's own rows are removed by their cascading foreign keys. */
export async function deleteCommunityData(transaction: Database, accountId: string): Promise<void> {
  await lockAffectedRows(transaction, accountId);
  await liftUnreportedAutoHides(transaction, accountId);
  await subtractFromCounters(transaction, accountId);
}

export async function exportCommunityData(transaction: Database, accountId: string) {
  const posts = selectPosts(transaction, accountId).where('author_id', '=', accountId);
  const comments = selectComments(transaction, accountId).where('author_id', '=', accountId);
  const reactions = transaction.selectFrom('reactions').where('author_id', '=', accountId);
  const reports = selectReports(transaction).where('reporter_id', '=', accountId);
  return {
    posts: (await posts.orderBy('created_at').execute()).map(convertPostRow),
    comments: (await comments.orderBy('created_at').execute()).map(convertCommentRow),
    reactions: await reactions.select(['post_id as postId', 'type']).execute(),
    contentReports: (await reports.orderBy('created_at').execute()).map(convertReportRow),
    blockedAuthors: (await selectBlocks(transaction, accountId).orderBy('created_at').execute()).map(convertBlockRow),
  };
}

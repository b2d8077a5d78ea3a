import {sql} from 'kysely';

import type {ContentReport, ModerationItem, ModerationList} from '../../core/contracts/community';
import type {Page} from '../../core/contracts/paging';
import type {Member} from '../account/queries';
import {convertCommentRow, selectComments} from '../community/comments';
import {applyKeyset, createKeysetPage} from '../community/keyset';
import {convertPostRow, selectPosts} from '../community/posts';
import type {Database} from '../database/connection';
import {convertReportRow, selectReports} from './reports';

interface TargetRow {
  id: string;
  created_at: Date;
  post_id: string;
  target_id: string;
}

const LISTS = {
  // Each target's first open report, so that the longest-waiting target comes first.
  queue: {
    direction: 'asc',
    reportStates: ['open'],
    targets: sql<TargetRow>`(
      select id, created_at, post_id, target_id from content_reports as report
      where state = 'open' and not exists (
        select from content_reports
        where target_id = report.target_id and state = 'open' and (created_at, id) < (report.created_at, report.id)
      )
    )`,
  },
  hidden: {
    direction: 'desc',
    reportStates: ['open', 'actioned'],
    targets: sql<TargetRow>`(
      select id, hidden_at as created_at, id as post_id, id as target_id from posts
      union all
      select id, hidden_at, post_id, id from comments
    )`,
  },
} as const satisfies Record<
  ModerationList,
  {direction: string; reportStates: ContentReport['state'][]; targets: unknown}
>;

export async function listModerationItems(
  database: Database,
  moderator: Member,
  list: ModerationList,
  cursor?: string,
): Promise<Page<ModerationItem>> {
  const {direction, reportStates, targets} = LISTS[list];
  const targetQuery = database.selectFrom(targets.as('targets')).selectAll().where('created_at', 'is not', null);
  const page = createKeysetPage(await applyKeyset(targetQuery, direction, cursor).execute(), row => row);
  if (page.items.length === 0) return {items: [], nextCursor: null};

  const postIds = page.items.map(row => row.post_id);
  const targetIds = page.items.map(row => row.target_id);
  const [posts, comments, reports] = await Promise.all([
    selectPosts(database, moderator.id).where('id', 'in', postIds).execute(),
    selectComments(database, moderator.id).where('id', 'in', targetIds).execute(),
    selectReports(database)
      .where('target_id', 'in', targetIds)
      .where('state', 'in', reportStates)
      .orderBy('created_at')
      .execute(),
  ]);
  const items = page.items.flatMap(({post_id: postId, target_id: targetId}) => {
    const post = posts.find(row => row.id === postId);
    const comment = comments.find(row => row.id === targetId);
    // The target may have been deleted since the first query.
    if (!post || (targetId !== postId && !comment)) return [];
    return {
      post: convertPostRow(post),
      comment: comment && convertCommentRow(comment),
      reports: reports.filter(row => row.target_id === targetId).map(convertReportRow),
    };
  });
  return {items, nextCursor: page.nextCursor};
}

import {sql} from 'kysely';

import type {ModerationAction} from '../../core/contracts/community';
import {selectPostForUpdate} from '../community/access';
import {adjustCommentCount} from '../community/comments';
import type {Database} from '../database/connection';
import {ApiError} from '../errors';

/** A post, or one of its comments when `id` differs from `postId`. */
interface Target {
  id: string;
  postId: string;
}

type Visibility = 'visible' | 'auto_hidden' | 'hidden';

const NEXT_VISIBILITY: Record<ModerationAction | 'autoHide', Partial<Record<Visibility, Visibility>>> = {
  autoHide: {visible: 'auto_hidden'},
  hide: {visible: 'hidden', auto_hidden: 'hidden'},
  restore: {auto_hidden: 'visible', hidden: 'visible'},
  dismiss: {auto_hidden: 'visible'},
};

/** The caller holds the post's row lock. */
export async function updateVisibility(
  transaction: Database,
  target: Target,
  transition: keyof typeof NEXT_VISIBILITY,
) {
  const table = target.id === target.postId ? 'posts' : 'comments';
  const row = await transaction
    .selectFrom(table)
    .select(['hidden_at', 'is_auto_hidden'])
    .where('id', '=', target.id)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `Post or comment ${target.id} was not found`));
  const wasHidden = row.hidden_at !== null;
  const visibility = NEXT_VISIBILITY[transition][row.is_auto_hidden ? 'auto_hidden' : wasHidden ? 'hidden' : 'visible'];
  if (!visibility) return;

  const isHidden = visibility !== 'visible';
  await transaction
    .updateTable(table)
    .set({hidden_at: isHidden ? sql<Date>`clock_timestamp()` : null, is_auto_hidden: visibility === 'auto_hidden'})
    .where('id', '=', target.id)
    .execute();
  if (table === 'comments' && isHidden !== wasHidden)
    await adjustCommentCount(transaction, target.postId, isHidden ? -1 : 1);
}

export async function moderateTarget(transaction: Database, targetId: string, action: ModerationAction): Promise<void> {
  const comment = await transaction
    .selectFrom('comments')
    .select('post_id')
    .where('id', '=', targetId)
    .executeTakeFirst();
  const postId = comment?.post_id ?? targetId;
  await selectPostForUpdate(transaction, postId).execute();
  await updateVisibility(transaction, {id: targetId, postId}, action);
  await transaction
    .updateTable('content_reports')
    .set({state: action === 'hide' ? 'actioned' : 'dismissed'})
    .where('target_id', '=', targetId)
    .where('state', '=', 'open')
    .execute();
}

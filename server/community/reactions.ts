import type {Post, Reaction} from '../../core/contracts/community';
import type {Member} from '../account/queries';
import type {Database} from '../database/connection';
import {lockReadablePost} from './access';
import {getPost} from './posts';

/** Idempotent. Returns the post with its new counts. */
export async function setReaction(
  transaction: Database,
  member: Member,
  {postId, type}: Reaction,
  isActive: boolean,
): Promise<Post> {
  await lockReadablePost(transaction, member, postId);
  const row = {post_id: postId, author_id: member.id, type};
  const change = isActive
    ? transaction
        .insertInto('reactions')
        .values(row)
        .onConflict(conflict => conflict.doNothing())
        .returning('type')
    : transaction
        .deleteFrom('reactions')
        .where(expression => expression.and(row))
        .returning('type');
  if (await change.executeTakeFirst()) {
    const column = `${type}_count` as const;
    await transaction
      .updateTable('posts')
      .set(column, expression => expression(column, '+', isActive ? 1 : -1))
      .where('id', '=', postId)
      .execute();
  }
  return getPost(transaction, member, postId);
}

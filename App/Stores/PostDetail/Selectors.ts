import {createSelector} from '@reduxjs/toolkit';

import type {RootState} from '..';
import type {Post} from '../../../core/contracts/community';
import type {ReactionChange} from './InitialState';

export const selectOpenPostId = (state: RootState) => state.postDetail.postId;
export const selectIsPostMissing = (state: RootState) => state.postDetail.isMissing;
export const selectComments = (state: RootState) => state.postDetail.comments;
export const selectSentCommentId = (state: RootState) => state.postDetail.sentCommentId;
export const selectPendingReactions = (state: RootState) => state.postDetail.pendingReactions;
export const selectContentDialog = (state: RootState) => state.postDetail.dialog;

function applyReaction(post: Post, {postId, type, isActive}: ReactionChange): Post {
  if (postId !== post.id || post.ownReactions.includes(type) === isActive) return post;
  return {
    ...post,
    ownReactions: isActive ? [...post.ownReactions, type] : post.ownReactions.filter(ownType => ownType !== type),
    reactionCounts: {...post.reactionCounts, [type]: post.reactionCounts[type] + (isActive ? 1 : -1)},
  };
}

/** Includes pending reactions, so a refused one rolls back by leaving the queue. */
export const selectOpenPost = createSelector(
  [(state: RootState) => state.postDetail.post, selectPendingReactions],
  (post, pendingReactions) => post && pendingReactions.reduce(applyReaction, post),
);

import {createReducer} from '@reduxjs/toolkit';

import {applyPageEvent} from '../../Models/PagedList';
import {setAccountScope} from '../Runtime/Actions';
import {
  addComment,
  applyCommentEvent,
  closeContentDialog,
  confirmContentDialog,
  dequeueReaction,
  enqueueReaction,
  markAsReported,
  openContentDialog,
  openPost,
  receivePost,
  removeAuthor,
  removeComment,
  removePost,
  setContentDialogError,
} from './Actions';
import {initialPostDetailState} from './InitialState';

export const postDetailReducer = createReducer(initialPostDetailState, builder =>
  builder
    .addCase(openPost, (state, {payload: postId}) =>
      state.postId === postId && !state.isMissing
        ? {...state, sentCommentId: null}
        : {...initialPostDetailState, postId, pendingReactions: state.pendingReactions},
    )
    // A public post stays on screen through a sign-in, without the previous viewer's fields.
    .addCase(setAccountScope, ({postId, post}) => ({
      ...initialPostDetailState,
      postId,
      post: post?.status === 'visible' ? {...post, ownReactions: [], isReported: false} : null,
    }))
    .addCase(receivePost, (state, {payload: post}) =>
      post.id === state.postId ? {...state, post, isMissing: false} : state,
    )
    .addCase(removePost, (state, {payload: postId}) =>
      postId === state.postId ? {...state, post: null, isMissing: true} : state,
    )
    .addCase(applyCommentEvent, (state, {payload}) => {
      const comments = applyPageEvent(state.comments, payload, comment => comment.id);
      // A comment sent before the last page has loaded belongs after that page.
      if (payload.phase === 'loaded')
        comments.items.sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
      state.comments = comments;
    })
    .addCase(addComment, (state, {payload: comment}) => {
      if (comment.postId !== state.postId) return;
      const {items, nextCursor} = state.comments;
      if (!items.some(({id}) => id === comment.id)) items.push(comment);
      if (!nextCursor) state.sentCommentId = comment.id;
    })
    .addCase(removeComment, ({comments}, {payload: commentId}) => {
      comments.items = comments.items.filter(comment => comment.id !== commentId);
    })
    .addCase(removeAuthor, ({comments}, {payload: authorHash}) => {
      comments.items = comments.items.filter(comment => comment.authorHash !== authorHash);
    })
    .addCase(markAsReported, ({post, comments}, {payload: targetId}) => {
      const target = [post, ...comments.items].find(content => content?.id === targetId);
      if (target) target.isReported = true;
    })
    .addCase(enqueueReaction, (state, {payload}) => {
      state.pendingReactions.push(payload);
    })
    .addCase(dequeueReaction, (state, {payload: changeId}) => {
      state.pendingReactions = state.pendingReactions.filter(change => change.id !== changeId);
    })
    .addCase(openContentDialog, (state, {payload}) => {
      state.dialog = {...payload, isBusy: false, errorMessage: null};
    })
    .addCase(confirmContentDialog, state => {
      state.dialog &&= {...state.dialog, isBusy: true, errorMessage: null};
    })
    .addCase(setContentDialogError, (state, {payload}) => {
      state.dialog &&= {...state.dialog, isBusy: false, errorMessage: payload};
    })
    .addCase(closeContentDialog, state => {
      state.dialog = null;
    }),
);

import {createAction, nanoid} from '@reduxjs/toolkit';

import type {ContentReportInput, Post, PostComment} from '../../../core/contracts/community';
import type {PageEvent, PageLoadMode} from '../../Models/PagedList';
import type {ContentDialog, ReactionChange} from './InitialState';

export const openPost = createAction<string>('postDetail/openPost');
/** Every mode but `next` also reloads the post. */
export const requestCommentPage = createAction<PageLoadMode>('postDetail/requestCommentPage');
export const applyCommentEvent = createAction<PageEvent<PostComment>>('postDetail/applyCommentEvent');
export const addComment = createAction<PostComment>('postDetail/addComment');
export const removeComment = createAction<string>('postDetail/removeComment');
export const markAsReported = createAction<string>('postDetail/markAsReported');

// The feed applies these three as well.
export const receivePost = createAction<Post>('postDetail/receivePost');
export const removePost = createAction<string>('postDetail/removePost');
export const removeAuthor = createAction<string>('postDetail/removeAuthor');

export const requestReaction = createAction<ReactionChange>('postDetail/requestReaction');
export const enqueueReaction = createAction('postDetail/enqueueReaction', (change: ReactionChange) => ({
  payload: {...change, id: nanoid()},
}));
export const dequeueReaction = createAction<string>('postDetail/dequeueReaction');

export const requestContentDialog = createAction<ContentDialog>('postDetail/requestContentDialog');
export const openContentDialog = createAction<ContentDialog>('postDetail/openContentDialog');
export const confirmContentDialog = createAction<Pick<ContentReportInput, 'reason' | 'text'> | undefined>(
  'postDetail/confirmContentDialog',
);
export const setContentDialogError = createAction<string>('postDetail/setContentDialogError');
export const closeContentDialog = createAction('postDetail/closeContentDialog');

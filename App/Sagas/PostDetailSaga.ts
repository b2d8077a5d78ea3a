import type {Action} from '@reduxjs/toolkit';
import {all, call, put, race, select, take, takeEvery, takeLatest, takeLeading} from 'typed-redux-saga';

import {getBackendErrorMessage} from '../Helpers/BackendErrorMessage';
import {hasErrorKind} from '../Services/Backend/BackendError';
import {createReaction, deleteReaction, fetchComments, fetchPost} from '../Services/Backend/CommunityApi';
import {selectFeedPosts} from '../Stores/Feed/Selectors';
import {
  applyCommentEvent,
  dequeueReaction,
  enqueueReaction,
  openPost,
  receivePost,
  removePost,
  requestCommentPage,
  requestReaction,
} from '../Stores/PostDetail/Actions';
import {selectComments, selectOpenPost, selectOpenPostId, selectPendingReactions} from '../Stores/PostDetail/Selectors';
import {showToast} from '../Stores/Runtime/Actions';
import {getActiveBackend, requireSignIn} from './BackendAccess';
import {loadPage} from './PageLoading';

/** Updates or removes the post wherever it is shown. Returns the error if the server gave no answer about it. */
export function* reloadPost(postId: string) {
  const backend = yield* getActiveBackend();
  try {
    // The response to a write that finishes meanwhile is newer than this one.
    const {post} = yield* race({
      post: call(fetchPost, backend, postId),
      newerPost: take((action: Action) => receivePost.match(action) && action.payload.id === postId),
    });
    if (post) yield* put(receivePost(post));
  } catch (error) {
    if (hasErrorKind(error, 'not_found', 'invalid')) yield* put(removePost(postId));
    else if (!hasErrorKind(error, 'cancelled')) return error;
  }
}

function* loadOpenPost(action: Action) {
  const postId = yield* select(selectOpenPostId);
  if (postId === null) return;
  const listedPost = (yield* select(selectFeedPosts)).items.find(post => post.id === postId);
  if (listedPost && !(yield* select(selectOpenPost))) yield* put(receivePost(listedPost));

  const mode = requestCommentPage.match(action) ? action.payload : 'first';
  const loadComments = () =>
    loadPage(mode, {
      selectList: selectComments,
      fetchPage: (backend, cursor) => fetchComments(backend, postId, cursor),
      createEventAction: applyCommentEvent,
    });
  if (mode === 'next') return yield* loadComments();
  const {postError} = yield* all({postError: call(reloadPost, postId), comments: call(loadComments)});
  if (postError) yield* put(applyCommentEvent({mode, phase: 'failed', message: getBackendErrorMessage(postError)}));
}

function* acceptReaction({payload: change}: ReturnType<typeof requestReaction>) {
  if (yield* call(requireSignIn)) yield* put(enqueueReaction(change));
}

/** One request at a time, so that rapid taps reach the server in order. */
function* sendPendingReactions() {
  for (;;) {
    const [change] = yield* select(selectPendingReactions);
    if (!change) return;
    const {id, postId, type, isActive} = change;
    const backend = yield* getActiveBackend();
    try {
      yield* put(receivePost(yield* call(isActive ? createReaction : deleteReaction, backend, {postId, type})));
    } catch (error) {
      if (hasErrorKind(error, 'not_found')) yield* put(removePost(postId));
      else yield* put(showToast({severity: 'error', message: getBackendErrorMessage(error)}));
    }
    yield* put(dequeueReaction(id));
  }
}

export function* watchPostDetailRequests() {
  yield* takeLatest([openPost, requestCommentPage], loadOpenPost);
  yield* takeEvery(requestReaction, acceptReaction);
  yield* takeLeading(enqueueReaction, sendPendingReactions);
}

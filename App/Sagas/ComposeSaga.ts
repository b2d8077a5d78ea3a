import {call, put, select, takeEvery, takeLeading} from 'typed-redux-saga';

import {formatRetryDelay, getBackendErrorMessage} from '../Helpers/BackendErrorMessage';
import {i18n} from '../Localization';
import {DAILY_WRITE_LIMITS, type ContentKind} from '../../core/contracts/community';
import {buildCommentBody, buildPostInput, getCommentDraftKey, getPostDraftKey} from '../Models/Draft';
import type {ScopedBackend} from '../Services/Backend/BackendClient';
import {BackendError} from '../Services/Backend/BackendError';
import {createComment, createPost, updatePost} from '../Services/Backend/CommunityApi';
import {
  discardDraft,
  requestCompose,
  setSendStatus,
  submitCommentDraft,
  submitPostDraft,
} from '../Stores/Drafts/Actions';
import {selectDraft, selectSendStatus} from '../Stores/Drafts/Selectors';
import {setFeedFilter} from '../Stores/Feed/Actions';
import {EMPTY_FEED_FILTER} from '../Stores/Feed/InitialState';
import {addComment, receivePost} from '../Stores/PostDetail/Actions';
import {selectComments} from '../Stores/PostDetail/Selectors';
import {showToast} from '../Stores/Runtime/Actions';
import {getActiveBackend, requireSignIn} from './BackendAccess';
import {getVisibleDraftKey} from './DraftStorageSaga';
import {reloadPost} from './PostDetailSaga';
import {getDependencies} from './SagaContext';

function getSendErrorMessage(error: unknown, kind: ContentKind): string {
  return error instanceof BackendError && error.kind === 'rate_limited' && error.retryAt
    ? i18n.t(`compose.dailyLimit.${kind}`, {limit: DAILY_WRITE_LIMITS[kind], delay: formatRetryDelay(error.retryAt)})
    : getBackendErrorMessage(error);
}

/** Returns the server's result. The draft is discarded only then; otherwise it is kept, with the cause. */
function* sendDraft<Result>(
  kind: ContentKind,
  draftKey: string,
  sendRequest: (backend: ScopedBackend) => Promise<Result>,
) {
  if (!(yield* call(requireSignIn)) || (yield* select(selectSendStatus, draftKey)).isSending) return null;
  yield* put(setSendStatus({draftKey, isSending: true, errorMessage: null}));
  try {
    const result = yield* call(sendRequest, yield* getActiveBackend());
    yield* put(discardDraft(draftKey));
    return result;
  } catch (error) {
    yield* put(setSendStatus({draftKey, isSending: false, errorMessage: getSendErrorMessage(error, kind)}));
    return null;
  }
}

function* sendPost({payload: postId}: ReturnType<typeof submitPostDraft>) {
  const {navigation} = yield* getDependencies();
  const draftKey = getPostDraftKey(postId);
  const draft = yield* select(selectDraft, draftKey);
  const input = draft && buildPostInput(draft);
  if (!input) return;
  const post = yield* sendDraft('post', draftKey, backend =>
    postId ? updatePost(backend, postId, input) : createPost(backend, input, draft.idempotencyKey),
  );
  if (!post) return;
  yield* put(postId ? receivePost(post) : setFeedFilter(EMPTY_FEED_FILTER));
  yield* put(showToast({severity: 'success', message: i18n.t(postId ? 'compose.saved' : 'compose.published')}));
  if ((yield* getVisibleDraftKey()) === draftKey) navigation.goBack();
}

function* sendComment({payload: postId}: ReturnType<typeof submitCommentDraft>) {
  const draftKey = getCommentDraftKey(postId);
  const draft = yield* select(selectDraft, draftKey);
  const body = draft && buildCommentBody(draft);
  if (!body) return;
  const comment = yield* sendDraft('comment', draftKey, backend =>
    createComment(backend, {postId, body}, draft.idempotencyKey),
  );
  if (!comment) return;
  yield* put(addComment(comment));
  if ((yield* select(selectComments)).nextCursor) {
    yield* put(showToast({severity: 'success', message: i18n.t('postDetail.commentSent')}));
  }
  yield* reloadPost(postId);
}

function* openCompose() {
  const {navigation} = yield* getDependencies();
  if (yield* call(requireSignIn)) navigation.navigate('Compose');
}

export function* watchComposeRequests() {
  yield* takeLeading(requestCompose, openCompose);
  yield* takeEvery(submitPostDraft, sendPost);
  yield* takeEvery(submitCommentDraft, sendComment);
}

import {call, put, select, spawn, takeLeading} from 'typed-redux-saga';

import {getBackendErrorMessage} from '../Helpers/BackendErrorMessage';
import {getPseudonym} from '../Helpers/Pseudonym';
import {i18n} from '../Localization';
import type {ContentReportInput} from '../../core/contracts/community';
import {getCommentDraftKey, getPostDraftKey} from '../Models/Draft';
import {hasErrorKind} from '../Services/Backend/BackendError';
import {createBlock, createContentReport, deleteComment, deletePost} from '../Services/Backend/CommunityApi';
import {discardDraft} from '../Stores/Drafts/Actions';
import {
  closeContentDialog,
  confirmContentDialog,
  markAsReported,
  openContentDialog,
  removeAuthor,
  removeComment,
  removePost,
  requestContentDialog,
  setContentDialogError,
} from '../Stores/PostDetail/Actions';
import type {ContentDialog} from '../Stores/PostDetail/InitialState';
import {selectContentDialog, selectOpenPost} from '../Stores/PostDetail/Selectors';
import {showToast} from '../Stores/Runtime/Actions';
import {selectAccountScope} from '../Stores/Runtime/Selectors';
import {getActiveBackend, requireSignIn} from './BackendAccess';
import {reloadPost} from './PostDetailSaga';
import {closeScreen} from './SagaContext';

type Target = ContentDialog['target'];

const getTargetIds = (target: Target) =>
  'postId' in target ? {postId: target.postId, commentId: target.id} : {postId: target.id};

function* openDialog({payload: dialog}: ReturnType<typeof requestContentDialog>) {
  if (!(yield* call(requireSignIn))) return;
  // A guest may sign in as the author.
  if (dialog.kind === 'report' && dialog.target.authorHash === (yield* select(selectAccountScope))) {
    yield* put(showToast({severity: 'info', message: i18n.t('contentReport.own')}));
  } else {
    yield* put(openContentDialog(dialog));
  }
}

function* closeWithMessage(message: string, severity: 'success' | 'info' = 'success') {
  yield* put(closeContentDialog());
  yield* put(showToast({severity, message}));
}

function* closePostDetail() {
  yield* closeScreen('PostDetail');
}

function* reportTarget(target: Target, details: Pick<ContentReportInput, 'reason' | 'text'>) {
  try {
    yield* call(createContentReport, yield* getActiveBackend(), {...getTargetIds(target), ...details});
    yield* closeWithMessage(i18n.t('contentReport.sent'));
  } catch (error) {
    if (!hasErrorKind(error, 'conflict')) throw error;
    yield* closeWithMessage(i18n.t('contentReport.duplicate'), 'info');
  }
  yield* put(markAsReported(target.id));
  // This report may have been the one that hides its target.
  yield* spawn(reloadPost, getTargetIds(target).postId);
}

function* blockTargetAuthor({authorHash}: Target) {
  yield* call(createBlock, yield* getActiveBackend(), authorHash);
  yield* closeWithMessage(i18n.t('postDetail.confirmations.blockAuthor.done', {pseudonym: getPseudonym(authorHash)}));
  yield* put(removeAuthor(authorHash));
  if ((yield* select(selectOpenPost))?.authorHash === authorHash) yield* closePostDetail();
}

function* deleteTargetPost({id: postId}: Target) {
  yield* call(deletePost, yield* getActiveBackend(), postId);
  yield* closeWithMessage(i18n.t('postDetail.confirmations.deletePost.done'));
  yield* closePostDetail();
  yield* put(removePost(postId));
  yield* put(discardDraft(getPostDraftKey(postId)));
  yield* put(discardDraft(getCommentDraftKey(postId)));
}

function* removeTarget(target: Target) {
  yield* put(removeComment(target.id));
  yield* spawn(reloadPost, getTargetIds(target).postId);
}

function* deleteTargetComment(target: Target) {
  yield* call(deleteComment, yield* getActiveBackend(), target.id);
  yield* closeWithMessage(i18n.t('postDetail.confirmations.deleteComment.done'));
  yield* removeTarget(target);
}

function* runDialogAction({payload: reportDetails}: ReturnType<typeof confirmContentDialog>) {
  const dialog = yield* select(selectContentDialog);
  if (!dialog) return;
  const {kind, target} = dialog;
  try {
    if (reportDetails) yield* reportTarget(target, reportDetails);
    if (kind === 'blockAuthor') yield* blockTargetAuthor(target);
    if (kind === 'deletePost') yield* deleteTargetPost(target);
    if (kind === 'deleteComment') yield* deleteTargetComment(target);
  } catch (error) {
    if (hasErrorKind(error, 'not_found')) {
      yield* closeWithMessage(getBackendErrorMessage(error), 'info');
      yield* removeTarget(target);
    } else {
      yield* put(setContentDialogError(getBackendErrorMessage(error)));
    }
  }
}

export function* watchContentDialogRequests() {
  yield* takeLeading(requestContentDialog, openDialog);
  yield* takeLeading(confirmContentDialog, runDialogAction);
}

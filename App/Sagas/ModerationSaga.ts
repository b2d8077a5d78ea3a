import {call, put, takeEvery, takeLatest} from 'typed-redux-saga';

import {getBackendErrorMessage} from '../Helpers/BackendErrorMessage';
import {getPseudonym} from '../Helpers/Pseudonym';
import {i18n} from '../Localization';
import {hasErrorKind} from '../Services/Backend/BackendError';
import {
  deleteBlock,
  fetchBlockedAuthors,
  fetchModerationItems,
  moderateContent,
} from '../Services/Backend/CommunityApi';
import {invalidateFeed} from '../Stores/Feed/Actions';
import {
  applyBlockedAuthorEvent,
  applyModerationEvent,
  finishDecision,
  removeBlockedAuthor,
  requestBlockedAuthorPage,
  requestDecision,
  requestModerationPage,
  requestUnblock,
} from '../Stores/Moderation/Actions';
import {selectBlockedAuthors, selectModerationItems} from '../Stores/Moderation/Selectors';
import {showToast} from '../Stores/Runtime/Actions';
import {getActiveBackend} from './BackendAccess';
import {loadPage} from './PageLoading';

function* loadModerationPage({payload: {list, mode}}: ReturnType<typeof requestModerationPage>) {
  yield* loadPage(mode, {
    selectList: state => selectModerationItems(state, list),
    fetchPage: (backend, cursor) => fetchModerationItems(backend, list, cursor),
    createEventAction: event => applyModerationEvent({list, event}),
  });
}

function* sendDecision({payload: {targetId, action}}: ReturnType<typeof requestDecision>) {
  try {
    yield* call(moderateContent, yield* getActiveBackend(), targetId, action);
    yield* put(finishDecision({targetId, isResolved: true}));
    yield* put(invalidateFeed());
    yield* put(showToast({severity: 'success', message: i18n.t(`moderation.done.${action}`)}));
  } catch (error) {
    yield* put(finishDecision({targetId, isResolved: hasErrorKind(error, 'not_found')}));
    yield* put(showToast({severity: 'error', message: getBackendErrorMessage(error)}));
  }
}

function* loadBlockedAuthorPage({payload: mode}: ReturnType<typeof requestBlockedAuthorPage>) {
  yield* loadPage(mode, {
    selectList: selectBlockedAuthors,
    fetchPage: fetchBlockedAuthors,
    createEventAction: applyBlockedAuthorEvent,
  });
}

function* unblockAuthor({payload: authorHash}: ReturnType<typeof requestUnblock>) {
  try {
    yield* call(deleteBlock, yield* getActiveBackend(), authorHash);
    yield* put(removeBlockedAuthor(authorHash));
    yield* put(invalidateFeed());
    const message = i18n.t('blockedAuthors.unblocked', {pseudonym: getPseudonym(authorHash)});
    yield* put(showToast({severity: 'success', message}));
  } catch (error) {
    yield* put(showToast({severity: 'error', message: getBackendErrorMessage(error)}));
  }
}

export function* watchModerationRequests() {
  yield* takeLatest(requestModerationPage, loadModerationPage);
  yield* takeEvery(requestDecision, sendDecision);
  yield* takeLatest(requestBlockedAuthorPage, loadBlockedAuthorPage);
  yield* takeEvery(requestUnblock, unblockAuthor);
}

import {buffers} from 'redux-saga';
import {actionChannel, call, delay, put, select, take, takeLatest} from 'typed-redux-saga';

import {getCommentDraftKey, getPostDraftKey} from '../Models/Draft';
import {loadDrafts, saveDrafts} from '../Services/Storage/DraftRepository';
import {GUEST_SCOPE} from '../Services/Storage/ScopeStorage';
import {discardDraft, restoreDrafts, retainDraft, setSendStatus, updateDraft} from '../Stores/Drafts/Actions';
import {selectDrafts} from '../Stores/Drafts/Selectors';
import {setAccountScope} from '../Stores/Runtime/Actions';
import {getActiveStorage, getDependencies} from './SagaContext';

const MIN_SAVE_INTERVAL_MS = 500;

/** Returns the key of the draft that the current screen edits, if any. */
export function* getVisibleDraftKey() {
  const {navigation} = yield* getDependencies();
  const route = navigation.isReady() ? navigation.getCurrentRoute() : undefined;
  // getCurrentRoute does not type the parameters by route name.
  const {postId} = (route?.params ?? {}) as {postId?: string};
  if (route?.name === 'Compose') return getPostDraftKey(postId);
  return route?.name === 'PostDetail' && postId ? getCommentDraftKey(postId) : null;
}

/** A storage failure is only logged: the drafts stay in memory and can still be sent. */
function* persistDrafts() {
  const logFailure = (error: unknown) => console.warn('Draft storage failed', error);
  // setSendStatus stores a draft that was typed before sign-in and has not changed since.
  const changeChannel = yield* actionChannel([updateDraft, discardDraft, setSendStatus], buffers.sliding(1));
  try {
    const storage = yield* getActiveStorage();
    yield* put(restoreDrafts(yield* call(loadDrafts, storage)));
    for (;;) {
      yield* take(changeChannel);
      const drafts = yield* select(selectDrafts);
      yield* call(() => saveDrafts(storage, drafts).catch(logFailure));
      yield* delay(MIN_SAVE_INTERVAL_MS);
    }
  } catch (error) {
    logFailure(error);
  } finally {
    changeChannel.close();
  }
}

/** Only the draft on screen crosses a change of account: that of a sign-in prompt or of an expired sign-in. */
function* switchDraftScope({payload: accountScope}: ReturnType<typeof setAccountScope>) {
  yield* put(retainDraft(yield* getVisibleDraftKey()));
  if (accountScope !== GUEST_SCOPE) yield* persistDrafts();
}

export function* watchDraftChanges() {
  yield* takeLatest(setAccountScope, switchDraftScope);
}

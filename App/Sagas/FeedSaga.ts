import type {Action} from '@reduxjs/toolkit';
import {delay, put, select, takeEvery, takeLatest} from 'typed-redux-saga';

import {sanitiseText} from '../../core/contracts/text';
import {fetchPosts} from '../Services/Backend/CommunityApi';
import {applyFeedEvent, openFeed, requestFeedPage, setFeedFilter} from '../Stores/Feed/Actions';
import {selectFeedFilter, selectFeedPosts} from '../Stores/Feed/Selectors';
import {loadPage} from './PageLoading';

const SEARCH_DEBOUNCE_MS = 250;

function* loadFeedPage(action: Action) {
  if (setFeedFilter.match(action) && action.payload.query) yield* delay(SEARCH_DEBOUNCE_MS);
  const {category, query} = yield* select(selectFeedFilter);
  yield* loadPage(requestFeedPage.match(action) ? action.payload : 'first', {
    selectList: selectFeedPosts,
    fetchPage: (backend, cursor) => fetchPosts(backend, {category, query: sanitiseText(query) || undefined, cursor}),
    createEventAction: applyFeedEvent,
  });
}

/** Beyond the first page, a reload would lose the reader's position. */
function* reloadFirstPage() {
  const {pageCount} = yield* select(selectFeedPosts);
  if (pageCount <= 1) yield* put(requestFeedPage('first'));
}

export function* watchFeedRequests() {
  yield* takeLatest([requestFeedPage, setFeedFilter], loadFeedPage);
  yield* takeEvery(openFeed, reloadFirstPage);
}

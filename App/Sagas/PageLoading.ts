import type {UnknownAction} from '@reduxjs/toolkit';
import {call, put, select} from 'typed-redux-saga';

import {getBackendErrorMessage} from '../Helpers/BackendErrorMessage';
import type {Page} from '../../core/contracts/paging';
import type {PagedList, PageEvent, PageLoadMode} from '../Models/PagedList';
import type {ScopedBackend} from '../Services/Backend/BackendClient';
import {hasErrorKind} from '../Services/Backend/BackendError';
import type {RootState} from '../Stores';
import {getActiveBackend} from './BackendAccess';

interface PageSource<Item> {
  selectList(state: RootState): PagedList<Item>;
  fetchPage(backend: ScopedBackend, cursor: string | undefined): Promise<Page<Item>>;
  createEventAction(event: PageEvent<Item>): UnknownAction;
}

export function* loadPage<Item>(
  requestedMode: PageLoadMode,
  {selectList, fetchPage, createEventAction}: PageSource<Item>,
) {
  const backend = yield* getActiveBackend();
  const {nextCursor} = yield* select(selectList);
  const cursor = requestedMode === 'next' && nextCursor ? nextCursor : undefined;
  // The list may have been reset since the screen asked for its next page.
  const mode = requestedMode === 'next' && !cursor ? 'first' : requestedMode;
  yield* put(createEventAction({mode, phase: 'started'}));
  try {
    const page = yield* call(fetchPage, backend, cursor);
    yield* put(createEventAction({mode, phase: 'loaded', page}));
  } catch (error) {
    if (hasErrorKind(error, 'cancelled')) return;
    yield* put(createEventAction({mode, phase: 'failed', message: getBackendErrorMessage(error)}));
  }
}

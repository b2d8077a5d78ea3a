import type {ActionCreatorWithoutPayload, PayloadAction} from '@reduxjs/toolkit';
import {call, put, select, take} from 'typed-redux-saga';

import type {SqlExecutor} from '../Services/Storage/Database';
import type {PageCursor, PageRequest} from '../Services/Storage/SyncedTable';
import type {RootState} from '../Stores';
import type {LocalList} from '../Models/LocalList';
import {getActiveStorage} from './SagaContext';

interface LocalListSource<Item> {
  requestNextPage: ActionCreatorWithoutPayload;
  setLoadFailure: ActionCreatorWithoutPayload;
  setItems(items: Item[]): PayloadAction<Item[]>;
  selectList(state: RootState): LocalList<Item>;
  readPage(executor: SqlExecutor, page: PageRequest): Promise<Item[]>;
}

/** Reloads as many items as are shown, so the scroll position holds, then serves further pages until cancelled. */
export function* loadLocalList<Item extends PageCursor>(source: LocalListSource<Item>) {
  if ((yield* select(source.selectList)).status === 'idle') return;
  try {
    const {database} = yield* getActiveStorage();
    let items: Item[] = [];
    for (;;) {
      const limit = (yield* select(source.selectList)).requestedCount - items.length;
      if (limit <= 0) {
        yield* take(source.requestNextPage);
        continue;
      }
      const page: Item[] = yield* call(source.readPage, database, {cursor: items[items.length - 1], limit});
      items = items.concat(page);
      yield* put(source.setItems(items));
      if (page.length < limit) return;
    }
  } catch (error) {
    console.warn('Cannot load a list page', error);
    yield* put(source.setLoadFailure());
  }
}

import type {Page} from '../../core/contracts/paging';

/** `first` and `refresh` both replace the items; `refresh` is the user's own request and shows progress. */
export type PageLoadMode = 'first' | 'refresh' | 'next';

/** The loaded part of a list on the server. */
export interface PagedList<Item> extends Page<Item> {
  pageCount: number;
  loadMode: PageLoadMode | null;
  failure: {mode: PageLoadMode; message: string} | null;
}

export type PageEvent<Item> = {mode: PageLoadMode} & (
  {phase: 'started'} | {phase: 'loaded'; page: Page<Item>} | {phase: 'failed'; message: string}
);

export const EMPTY_PAGED_LIST: PagedList<never> = {
  items: [],
  nextCursor: null,
  pageCount: 0,
  loadMode: null,
  failure: null,
};

export function applyPageEvent<Item>(
  list: PagedList<Item>,
  event: PageEvent<Item>,
  getKey: (item: Item) => string,
): PagedList<Item> {
  if (event.phase === 'started') return {...list, loadMode: event.mode, failure: null};
  if (event.phase === 'failed') return {...list, loadMode: null, failure: {mode: event.mode, message: event.message}};
  const {items, pageCount} = event.mode === 'next' ? list : EMPTY_PAGED_LIST;
  const loadedKeys = new Set(event.page.items.map(getKey));
  return {
    ...EMPTY_PAGED_LIST,
    items: [...items.filter(item => !loadedKeys.has(getKey(item))), ...event.page.items],
    nextCursor: event.page.nextCursor,
    pageCount: pageCount + 1,
  };
}

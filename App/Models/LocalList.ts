const PAGE_SIZE = 30;

/** The newest records of a list in the on-device database. */
export interface LocalList<Item> {
  status: 'idle' | 'loading' | 'ready' | 'failed';
  items: Item[];
  requestedCount: number;
}

export const createLocalList = <Item>(): LocalList<Item> => ({status: 'idle', items: [], requestedCount: PAGE_SIZE});

export function markListLoading(list: LocalList<unknown>) {
  list.status = 'loading';
  list.requestedCount = PAGE_SIZE;
}

export function extendList(list: LocalList<unknown>) {
  list.requestedCount = list.items.length + PAGE_SIZE;
}

export function markListFailed(list: LocalList<unknown>) {
  list.status = 'failed';
  list.items = [];
}

import type {z} from 'zod';

import type {Page} from '../core/contracts/paging';
import {ApiError} from './errors';

/** Returns the sort key that `createPage` encoded, or undefined for the first page. */
export function decodeCursor<Key>(cursor: string | undefined, keySchema: z.ZodType<Key>): Key | undefined {
  if (!cursor) return undefined;
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ApiError('invalid_input', 'querystring.cursor: must be the nextCursor of a previous response');
  }
}

/** `rows` must be fetched with a limit of `pageSize + 1`: the extra row shows that another page exists. */
export function createPage<Row, Item>(
  rows: Row[],
  pageSize: number,
  getKey: (row: Row) => unknown,
  createItem: (row: Row) => Item,
): Page<Item> {
  const hasMore = rows.length > pageSize;
  return {
    items: rows.slice(0, pageSize).map(row => createItem(row)),
    nextCursor: hasMore ? Buffer.from(JSON.stringify(getKey(rows[pageSize - 1]))).toString('base64url') : null,
  };
}

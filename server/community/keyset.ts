import {sql, type SelectQueryBuilder} from 'kysely';
import {z} from 'zod';

import type {Page} from '../../core/contracts/paging';
import {unixTimeMsSchema, uuidSchema} from '../../core/contracts/primitives';
import {createPage, decodeCursor} from '../paging';

export const PAGE_SIZE = 20;

const positionSchema = z.tuple([unixTimeMsSchema, uuidSchema]);

/** Orders by (created_at, id) and selects the page after `cursor`, plus one row that shows whether more follow. */
export function applyKeyset<Tables, Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  direction: 'asc' | 'desc',
  cursor: string | undefined,
) {
  const orderedQuery = query
    .orderBy(sql.ref('created_at'), direction)
    .orderBy(sql.ref('id'), direction)
    .limit(PAGE_SIZE + 1);
  const position = decodeCursor(cursor, positionSchema);
  if (!position) return orderedQuery;
  const [timeMs, id] = position;
  return orderedQuery.where(
    sql`(created_at, id)`,
    direction === 'asc' ? '>' : '<',
    sql`(${new Date(timeMs)}::timestamptz, ${id}::uuid)`,
  );
}

export const createKeysetPage = <Row extends {id: string; created_at: Date}, Item>(
  rows: Row[],
  convertRow: (row: Row) => Item,
): Page<Item> => createPage(rows, PAGE_SIZE, row => [row.created_at.getTime(), row.id], convertRow);

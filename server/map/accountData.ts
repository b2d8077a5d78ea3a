import {sql} from 'kysely';

import type {Database} from '../database/connection';
import {recomputeCells} from './cells';

export {withdrawMapPoints} from './points';

const cellIdColumn = sql<string>`cell_row || ':' || cell_column`.as('cellId');

export async function deleteMapData(transaction: Database, accountId: string): Promise<void> {
  const query = transaction.deleteFrom('map_points').where('account_id', '=', accountId).returning(cellIdColumn);
  const cellIds = (await query.execute()).map(point => point.cellId);
  await recomputeCells(transaction, cellIds);
}

export async function exportMapData(transaction: Database, accountId: string) {
  const mapPoints = await transaction
    .selectFrom('map_points')
    .select([
      'id',
      cellIdColumn,
      'avg_leq_db as avgLeqDb',
      'max_db as maxDb',
      'hour',
      'period',
      'created_at as sharedAt',
    ])
    .where('account_id', '=', accountId)
    .orderBy('created_at')
    .execute();
  return {mapPoints};
}

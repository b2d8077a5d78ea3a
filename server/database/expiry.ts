import {sql} from 'kysely';

import {MS_PER_MINUTE} from '../../core/units';
import type {Server} from '../context';
import type {Database} from './connection';

const PURGE_INTERVAL_MS = 10 * MS_PER_MINUTE;
const EXPIRING_TABLE_NAMES = [
  'auth_nonces',
  'token_families',
  'refresh_tokens',
  'deleted_account_tokens',
  'sync_senders',
] as const;

export async function purgeExpiredRows(database: Database): Promise<void> {
  for (const tableName of EXPIRING_TABLE_NAMES) {
    await database
      .deleteFrom(tableName)
      .where('expires_at', '<=', sql<Date>`now()`)
      .execute();
  }
}

export function scheduleExpiredRowPurge(app: Server, database: Database): void {
  const timer = setInterval(() => {
    purgeExpiredRows(database).catch(error => app.log.warn({err: error}, 'purge of expired rows failed'));
  }, PURGE_INTERVAL_MS);
  app.addHook('onClose', async () => clearInterval(timer));
}

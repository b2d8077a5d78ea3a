import {sql} from 'kysely';

import type {Server} from '../context';
import type {Database} from '../database/connection';

const PURGE_INTERVAL_MS = 10 * 60_000;

export async function purgeExpiredCredentials(database: Database): Promise<void> {
  for (const tableName of ['auth_nonces', 'refresh_tokens', 'deleted_account_tokens'] as const) {
    await database
      .deleteFrom(tableName)
      .where('expires_at', '<=', sql<Date>`now()`)
      .execute();
  }
}

export function scheduleCredentialPurge(app: Server, database: Database): void {
  const timer = setInterval(() => {
    purgeExpiredCredentials(database).catch(error => app.log.warn({err: error}, 'credential purge failed'));
  }, PURGE_INTERVAL_MS);
  app.addHook('onClose', async () => clearInterval(timer));
}

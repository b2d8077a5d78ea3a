import {Migrator} from 'kysely';

import * as accounts from '../migrations/001_accounts';
import * as sync from '../migrations/002_sync';
import * as map from '../migrations/003_map';
import * as community from '../migrations/004_community';
import type {Database} from './connection';

const MIGRATIONS = {'001_accounts': accounts, '002_sync': sync, '003_map': map, '004_community': community};

/** Runs in one transaction under an advisory lock, so instances may start together. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({db: database, provider: {getMigrations: async () => MIGRATIONS}});
  const {error} = await migrator.migrateToLatest();
  if (error) throw error;
}

import type {Database} from '../Database';
import {DIARY_SCHEMA} from './DiarySchema';
import {DRAFT_SCHEMA} from './DraftSchema';
import {MAP_SHARING_SCHEMA} from './MapSharingSchema';
import {MEASUREMENT_SCHEMA} from './MeasurementSchema';
import {RECORDING_SCHEMA} from './RecordingSchema';
import {REPORT_SCHEMA} from './ReportSchema';
import {SESSION_SCHEMA} from './SessionSchema';
import {SYNC_SCHEMA} from './SyncSchema';

/** Index + 1 is the schema version. Append only: a released migration never changes. */
const MIGRATIONS: readonly (readonly string[])[] = [
  SESSION_SCHEMA,
  MEASUREMENT_SCHEMA,
  RECORDING_SCHEMA,
  REPORT_SCHEMA,
  DIARY_SCHEMA,
  SYNC_SCHEMA,
  MAP_SHARING_SCHEMA,
  DRAFT_SCHEMA,
];

export async function migrateDatabase(database: Database): Promise<void> {
  const [{user_version: storedVersion}] = await database.query<{user_version: number}>('PRAGMA user_version');
  if (storedVersion > MIGRATIONS.length) {
    throw new Error(`Schema version ${storedVersion} is newer than the supported version ${MIGRATIONS.length}`);
  }
  if (storedVersion === MIGRATIONS.length) return;
  await database.runTransaction(async transaction => {
    for (const statement of MIGRATIONS.slice(storedVersion).flat()) await transaction.query(statement);
    await transaction.query(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}

import type {SyncState} from '../../Models/Session';
import type {SqlValue} from '../DatabaseDriver';
import type {SqlExecutor} from './Database';
import {GUEST_SCOPE, type ScopeStorage} from './ScopeStorage';

/** Identifies one version of a record. */
export interface ChangeStamp {
  syncState: SyncState;
  mutationId: string;
  updatedAt: number;
}

export type Tombstone = ChangeStamp & {id: string; deletedAt: number};

/** The last record of the previous page, in a list ordered newest first. */
export interface PageCursor {
  startedAt: number;
  id: string;
}

export interface PageRequest {
  cursor?: PageCursor | null;
  limit?: number;
}

const METADATA_FIELDS = ['id', 'syncState', 'mutationId', 'updatedAt', 'deletedAt'] as const;

type ContentField<Model> = Exclude<keyof Model & string, (typeof METADATA_FIELDS)[number]>;

const getColumnName = (field: string) => field.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);

const encodeValue = (value: unknown) => (typeof value === 'boolean' ? Number(value) : (value ?? null)) as SqlValue;

/** `updatedAt` increases even when the device clock moves backwards. */
export const createChangeStamp = (storage: ScopeStorage, previousUpdatedAt = 0): ChangeStamp => ({
  syncState: storage.accountScope === GUEST_SCOPE ? 'local' : 'pending',
  mutationId: storage.crypto.createUuid(),
  updatedAt: Math.max(Date.now(), previousUpdatedAt + 1),
});

/** Maps a model to a table that has a snake_case column for each field. */
export function defineSyncedTable<Model extends {id: string; updatedAt: number}>(
  tableName: string,
  contentFields: readonly ContentField<Model>[],
  booleanFields: readonly ContentField<Model>[],
) {
  type StoredRecord = Model & ChangeStamp;
  const fields = [...METADATA_FIELDS, ...contentFields];
  const columns = fields.map(getColumnName);
  const selectSql = `SELECT ${fields.map((field, index) => `${columns[index]} AS ${field}`).join(', ')} FROM ${tableName}`;
  const upsertSql = `INSERT INTO ${tableName} (${columns.join(', ')}) VALUES (${columns.map(() => '?').join(', ')})
    ON CONFLICT (id) DO UPDATE SET ${columns.map(column => `${column} = excluded.${column}`).join(', ')}`;

  /** Inserts or overwrites the whole row exactly as given. A tombstone clears every content column. */
  async function writeRecord(executor: SqlExecutor, record: StoredRecord | Tombstone): Promise<void> {
    await executor.query(
      upsertSql,
      fields.map(field => encodeValue(Reflect.get(record, field))),
    );
  }

  return {
    writeRecord,

    /** `clauses` follows FROM. Unless it excludes them, tombstones are returned too, with null content. */
    async readRecords(executor: SqlExecutor, clauses: string, parameters: readonly SqlValue[] = []) {
      const rows = await executor.query<Record<string, unknown>>(`${selectSql} ${clauses}`, parameters);
      return rows.map(row => {
        const record = {...row};
        for (const field of booleanFields) record[field] = row[field] === 1;
        return record as unknown as StoredRecord;
      });
    },

    /** The guest scope never syncs, so it needs no tombstone. */
    async deleteRecord(storage: ScopeStorage, transaction: SqlExecutor, {id, updatedAt}: Model): Promise<void> {
      if (storage.accountScope === GUEST_SCOPE) {
        await transaction.query(`DELETE FROM ${tableName} WHERE id = ?`, [id]);
        return;
      }
      const stamp = createChangeStamp(storage, updatedAt);
      await writeRecord(transaction, {id, ...stamp, deletedAt: stamp.updatedAt});
    },
  };
}

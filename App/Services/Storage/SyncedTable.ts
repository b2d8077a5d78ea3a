import type {SyncState} from '../../Models/Session';
import type {SqlValue} from '../DatabaseDriver';
import {queryWithValues, type SqlExecutor} from './Database';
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

const ID_LIST_CLAUSE = 'WHERE id IN (SELECT value FROM json_each(?))';
const METADATA_FIELDS = ['id', 'syncState', 'mutationId', 'updatedAt', 'deletedAt'] as const;

type ContentField<Model> = Exclude<keyof Model & string, (typeof METADATA_FIELDS)[number]>;

const getColumnName = (field: string) => field.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);

const encodeValue = (value: unknown) => (typeof value === 'boolean' ? Number(value) : (value ?? null)) as SqlValue;

export const listIds = (records: {id: string}[]) => records.map(record => record.id);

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
  const assignments = columns.map(column => `${column} = excluded.${column}`).join(', ');

  /** Inserts or overwrites whole rows exactly as given. A tombstone clears every content column. */
  async function writeRecords(executor: SqlExecutor, records: (StoredRecord | Tombstone)[]): Promise<void> {
    await queryWithValues(
      executor,
      records.map(record => fields.map(field => encodeValue(Reflect.get(record, field)))),
      values =>
        `INSERT INTO ${tableName} (${columns.join(', ')}) ${values} ON CONFLICT (id) DO UPDATE SET ${assignments}`,
    );
  }

  /** `clauses` follows FROM. Unless it excludes them, tombstones are returned too, with null content. */
  async function readRecords(executor: SqlExecutor, clauses: string, parameters: readonly SqlValue[] = []) {
    const rows = await executor.query<Record<string, unknown>>(`${selectSql} ${clauses}`, parameters);
    return rows.map(row => {
      const record = {...row};
      for (const field of booleanFields) record[field] = row[field] === 1;
      // selectSql aliases one column to each field of the model.
      return record as unknown as StoredRecord;
    });
  }

  return {
    writeRecords,
    writeRecord: (executor: SqlExecutor, record: StoredRecord | Tombstone) => writeRecords(executor, [record]),

    readRecords,

    /** Includes tombstones. */
    async readRecordsById(executor: SqlExecutor, ids: string[]) {
      const records = await readRecords(executor, ID_LIST_CLAUSE, [JSON.stringify(ids)]);
      return new Map(records.map(record => [record.id, record]));
    },

    /** The guest scope never syncs, so it needs no tombstone. */
    async deleteRecords(storage: ScopeStorage, transaction: SqlExecutor, records: Model[]): Promise<void> {
      if (storage.accountScope === GUEST_SCOPE) {
        await transaction.query(`DELETE FROM ${tableName} ${ID_LIST_CLAUSE}`, [JSON.stringify(listIds(records))]);
        return;
      }
      for (const {id, updatedAt} of records) {
        const stamp = createChangeStamp(storage, updatedAt);
        await writeRecords(transaction, [{id, ...stamp, deletedAt: stamp.updatedAt}]);
      }
    },
  };
}

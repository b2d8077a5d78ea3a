import type {Selectable} from 'kysely';

import type {SyncRecord} from '../../core/contracts/sync';
import {unwrapSecret, wrapSecret} from '../cryptography';
import type {Database} from '../database/connection';
import type {SyncTables} from './tables';

/** One account's records. `database` may be a transaction. */
export interface RecordStore {
  database: Database;
  accountId: string;
  wrappingKey: Buffer;
}

const RECORD_COLUMNS = [
  'entity_type',
  'id',
  'mutation_id',
  'updated_at',
  'received_at',
  'data',
  'audio_remote_id',
] as const;
type RecordRow = Pick<Selectable<SyncTables['sync_records']>, (typeof RECORD_COLUMNS)[number]>;

/** Selects every column of a record but `samples`. */
export const selectRecordRows = ({database, accountId}: RecordStore) =>
  database.selectFrom('sync_records').select(RECORD_COLUMNS).where('account_id', '=', accountId);

function transformRecordingKey(store: RecordStore, data: SyncRecord['data'], transformSecret: typeof wrapSecret) {
  if (!data || !('recording' in data) || !data.recording) return data;
  const {id, key} = data.recording;
  const transformedKey = transformSecret(store.wrappingKey, Buffer.from(key, 'base64'), `${store.accountId}:${id}`);
  return {...data, recording: {...data.recording, key: transformedKey.toString('base64')}};
}

export const convertRecordToRow = (store: RecordStore, record: SyncRecord): RecordRow => ({
  entity_type: record.entityType,
  id: record.id,
  mutation_id: record.mutationId,
  updated_at: record.updatedAt,
  received_at: record.receivedAt,
  data: transformRecordingKey(store, record.data, wrapSecret),
  audio_remote_id: record.entityType === 'session' ? record.audioRemoteId : null,
});

// The row type does not relate `data` to `entity_type`; both were validated together when stored.
export const convertRowToRecord = (store: RecordStore, row: RecordRow & {samples?: Buffer | null}) =>
  ({
    entityType: row.entity_type,
    id: row.id,
    mutationId: row.mutation_id,
    updatedAt: row.updated_at,
    receivedAt: row.received_at,
    data: transformRecordingKey(store, row.data, unwrapSecret),
    ...(row.entity_type === 'session' && {
      audioRemoteId: row.audio_remote_id,
      samples: row.samples?.toString('base64'),
    }),
  }) as SyncRecord;

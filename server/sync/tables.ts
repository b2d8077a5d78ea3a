import type {GeneratedAlways} from 'kysely';

import type {EntityType, SyncRecord} from '../../core/contracts/sync';

export interface SyncTables {
  sync_records: {
    account_id: string;
    id: string;
    entity_type: EntityType;
    revision: number;
    mutation_id: string;
    updated_at: number;
    received_at: number;
    /** Null in a tombstone. `recording.key` is wrapped. */
    data: SyncRecord['data'];
    samples: Buffer | null;
    audio_remote_id: string | null;
    parent_session_id: GeneratedAlways<string | null>;
    recording_id: GeneratedAlways<string | null>;
  };
  sync_mutations: {account_id: string; mutation_id: string; record_id: string; status: 'applied' | 'superseded'};
  sync_senders: {account_id: string; id: string; sequence_number: number; expires_at: Date};
  audio_uploads: {
    account_id: string;
    id: string;
    session_id: string;
    byte_length: number;
    received_byte_length: number;
  };
  audio_parts: {account_id: string; upload_id: string; part_index: number; bytes: Buffer};
}

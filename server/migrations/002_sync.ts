import {sql} from 'kysely';

import type {Database} from '../database/connection';

// Every key starts with account_id, so an ID chosen by one account cannot reach another's rows.
export async function up(database: Database): Promise<void> {
  await sql`
    CREATE TABLE sync_records (
      account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
      id uuid NOT NULL,
      entity_type text NOT NULL CHECK (entity_type IN ('session', 'diaryEntry')),
      revision bigint NOT NULL,
      mutation_id uuid NOT NULL,
      updated_at bigint NOT NULL,
      received_at bigint NOT NULL,
      data jsonb,
      samples bytea,
      audio_remote_id uuid,
      parent_session_id uuid GENERATED ALWAYS AS ((data ->> 'sessionId')::uuid) STORED,
      recording_id uuid GENERATED ALWAYS AS ((data -> 'recording' ->> 'id')::uuid) STORED,
      PRIMARY KEY (account_id, id),
      CONSTRAINT tombstone_has_no_content CHECK (data IS NOT NULL OR (samples IS NULL AND audio_remote_id IS NULL))
    );
    ALTER TABLE sync_records ALTER samples SET STORAGE EXTERNAL;
    CREATE INDEX ON sync_records (account_id, revision);
    CREATE INDEX ON sync_records (account_id, parent_session_id) WHERE parent_session_id IS NOT NULL;
    CREATE INDEX ON sync_records (account_id, recording_id) WHERE recording_id IS NOT NULL;

    CREATE TABLE sync_mutations (
      account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
      mutation_id uuid NOT NULL,
      record_id uuid NOT NULL,
      status text NOT NULL CHECK (status IN ('applied', 'superseded')),
      PRIMARY KEY (account_id, mutation_id, record_id)
    );

    CREATE TABLE sync_senders (
      account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
      id uuid NOT NULL,
      sequence_number bigint NOT NULL,
      expires_at timestamptz NOT NULL,
      PRIMARY KEY (account_id, id)
    );

    CREATE TABLE audio_uploads (
      account_id uuid NOT NULL,
      id uuid NOT NULL,
      session_id uuid NOT NULL,
      byte_length integer NOT NULL,
      received_byte_length integer NOT NULL CHECK (received_byte_length <= byte_length),
      PRIMARY KEY (account_id, id),
      FOREIGN KEY (account_id, session_id) REFERENCES sync_records ON DELETE CASCADE
    );
    CREATE INDEX ON audio_uploads (account_id, session_id);

    CREATE TABLE audio_parts (
      account_id uuid NOT NULL,
      upload_id uuid NOT NULL,
      part_index integer NOT NULL,
      bytes bytea NOT NULL,
      PRIMARY KEY (account_id, upload_id, part_index),
      FOREIGN KEY (account_id, upload_id) REFERENCES audio_uploads ON DELETE CASCADE
    );
    -- Ciphertext does not compress.
    ALTER TABLE audio_parts ALTER bytes SET STORAGE EXTERNAL;
  `.execute(database);
}

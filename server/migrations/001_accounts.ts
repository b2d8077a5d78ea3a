import {sql} from 'kysely';

import type {Database} from '../database/connection';

export async function up(database: Database): Promise<void> {
  await sql`
    CREATE TABLE accounts (
      id uuid PRIMARY KEY,
      hashed_user_id text NOT NULL UNIQUE,
      provider text NOT NULL CHECK (provider IN ('google', 'apple')),
      identity_hmac bytea NOT NULL UNIQUE,
      wrapped_grant bytea,
      role text NOT NULL DEFAULT 'member' CHECK (role IN ('member', 'moderator')),
      revision bigint NOT NULL DEFAULT 0,
      created_at timestamptz NOT NULL DEFAULT now()
    );

    CREATE TABLE token_families (
      id uuid PRIMARY KEY,
      account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
      expires_at timestamptz NOT NULL
    );
    CREATE INDEX ON token_families (account_id);
    CREATE INDEX ON token_families (expires_at);

    CREATE TABLE refresh_tokens (
      token_hash bytea PRIMARY KEY,
      account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
      family_id uuid NOT NULL REFERENCES token_families ON DELETE CASCADE,
      state text NOT NULL CHECK (state IN ('current', 'previous', 'retired')),
      expires_at timestamptz NOT NULL
    );
    CREATE INDEX ON refresh_tokens (account_id);
    CREATE INDEX ON refresh_tokens (family_id, state);
    CREATE INDEX ON refresh_tokens (expires_at);

    CREATE TABLE deleted_account_tokens (token_hash bytea PRIMARY KEY, expires_at timestamptz NOT NULL);

    CREATE TABLE auth_nonces (nonce_hash bytea PRIMARY KEY, expires_at timestamptz NOT NULL);

    CREATE TABLE key_fingerprint (is_only_row boolean PRIMARY KEY CHECK (is_only_row), fingerprint bytea NOT NULL);

    CREATE TABLE push_tokens (
      token_hash bytea PRIMARY KEY,
      account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
      family_id uuid NOT NULL REFERENCES token_families ON DELETE CASCADE,
      token text NOT NULL,
      registered_at timestamptz NOT NULL DEFAULT now()
    );
    CREATE INDEX ON push_tokens (account_id);
    CREATE INDEX ON push_tokens (family_id);
  `.execute(database);
}

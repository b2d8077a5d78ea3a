import {sql} from 'kysely';

import type {ServerConfig} from '../config';
import {computeHmac} from '../cryptography';
import type {Database} from './connection';

/** With another key, no identity would match and every sign-in would silently create an empty account. */
export async function verifyKeyFingerprint(database: Database, config: ServerConfig): Promise<void> {
  const {rows} = await sql`
    INSERT INTO key_fingerprint VALUES (true, ${computeHmac(config.identityKey, 'fingerprint')})
    ON CONFLICT (is_only_row) DO UPDATE SET fingerprint = excluded.fingerprint
    WHERE key_fingerprint.fingerprint = excluded.fingerprint OR NOT EXISTS (SELECT FROM accounts)
    RETURNING is_only_row
  `.execute(database);
  if (rows.length === 0) throw new Error("KEY_ENCRYPTION_KEY is not the key that protects this database's accounts");
}

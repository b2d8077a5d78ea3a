import {Kysely, PostgresDialect} from 'kysely';
import {DatabaseError, Pool, type PoolConfig, TypeOverrides, types} from 'pg';

import type {AccountTables} from '../account/tables';
import type {CommunityTables} from '../community/tables';
import type {MapTables} from '../map/tables';
import type {SyncTables} from '../sync/tables';

export type Database = Kysely<AccountTables & SyncTables & MapTables & CommunityTables>;

const CONNECTION_TIMEOUT_MS = 5000;
/** SQLSTATE classes: connection, rollback (deadlock), resources, operator intervention, I/O; and a read-only server. */
const TRANSIENT_SQL_STATE = /^(08|40|53|57|58|25006)/;
/** pg and Kysely give these errors no code. */
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect)|is not queryable|been discarded/;

export function createDatabase(databaseUrl: string, poolOptions: PoolConfig = {}): Database {
  const typeOverrides = new TypeOverrides();
  typeOverrides.setTypeParser(types.builtins.INT8, Number);
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    types: typeOverrides,
    ...poolOptions,
  });
  // An unhandled `error` event would end the process. The pool discards the client, and its query rejects.
  const ignoreError = () => {};
  pool.on('error', ignoreError).on('connect', client => client.on('error', ignoreError));
  return new Kysely({dialect: new PostgresDialect({pool})});
}

/** True when the same request can succeed later. */
export function isTransientDatabaseError(error: NodeJS.ErrnoException & {errors?: Error[]}): boolean {
  if (error instanceof DatabaseError) return error.severity === 'FATAL' || TRANSIENT_SQL_STATE.test(error.code ?? '');
  // A host name with several addresses fails with an AggregateError.
  if (error.errors) return error.errors.some(isTransientDatabaseError);
  return error.syscall !== undefined || CONNECTION_ERROR_MESSAGE.test(error.message);
}

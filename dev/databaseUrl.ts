import {existsSync} from 'node:fs';
import {userInfo} from 'node:os';

import {Client, DatabaseError, escapeIdentifier} from 'pg';

import {getSetting} from './environment';

const DEFAULT_DATABASE_NAME = 'noisedocket';
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const INVALID_CATALOG_NAME = '3D000';
export const INSUFFICIENT_PRIVILEGE = '42501';
const URL_PATH = /^([^:]+:\/\/[^/?]*)[^?]*/;

/** DATABASE_URL, or else the local server as psql reaches it: the Unix socket and the operating-system user. */
export function getDatabaseUrl(): string {
  const configuredUrl = getSetting('DATABASE_URL');
  if (configuredUrl) return configuredUrl;
  const port = getSetting('PGPORT') ?? '5432';
  const socketDirectory = SOCKET_DIRECTORIES.find(directory => existsSync(`${directory}/.s.PGSQL.${port}`));
  const host = encodeURIComponent(getSetting('PGHOST') ?? socketDirectory ?? 'localhost');
  const user = encodeURIComponent(getSetting('PGUSER') ?? userInfo().username);
  return `postgresql://${user}@${host}:${port}/${DEFAULT_DATABASE_NAME}`;
}

/** Does not use the URL class, which rejects the valid form `postgresql://user@/name?host=/socket`. */
export const replaceDatabaseName = (databaseUrl: string, databaseName: string): string =>
  databaseUrl.replace(URL_PATH, (_match, origin: string) => `${origin}/${encodeURIComponent(databaseName)}`);

async function executeStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new Client({connectionString: databaseUrl, connectionTimeoutMillis: 10_000});
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

const hasSqlState = (error: unknown, code: string) => error instanceof DatabaseError && error.code === code;
const getQuotedName = (databaseUrl: string) => escapeIdentifier(new Client(databaseUrl).database ?? '');

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await executeStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (!hasSqlState(error, INVALID_CATALOG_NAME)) throw error;
    const statement = `CREATE DATABASE ${getQuotedName(databaseUrl)} TEMPLATE template0 ENCODING 'UTF8'`;
    await executeStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const maintenanceUrl = replaceDatabaseName(databaseUrl, 'postgres');
  const statement = `DROP DATABASE IF EXISTS ${getQuotedName(databaseUrl)}`;
  try {
    await executeStatement(maintenanceUrl, `${statement} WITH (FORCE)`);
  } catch (error) {
    // FORCE fails on a process that this role may not end, such as autovacuum, which the plain form cancels.
    if (!hasSqlState(error, INSUFFICIENT_PRIVILEGE)) throw error;
    await executeStatement(maintenanceUrl, statement);
  }
}

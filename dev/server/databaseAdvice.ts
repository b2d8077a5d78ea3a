import {Client, escapeIdentifier} from 'pg';

import {INSUFFICIENT_PRIVILEGE} from '../databaseUrl';

const INVALID_AUTHORIZATION = '28000';
const IS_MACOS = process.platform === 'darwin';
const SUPERUSER_PREFIX = IS_MACOS ? '' : 'sudo -u postgres ';
const START_COMMAND = IS_MACOS ? 'brew services start postgresql' : 'sudo service postgresql start';
const SET_URL_COMMAND = "export DATABASE_URL='postgresql://USER:PASSWORD@127.0.0.1:5432/noisedocket'";

function getCorrection(databaseUrl: string, {code, message}: NodeJS.ErrnoException): [string, string] {
  if (code === 'ERR_INVALID_URL') return ['Correct the address', SET_URL_COMMAND];
  const {user = '', database} = new Client(databaseUrl);
  if (code === 'ECONNREFUSED' || code === 'ENOENT') return ['Start PostgreSQL, or set DATABASE_URL', START_COMMAND];
  if (code === INVALID_AUTHORIZATION && message.includes('does not exist')) {
    return ['Create the role', `${SUPERUSER_PREFIX}createuser --createdb ${user}`];
  }
  if (code === INSUFFICIENT_PRIVILEGE) {
    const statement = message.includes('create database')
      ? `ALTER ROLE ${escapeIdentifier(user)} CREATEDB`
      : `ALTER DATABASE ${escapeIdentifier(database ?? '')} OWNER TO ${escapeIdentifier(user)}`;
    return ['Grant the privilege', `${SUPERUSER_PREFIX}psql -d postgres -c '${statement}'`];
  }
  return ['Give an address, user and password that PostgreSQL accepts', SET_URL_COMMAND];
}

/** Names the cause and the command that corrects it. Never includes the password. */
export function formatDatabaseAdvice(databaseUrl: string, error: NodeJS.ErrnoException): string {
  const [instruction, command] = getCorrection(databaseUrl, error);
  return `The database is unavailable: ${error.message || error.code}\n${instruction}, then run npm run dev again:\n\n  ${command}\n`;
}

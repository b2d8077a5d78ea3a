import {randomBytes} from 'node:crypto';

import {createDatabaseIfMissing, dropDatabase, getDatabaseUrl, replaceDatabaseName} from '../../../dev/databaseUrl';

/** Creates an empty database on the PostgreSQL server of DATABASE_URL. */
export async function createTestDatabase() {
  const name = `noisedocket_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(getDatabaseUrl(), name);
  await createDatabaseIfMissing(url);
  return {name, url, drop: () => dropDatabase(url)};
}

import {randomUUID} from 'node:crypto';

import {Client} from 'pg';

import {createDatabaseIfMissing, dropDatabase, getDatabaseUrl, replaceDatabaseName} from '../../dev/databaseUrl';

test.each([
  ['postgresql://ann:p%40ss%2F$1@127.0.0.1:5433/old?sslmode=disable', {user: 'ann', password: 'p@ss/$1', port: 5433}],
  ['postgres://ann@/old?host=/run/postgresql', {user: 'ann', host: '/run/postgresql'}],
  ['postgresql://127.0.0.1', {host: '127.0.0.1'}],
])('replaceDatabaseName changes only the database of %s', (databaseUrl, expectedFields) => {
  const {user, password, host, port, database} = new Client(replaceDatabaseName(databaseUrl, 'other'));

  expect({user, password, host, port, database}).toMatchObject({...expectedFields, database: 'other'});
});

test('createDatabaseIfMissing keeps an existing database, and dropDatabase removes it', async () => {
  const databaseUrl = replaceDatabaseName(getDatabaseUrl(), `noisedocket-Test-${randomUUID()}`);
  await createDatabaseIfMissing(databaseUrl);
  const client = new Client(databaseUrl);
  try {
    await client.connect();
    await client.query('CREATE TABLE markers AS SELECT 1 AS id');
    await createDatabaseIfMissing(databaseUrl);

    expect((await client.query('SELECT id FROM markers')).rows).toEqual([{id: 1}]);
  } finally {
    await client.end();
    await dropDatabase(databaseUrl);
  }
  await expect(new Client(databaseUrl).connect()).rejects.toThrow('does not exist');
});

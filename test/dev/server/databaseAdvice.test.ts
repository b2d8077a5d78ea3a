import {formatDatabaseAdvice} from '../../../dev/server/databaseAdvice';

test.each([
  ['ECONNREFUSED', '', /ECONNREFUSED[^]*Start PostgreSQL/],
  ['28000', 'role "ann" does not exist', /createuser --createdb ann/],
  ['28P01', 'password authentication failed for user "ann"', /export DATABASE_URL=/],
  ['42501', 'permission denied to create database', /ALTER ROLE "ann" CREATEDB/],
  ['42501', 'permission denied for schema public', /ALTER DATABASE "noise" OWNER TO "ann"/],
])('error %s %s gives the cause and a command, without the password', (code, message, expectedAdvice) => {
  const advice = formatDatabaseAdvice('postgresql://ann:s3cret@database.invalid/noise', {name: 'Error', code, message});

  expect(advice).toContain(message);
  expect(advice).toMatch(expectedAdvice);
  expect(advice).not.toContain('s3cret');
});

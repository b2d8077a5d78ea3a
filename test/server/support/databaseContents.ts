import {sql} from 'kysely';

import type {Database} from '../../../server/database/connection';

/** Returns every row, as text, of every table that the catalogue lists. */
export async function dumpTables(database: Database): Promise<Record<string, string[]>> {
  const {rows: tables} = await sql<{schema: string; name: string}>`
    SELECT nspname AS schema, relname AS name FROM pg_class JOIN pg_namespace ON pg_namespace.oid = relnamespace
    WHERE relkind IN ('r', 'm') AND nspname NOT IN ('pg_catalog', 'information_schema') ORDER BY relname
  `.execute(database);
  const dump: Record<string, string[]> = {};
  for (const {schema, name} of tables) {
    const query = sql<{text: string}>`SELECT stored_row::text AS text FROM ${sql.id(schema, name)} AS stored_row`;
    dump[name] = (await query.execute(database)).rows.map(({text}) => text).sort();
  }
  return dump;
}

/** Returns the names of the tables that hold any of `values`, as text or as bytes. */
export async function findTablesContaining(database: Database, values: (string | Buffer)[]): Promise<string[]> {
  const encodings = values.flatMap(value => [
    typeof value === 'string' ? value : value.toString('base64'),
    Buffer.from(value).toString('hex'),
  ]);
  return Object.entries(await dumpTables(database))
    .filter(([, rows]) => rows.some(row => encodings.some(encoding => row.includes(encoding))))
    .map(([name]) => name);
}

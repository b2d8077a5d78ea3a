import {createTaskQueue} from '../../Helpers/TaskQueue';
import type {DatabaseConnection, SqlRow, SqlValue} from '../DatabaseDriver';

export interface SqlExecutor {
  query<Row = SqlRow>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
}

export interface Database extends SqlExecutor {
  /** `operation` must use only `transaction`: other queries wait until it ends. */
  runTransaction<Result>(operation: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

/**
 * Runs one statement for all `rows`, since each statement is a round trip to the database thread. `buildSql` receives
 * their VALUES clause. SQLite accepts at most 32,766 values.
 */
export async function queryWithValues(executor: SqlExecutor, rows: SqlValue[][], buildSql: (values: string) => string) {
  if (rows.length === 0) return [];
  const placeholders = `(${rows[0].map(() => '?').join()})`;
  return executor.query(buildSql(`VALUES ${rows.map(() => placeholders).join()}`), rows.flat());
}

/** Serialises access to one connection, so that no statement joins another flow's transaction. */
export function createDatabase(connection: DatabaseConnection): Database {
  const executor: SqlExecutor = {
    query: <Row>(sql: string, parameters?: readonly SqlValue[]) =>
      connection.execute(sql, parameters) as Promise<Row[]>,
  };
  const enqueueTask = createTaskQueue();

  return {
    query: (sql, parameters) => enqueueTask(() => executor.query(sql, parameters)),
    runTransaction: operation =>
      enqueueTask(async () => {
        await executor.query('BEGIN IMMEDIATE');
        try {
          const result = await operation(executor);
          await executor.query('COMMIT');
          return result;
        } catch (error) {
          // SQLite has already rolled back after errors such as SQLITE_FULL.
          await executor.query('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
    close: () => enqueueTask(() => connection.close()),
  };
}

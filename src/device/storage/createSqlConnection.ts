import type { SQLiteDatabase, SQLiteExecuteAsyncResult, SQLiteStatement } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '@/services/device/DatabaseProvider';

/** A longer parameter list belongs to a multi-row insert, whose text varies with its row count. */
const MAX_CACHED_PARAMETER_COUNT = 32;

/**
 * Reuses prepared statements, which saves two asynchronous native calls per query. A statement has
 * one cursor, so the caller must await each query before it starts the next.
 */
export function createSqlConnection(database: SQLiteDatabase): SqlConnection {
  const statementsBySql = new Map<string, SQLiteStatement>();

  async function executeStatement<Row, Output>(
    sql: string,
    params: SqlValue[],
    readResult: (result: SQLiteExecuteAsyncResult<Row>) => Promise<Output>,
  ): Promise<Output> {
    const statement = statementsBySql.get(sql) ?? (await database.prepareAsync(sql));
    // A statement that fails is finalized, because it retains its error.
    statementsBySql.delete(sql);
    try {
      const output = await readResult(await statement.executeAsync<Row>(params));
      if (params.length <= MAX_CACHED_PARAMETER_COUNT) statementsBySql.set(sql, statement);
      return output;
    } finally {
      if (!statementsBySql.has(sql)) await statement.finalizeAsync();
    }
  }

  return {
    execAsync: (sql) => database.execAsync(sql),
    runAsync: (sql, params) => executeStatement(sql, params, async ({ changes }) => ({ changes })),
    getAllAsync: <Row>(sql: string, params: SqlValue[]) =>
      executeStatement<Row, Row[]>(sql, params, (result) => result.getAllAsync()),
    withTransactionAsync: (task) => database.withTransactionAsync(task),
    async closeAsync() {
      for (const statement of statementsBySql.values()) await statement.finalizeAsync();
      await database.closeAsync();
    },
  };
}

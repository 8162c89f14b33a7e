import { Mutex } from 'async-mutex';

import type { SqlConnection } from '@/services/device/DatabaseProvider';

import type { Database, Transaction } from './Database';

type ChangeListener = Parameters<Database['subscribe']>[0];

/**
 * Serializes all access to `connection`. Without the mutex, a query would join whichever
 * transaction is open on the connection, and a second BEGIN would roll back the first.
 */
export function createDatabase(connection: SqlConnection): Database {
  const mutex = new Mutex();
  const listeners = new Set<ChangeListener>();
  let isClosed = false;

  function runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    return mutex.runExclusive(() => {
      if (isClosed) throw new Error('The database is closed');
      return task();
    });
  }

  /** A listener's error must not reject the committed write, which its caller would repeat. */
  function notifyListeners(changedTableNames: ReadonlySet<string>): void {
    for (const listener of listeners) {
      try {
        listener(changedTableNames);
      } catch (error) {
        console.error('A database listener failed', error);
      }
    }
  }

  async function write<Result>(
    task: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const changedTableNames = new Set<string>();
    const transaction: Transaction = {
      getAllAsync: (sql, params) => connection.getAllAsync(sql, params),
      runAsync: (sql, params) => connection.runAsync(sql, params),
      markChanged: (tableName) => changedTableNames.add(tableName),
    };
    let result!: Result;
    await runExclusive(() =>
      connection.withTransactionAsync(async () => {
        result = await task(transaction);
      }),
    );
    if (changedTableNames.size > 0) notifyListeners(changedTableNames);
    return result;
  }

  return {
    read: (task) => runExclusive(() => task(connection)),
    write,
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    close: () =>
      mutex.runExclusive(async () => {
        if (isClosed) return;
        isClosed = true;
        listeners.clear();
        await connection.closeAsync();
      }),
  };
}

import type { SqlConnection } from '@/services/device/DatabaseProvider';
import type { Unsubscribe } from '@/types/subscription';

export type SqlReader = Pick<SqlConnection, 'getAllAsync'>;

export interface Transaction extends SqlReader, Pick<SqlConnection, 'runAsync'> {
  /** Adds `tableName` to the set that subscribers receive after the commit. */
  markChanged(tableName: string): void;
}

/** One SQLite file. Tasks run one at a time, so a task must not call `read` or `write`. */
export interface Database {
  read<Result>(task: (reader: SqlReader) => Promise<Result>): Promise<Result>;
  /** Runs `task` in a transaction, and rolls it back if `task` throws. */
  write<Result>(task: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  subscribe(listener: (changedTableNames: ReadonlySet<string>) => void): Unsubscribe;
  close(): Promise<void>;
}

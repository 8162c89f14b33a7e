export type SqlValue = string | number | null;

/** The subset of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
  closeAsync(): Promise<void>;
}

export interface DatabaseProvider {
  openDatabase(fileName: string): Promise<SqlConnection>;
  /** Requires that every connection to `fileName` is closed. */
  deleteDatabase(fileName: string): Promise<void>;
}

import initSqlJs, { type Database as SqlJsDatabase, type SqlJsStatic } from 'sql.js';

import type { DatabaseProvider, SqlConnection, SqlValue } from '@/services/device/DatabaseProvider';

let sqlJs: Promise<SqlJsStatic> | undefined;

class FakeSqlConnection implements SqlConnection {
  constructor(
    private readonly file: SqlJsDatabase,
    private readonly onClose: () => void,
  ) {}

  async execAsync(sql: string) {
    this.file.exec(sql);
  }

  async runAsync(sql: string, params: SqlValue[]) {
    this.file.run(sql, params);
    return { changes: this.file.getRowsModified() };
  }

  async getAllAsync<Row>(sql: string, params: SqlValue[]) {
    const statement = this.file.prepare(sql, params);
    try {
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      return rows;
    } finally {
      statement.free();
    }
  }

  async withTransactionAsync(task: () => Promise<void>) {
    this.file.exec('BEGIN');
    try {
      await task();
      this.file.exec('COMMIT');
    } catch (error) {
      this.file.exec('ROLLBACK');
      throw error;
    }
  }

  async closeAsync() {
    this.onClose();
  }
}

/** In-memory SQLite files that keep their contents when they are closed and opened again. */
export class FakeDatabaseProvider implements DatabaseProvider {
  private readonly files = new Map<string, SqlJsDatabase>();
  private readonly openFileNames = new Set<string>();

  async openDatabase(fileName: string) {
    sqlJs ??= initSqlJs();
    const { Database } = await sqlJs;
    const file = this.files.get(fileName) ?? new Database();
    this.files.set(fileName, file);
    this.openFileNames.add(fileName);
    return new FakeSqlConnection(file, () => this.openFileNames.delete(fileName));
  }

  async deleteDatabase(fileName: string) {
    if (this.openFileNames.has(fileName)) throw new Error(`Database ${fileName} is still open`);
    this.files.get(fileName)?.close();
    this.files.delete(fileName);
  }

  listFileNames() {
    return [...this.files.keys()];
  }
}

import type { SqlValue } from '@/services/device/DatabaseProvider';

import type { Transaction } from './Database';

/** Keeps the widest table below SQLite's limit of 32,766 parameters per statement. */
const ROWS_PER_STATEMENT = 500;

/** An `IN` clause for a list of any length, bound as one JSON array parameter. */
export const IN_JSON_ARRAY = 'IN (SELECT value FROM json_each(?))';

/** Returns the column that stores `fieldName`: `fat_pct` for `fatPct`. */
export function toColumnName(fieldName: string): string {
  return fieldName.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** Returns a select list whose result rows have `fieldNames` as keys. */
export function toSelectList(fieldNames: readonly string[]): string {
  return fieldNames.map((fieldName) => `${toColumnName(fieldName)} AS ${fieldName}`).join(', ');
}

function toSqlValue(value: unknown): SqlValue {
  return typeof value === 'boolean' ? Number(value) : (value as SqlValue);
}

/** Writes `rows` with multi-row statements, replacing rows that have the same primary key. */
export async function replaceRows<Row>(
  transaction: Transaction,
  tableName: string,
  fieldNames: readonly (keyof Row & string)[],
  rows: readonly Row[],
): Promise<void> {
  const columnList = fieldNames.map(toColumnName).join(', ');
  const placeholders = `(${fieldNames.map(() => '?').join(',')})`;
  for (let startIndex = 0; startIndex < rows.length; startIndex += ROWS_PER_STATEMENT) {
    const chunk = rows.slice(startIndex, startIndex + ROWS_PER_STATEMENT);
    await transaction.runAsync(
      `REPLACE INTO ${tableName} (${columnList}) VALUES ${chunk.map(() => placeholders).join(',')}`,
      chunk.flatMap((row) => fieldNames.map((fieldName) => toSqlValue(row[fieldName]))),
    );
    transaction.markChanged(tableName);
  }
}

export async function deleteRows(
  transaction: Transaction,
  tableName: string,
  ids: readonly string[],
): Promise<number> {
  const { changes } = await transaction.runAsync(
    `DELETE FROM ${tableName} WHERE id ${IN_JSON_ARRAY}`,
    [JSON.stringify(ids)],
  );
  if (changes > 0) transaction.markChanged(tableName);
  return changes;
}

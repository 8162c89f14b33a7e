import type { SqlReader, Transaction } from './Database';
import { KEY_VALUES_TABLE } from './tableNames';

export async function getJsonValue<Value>(reader: SqlReader, key: string): Promise<Value | null> {
  const [row] = await reader.getAllAsync<{ value: string }>(
    'SELECT value FROM key_values WHERE key = ?',
    [key],
  );
  return row ? (JSON.parse(row.value) as Value) : null;
}

/** Notifies subscribers only if `value` differs from the stored value. */
export async function setJsonValue(
  transaction: Transaction,
  key: string,
  value: unknown,
): Promise<void> {
  const { changes } = await transaction.runAsync(
    `INSERT INTO key_values (key, value) VALUES (?, ?)
     ON CONFLICT (key) DO UPDATE SET value = excluded.value WHERE value != excluded.value`,
    [key, JSON.stringify(value)],
  );
  if (changes > 0) transaction.markChanged(KEY_VALUES_TABLE);
}

export async function deleteJsonValue(transaction: Transaction, key: string): Promise<void> {
  const { changes } = await transaction.runAsync('DELETE FROM key_values WHERE key = ?', [key]);
  if (changes > 0) transaction.markChanged(KEY_VALUES_TABLE);
}

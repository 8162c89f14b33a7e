import type { SqlReader, Transaction } from '@/services/database/Database';
import { deleteJsonValue, getJsonValue, setJsonValue } from '@/services/database/keyValues';

const IS_PULL_INCOMPLETE_KEY = 'isPullIncomplete';

export function setPullIncomplete(transaction: Transaction, isIncomplete: boolean): Promise<void> {
  return isIncomplete
    ? setJsonValue(transaction, IS_PULL_INCOMPLETE_KEY, true)
    : deleteJsonValue(transaction, IS_PULL_INCOMPLETE_KEY);
}

/** Returns true between the pages of a pull, when a stored row may depend on one still to come. */
export async function isPullIncomplete(reader: SqlReader): Promise<boolean> {
  return (await getJsonValue<boolean>(reader, IS_PULL_INCOMPLETE_KEY)) ?? false;
}

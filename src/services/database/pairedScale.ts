import type { Scale } from '@/types/scale';

import type { SqlReader, Transaction } from './Database';
import { updateSyncedRow } from './localChanges';
import { getSingleRow } from './singleRow';
import { PAIRED_SCALE_TABLE } from './tableNames';

/** The key list fixes the order, so that equal scales give equal strings. */
export function serializeScale(scale: Scale | null): string {
  return JSON.stringify(scale, ['id', 'name', 'model', 'pairedAt']);
}

export function parseScale(scaleJson: string): Scale | null {
  return JSON.parse(scaleJson) as Scale | null;
}

export async function getPairedScale(reader: SqlReader): Promise<Scale | null> {
  const { scaleJson } = await getSingleRow(reader, PAIRED_SCALE_TABLE);
  return parseScale(scaleJson);
}

/** Pass null to unpair. Measurements are kept. */
export function setPairedScale(transaction: Transaction, scale: Scale | null): Promise<void> {
  const changes = { scaleJson: serializeScale(scale) };
  return updateSyncedRow(transaction, PAIRED_SCALE_TABLE, PAIRED_SCALE_TABLE, changes);
}

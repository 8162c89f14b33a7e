import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { v5 as createUuidV5 } from 'uuid';

import type { WeighIn } from '@/domain/scale/detectionState';
import type { SqlReader } from '@/services/database/Database';
import { findKnownReading } from '@/services/database/findKnownReading';

// Must never change: every app version has to derive the same id for one weigh-in.
const READING_ID_NAMESPACE = '6f1d3c52-8b0e-4a77-9c41-2e5a7d90b6f3';
// The largest difference between the times at which two phones record one live weigh-in.
const SAME_WEIGH_IN_TOLERANCE_MS = 2 * millisecondsInMinute;

/** Returns the id that every phone derives for the weigh-in with `frameKey`. */
export function deriveReadingId(scaleId: string, frameKey: string): string {
  return createUuidV5(`${scaleId}/${frameKey}`, READING_ID_NAMESPACE);
}

/** Uses the hour instead of the exact time, so that two phones derive the same id. */
function deriveFallbackId({ id, takenAtMs }: WeighIn): string {
  return createUuidV5(`${id}/${Math.floor(takenAtMs / millisecondsInHour)}`, READING_ID_NAMESPACE);
}

/**
 * Returns the id under which to save `weighIn`: its own, or the fallback id if a stuck or reset
 * scale clock has repeated the `frameKey` of an earlier weigh-in.
 */
export async function resolveNewReadingId(reader: SqlReader, weighIn: WeighIn): Promise<string> {
  if (!weighIn.isFreshResult) return weighIn.id;
  const knownReading = await findKnownReading(reader, weighIn.id);
  if (knownReading === null) return weighIn.id;

  const isSameWeighIn =
    knownReading.takenAt !== null &&
    Math.abs(Date.parse(knownReading.takenAt) - weighIn.takenAtMs) <= SAME_WEIGH_IN_TOLERANCE_MS;
  return isSameWeighIn ? weighIn.id : deriveFallbackId(weighIn);
}

/** Returns the id under which `weighIn` was saved. */
export async function resolveSavedReadingId(reader: SqlReader, weighIn: WeighIn): Promise<string> {
  const fallbackId = deriveFallbackId(weighIn);
  return (await findKnownReading(reader, fallbackId)) ? fallbackId : weighIn.id;
}

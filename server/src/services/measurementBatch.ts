import type { AccountContext } from '../context.js';
import type { ApiError } from '../http/apiError.js';
import { createValidationError } from '../http/validation.js';
import type { Measurement } from '../schemas/measurement.js';
import { batchItemSchema, type BatchItem, type BatchResult } from '../schemas/measurementBatch.js';
import { upsertMeasurements, type MeasurementUpsert } from './measurementUpsert.js';
import { runAccountWrite, type AccountWrite } from './sync/accountWrite.js';
import { deleteRows } from './sync/deletion.js';

interface IndexedItem {
  item: BatchItem;
  /** The item's index in the request. */
  index: number;
}

function createErrorResult(error: ApiError<Measurement>): BatchResult {
  return { status: error.status, ...error.toBody() };
}

/** Splits `items` into consecutive chunks of distinct ids, within which order has no effect. */
function splitAtRepeatedIds(items: IndexedItem[]): IndexedItem[][] {
  const chunks: IndexedItem[][] = [];
  const chunkById = new Map<string, IndexedItem>();
  for (const indexedItem of items) {
    if (chunkById.has(indexedItem.item.id)) {
      chunks.push([...chunkById.values()]);
      chunkById.clear();
    }
    chunkById.set(indexedItem.item.id, indexedItem);
  }
  return [...chunks, [...chunkById.values()]];
}

async function applyChunk(
  write: AccountWrite,
  chunk: IndexedItem[],
  firstRevision: number,
): Promise<[index: number, result: BatchResult][]> {
  const upserts: MeasurementUpsert[] = [];
  const deletions: { id: string; revision: number }[] = [];
  for (const { item, index } of chunk) {
    const revision = firstRevision + index;
    if (item.operation === 'upsert') upserts.push({ id: item.id, revision, ...item.measurement });
    else deletions.push({ id: item.id, revision });
  }
  const errorsById = await upsertMeasurements(write, upserts);
  await deleteRows(write, 'measurement', deletions);

  return chunk.map(({ item, index }) => {
    if (item.operation === 'delete') return [index, { status: 204 }];
    const error = errorsById.get(item.id);
    return [
      index,
      error ? createErrorResult(error) : { status: 200, revision: firstRevision + index },
    ];
  });
}

/** Validates each of `rawItems`, applies the valid ones in one transaction, and returns a result for each. */
export async function applyMeasurementBatch(
  context: AccountContext,
  rawItems: unknown[],
): Promise<BatchResult[]> {
  const results = new Array<BatchResult>(rawItems.length);
  const validItems: IndexedItem[] = [];
  for (const [index, rawItem] of rawItems.entries()) {
    const parsed = batchItemSchema.safeParse(rawItem);
    if (parsed.success) validItems.push({ item: parsed.data, index });
    else results[index] = createErrorResult(createValidationError(parsed.error, `items.${index}`));
  }

  async function applyValidItems(write: AccountWrite, firstRevision: number): Promise<void> {
    for (const chunk of splitAtRepeatedIds(validItems)) {
      for (const [index, result] of await applyChunk(write, chunk, firstRevision)) {
        results[index] = result;
      }
    }
  }
  if (validItems.length > 0) await runAccountWrite(context, applyValidItems, rawItems.length);
  return results;
}

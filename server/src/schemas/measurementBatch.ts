import { z } from 'zod';
import { idSchema, revisionSchema } from './common.js';
import { errorDetailSchema } from './error.js';
import { measurementInputSchema, measurementSchema } from './measurement.js';

const MAX_BATCH_SIZE = 500;

export const batchItemSchema = z
  .discriminatedUnion('operation', [
    z.object({ operation: z.literal('upsert'), id: idSchema, measurement: measurementInputSchema }),
    z.object({ operation: z.literal('delete'), id: idSchema }),
  ])
  .meta({ id: 'MeasurementBatchItem' });

export const batchInputSchema = z
  .object({ items: z.array(batchItemSchema).max(MAX_BATCH_SIZE) })
  .meta({ id: 'MeasurementBatchInput' });

/** Leaves the items unvalidated, so that an invalid item does not fail the others. */
export const batchEnvelopeSchema = z.object({ items: z.array(z.unknown()).max(MAX_BATCH_SIZE) });

const batchResultSchema = z
  .object({
    status: z.int().meta({ description: 'As for PUT or DELETE: 200, 204, 400, 404, 410 or 412.' }),
    revision: revisionSchema.optional().meta({ description: 'Present if status is 200.' }),
    error: errorDetailSchema.optional(),
    current: measurementSchema.optional(),
  })
  .meta({ id: 'MeasurementBatchResult' });

export const batchResponseSchema = z
  .object({
    results: z.array(batchResultSchema).meta({ description: 'One per item, in request order.' }),
  })
  .meta({ id: 'MeasurementBatchResponse' });

export type BatchItem = z.infer<typeof batchItemSchema>;
export type BatchResult = z.infer<typeof batchResultSchema>;

import { z } from 'zod';
import { baseRevisionSchema, createTextSchema, revisionSchema, timestampSchema } from './common.js';
import { createConflictSchema } from './error.js';

export const scaleIdSchema = createTextSchema(1, 100);

const scaleFields = {
  id: scaleIdSchema,
  name: createTextSchema(0, 255),
  model: createTextSchema(0, 255),
  pairedAt: timestampSchema,
};

export const scaleInputSchema = z
  .object({ ...scaleFields, baseRevision: baseRevisionSchema })
  .meta({ id: 'ScaleInput' });

export const scaleSchema = z
  .object({ ...scaleFields, revision: revisionSchema })
  .meta({ id: 'Scale' });

export const scaleConflictSchema = createConflictSchema('ScaleConflict', scaleSchema);

import { z } from 'zod';
import {
  baseRevisionSchema,
  dateSchema,
  idSchema,
  revisionSchema,
  timestampSchema,
} from './common.js';
import { createConflictSchema } from './error.js';
import { weightKgSchema } from './measurement.js';

const goalFields = {
  profileId: idSchema,
  startKg: weightKgSchema,
  targetKg: z.number().min(30).max(250),
  startDate: dateSchema,
  targetDate: dateSchema.nullable(),
  reachedAt: timestampSchema.nullable(),
};

export const goalInputSchema = z
  .object({
    ...goalFields,
    createdAt: timestampSchema.optional().meta({ description: 'Ignored in an update.' }),
    baseRevision: baseRevisionSchema,
  })
  .meta({ id: 'GoalInput' });

export const goalSchema = z
  .object({ id: idSchema, ...goalFields, createdAt: timestampSchema, revision: revisionSchema })
  .meta({ id: 'Goal' });

export const goalConflictSchema = createConflictSchema('GoalConflict', goalSchema);

export type GoalInput = z.infer<typeof goalInputSchema>;
export type Goal = z.infer<typeof goalSchema>;

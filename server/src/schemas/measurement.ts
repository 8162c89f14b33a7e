import { z } from 'zod';
import {
  baseRevisionSchema,
  createTextSchema,
  idSchema,
  revisionSchema,
  timestampSchema,
} from './common.js';
import { createConflictSchema } from './error.js';
import { createPageSchema, cursorSchema } from './pagination.js';
import { scaleIdSchema } from './scale.js';

export const weightKgSchema = z.number().min(3).max(250);

const percentageSchema = z.number().min(0).max(100).nullable();
const quantitySchema = z.number().min(0).max(100_000).nullable();

const measurementFields = {
  profileId: idSchema,
  takenAt: timestampSchema,
  utcOffsetMinutes: z.int().min(-1080).max(1080),
  scaleId: scaleIdSchema.nullable(),
  source: z.enum(['scale', 'manual', 'import']),
  weightKg: weightKgSchema,
  impedanceOhm: quantitySchema,
  note: createTextSchema(0, 1000).nullable(),
  bmi: quantitySchema,
  fatPct: percentageSchema,
  musclePct: percentageSchema,
  waterPct: percentageSchema,
  boneKg: quantitySchema,
  visceralFat: quantitySchema,
  bmrKcal: quantitySchema,
  proteinPct: percentageSchema,
  subcutaneousFatPct: percentageSchema,
  metabolicAge: quantitySchema,
  fatMassKg: quantitySchema,
  muscleKg: quantitySchema,
  waterKg: quantitySchema,
  leanMassKg: quantitySchema,
  proteinKg: quantitySchema,
};

export const measurementInputSchema = z
  .object({ ...measurementFields, baseRevision: baseRevisionSchema })
  .meta({ id: 'MeasurementInput' });

export const measurementSchema = z
  .object({ id: idSchema, ...measurementFields, revision: revisionSchema })
  .meta({ id: 'Measurement' });

export const measurementConflictSchema = createConflictSchema(
  'MeasurementConflict',
  measurementSchema,
);

export const measurementQuerySchema = z.object({
  profileId: idSchema,
  from: timestampSchema.optional().meta({ description: 'Inclusive lower bound of takenAt.' }),
  to: timestampSchema.optional().meta({ description: 'Exclusive upper bound of takenAt.' }),
  cursor: cursorSchema,
});

export const measurementPageSchema = createPageSchema('MeasurementPage', measurementSchema);

export type MeasurementInput = z.infer<typeof measurementInputSchema>;
export type Measurement = z.infer<typeof measurementSchema>;
export type MeasurementQuery = z.infer<typeof measurementQuerySchema>;
export type MeasurementPage = z.infer<typeof measurementPageSchema>;

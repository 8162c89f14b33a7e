import { z } from 'zod';
import { baseRevisionSchema, revisionSchema, timestampSchema } from './common.js';
import { createConflictSchema } from './error.js';

const healthLinkFields = {
  enabled: z.boolean(),
  lastWrittenAt: timestampSchema.nullable(),
};

export const healthLinkInputSchema = z
  .object({ ...healthLinkFields, baseRevision: baseRevisionSchema })
  .meta({ id: 'HealthLinkInput' });

export const healthLinkSchema = z
  .object({ ...healthLinkFields, revision: revisionSchema })
  .meta({ id: 'HealthLink' });

export const healthLinkConflictSchema = createConflictSchema(
  'HealthLinkConflict',
  healthLinkSchema,
);

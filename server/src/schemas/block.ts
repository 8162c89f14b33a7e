import { z } from 'zod';
import { photoPathSchema } from './author.js';
import { idSchema, timestampSchema } from './common.js';
import { createPageSchema } from './pagination.js';

export const blockParamsSchema = z.object({ accountId: idSchema });

const blockSchema = z
  .object({
    accountId: idSchema.meta({ description: 'The blocked account.' }),
    name: z.string(),
    thumb: photoPathSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Block' });

export const blockPageSchema = createPageSchema('BlockPage', blockSchema);

export type Block = z.infer<typeof blockSchema>;

import { z } from 'zod';
import { revisionSchema } from './common.js';
import { goalSchema } from './goal.js';
import { healthLinkSchema } from './healthLink.js';
import { measurementSchema } from './measurement.js';
import { notificationPrefsSchema } from './notificationPrefs.js';
import { profileSchema } from './profile.js';
import { scaleSchema } from './scale.js';

type ChangeSchema<Name extends string, Row extends z.ZodType> = z.ZodObject<{
  entity: z.ZodLiteral<Name>;
  id: z.ZodString;
  revision: z.ZodInt;
  row: z.ZodUnion<readonly [Row, z.ZodNull]>;
}>;

function createChangeSchema<Name extends string, Row extends z.ZodType>(
  entity: Name,
  rowSchema: Row,
): ChangeSchema<Name, Row> {
  return z.object({
    entity: z.literal(entity),
    id: z.string(),
    revision: revisionSchema,
    row: z.union([rowSchema, z.null()]),
  });
}

const changeSchema = z
  .discriminatedUnion('entity', [
    createChangeSchema('profile', profileSchema),
    createChangeSchema('measurement', measurementSchema),
    createChangeSchema('goal', goalSchema),
    createChangeSchema('scale', scaleSchema),
    createChangeSchema('notificationPrefs', notificationPrefsSchema),
    createChangeSchema('healthLink', healthLinkSchema),
  ])
  .meta({
    id: 'Change',
    description:
      "The latest state of one row; row is null for a tombstone. An account has at most one scale, notificationPrefs and healthLink, so id is the account's id for those. A measurement or goal can precede its profile.",
  });

export const changeQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,15}$/)
    .optional()
    .meta({ description: 'The previous nextCursor. Omit it or send 0 to read everything.' }),
});

export const changePageSchema = z
  .object({
    items: z.array(changeSchema),
    nextCursor: z.string().meta({ description: 'The last revision that this page covers.' }),
    hasMore: z.boolean(),
    latestRevision: z.int().meta({ description: "The account's revision counter." }),
    isCursorLost: z.boolean().meta({
      description:
        'True if a restore from a backup lost changes that the cursor covers. The page then starts at revision 0, and the client should upload its rows again.',
    }),
  })
  .meta({ id: 'ChangePage' });

export type Change = z.infer<typeof changeSchema>;
export type ChangePage = z.infer<typeof changePageSchema>;

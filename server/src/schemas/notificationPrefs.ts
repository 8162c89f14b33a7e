import { z } from 'zod';
import { baseRevisionSchema, revisionSchema } from './common.js';
import { createConflictSchema } from './error.js';

const notificationPrefsFields = {
  reminderOn: z.boolean(),
  reminderTime: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Must have the format HH:mm'),
  communityOn: z.boolean(),
  goalOn: z.boolean(),
};

export const notificationPrefsInputSchema = z
  .object({ ...notificationPrefsFields, baseRevision: baseRevisionSchema })
  .meta({ id: 'NotificationPrefsInput' });

export const notificationPrefsSchema = z
  .object({ ...notificationPrefsFields, revision: revisionSchema })
  .meta({ id: 'NotificationPrefs' });

export const notificationPrefsConflictSchema = createConflictSchema(
  'NotificationPrefsConflict',
  notificationPrefsSchema,
);

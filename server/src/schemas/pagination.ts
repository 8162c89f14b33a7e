import { z } from 'zod';
import { idSchema, timestampSchema } from './common.js';

/** The sort key of a page's last row: its timestamp and id, joined by an underscore. */
export const cursorSchema = z
  .string()
  .transform((cursor) => cursor.split('_'))
  .pipe(z.tuple([timestampSchema, idSchema]))
  .optional()
  .meta({ description: 'The previous nextCursor.' });

export const pageQuerySchema = z.object({ cursor: cursorSchema });

export type Cursor = z.infer<typeof cursorSchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item>(
  componentName: string,
  itemSchema: z.ZodType<Item>,
): z.ZodType<Page<Item>> {
  return z
    .object({ items: z.array(itemSchema), nextCursor: z.string().nullable() })
    .meta({ id: componentName });
}

import { z } from 'zod';
import { createTextSchema } from './common.js';
import { createPageSchema } from './pagination.js';

const MAX_URL_LENGTH = 2000;
const MAX_DATA_URL_LENGTH = 100 * 1024;

const httpsUrlSchema = z
  .url({ protocol: /^https$/, normalize: true, error: 'Must be an https:// URL' })
  .max(MAX_URL_LENGTH);

const imageDataUrlSchema = z
  .string()
  .max(MAX_DATA_URL_LENGTH)
  .regex(/^data:image\/(jpeg|png|webp);base64,[A-Za-z0-9+/]+=*$/);

export const productSchema = z
  .object({
    id: createTextSchema(1, 100),
    title: createTextSchema(1, 200),
    priceText: createTextSchema(1, 50),
    imageUrl: z.union(
      [httpsUrlSchema, imageDataUrlSchema],
      `Must be an https:// URL, or a base64 data: URL of a JPEG, PNG or WebP image with at most ${MAX_DATA_URL_LENGTH} characters`,
    ),
    shopUrl: httpsUrlSchema,
  })
  .meta({ id: 'Product' });

export const productPageSchema = createPageSchema('ProductPage', productSchema);

export type Product = z.infer<typeof productSchema>;

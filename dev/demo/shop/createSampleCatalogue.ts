import path from 'node:path';

import sharp from 'sharp';

import type { ApiSchemas } from '@/services/api/ApiSchemas';

/** Each `id` names a file in images/. */
const SAMPLE_PRODUCTS = [
  { id: 'body-composition-scale', title: 'Body Composition Scale', priceText: '£29.99' },
  { id: 'smart-scale', title: 'Smart Scale', priceText: '£17.99' },
  { id: 'fitness-band', title: 'Fitness Band', priceText: '£39.99' },
  { id: 'kitchen-scale', title: 'Kitchen Scale with Bowl', priceText: '£14.99' },
  { id: 'tape-measure', title: 'Body Tape Measure', priceText: '£6.99' },
  { id: 'water-bottle', title: 'Insulated Bottle, 750 ml', priceText: '£18.50' },
];

async function renderImageDataUrl(productId: string): Promise<string> {
  const imagePath = path.join(__dirname, 'images', `${productId}.svg`);
  const png = await sharp(imagePath).png().toBuffer();
  return `data:image/png;base64,${png.toString('base64')}`;
}

/** Runs in Node only. The images are data URLs, because the server accepts no http:// URL. */
export function createSampleCatalogue(): Promise<ApiSchemas['Product'][]> {
  return Promise.all(
    SAMPLE_PRODUCTS.map(async (product) => ({
      ...product,
      imageUrl: await renderImageDataUrl(product.id),
      shopUrl: `https://shop.example.com/products/${product.id}`,
    })),
  );
}

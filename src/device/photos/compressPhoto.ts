import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import type { PhotoOptions } from '@/services/device/PhotoPicker';

// The encoder has no target size, so these are tried in order until the result fits.
const COMPRESSION_STEPS = [
  { scale: 1, quality: 0.8 },
  { scale: 1, quality: 0.6 },
  { scale: 0.75, quality: 0.6 },
  { scale: 0.5, quality: 0.5 },
  { scale: 0.3, quality: 0.4 },
];

async function renderImage(source: string | ImageRef, width?: number): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    if (width !== undefined) context.resize({ width });
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

async function encodeJpeg(
  source: ImageRef,
  width: number,
  quality: number,
): Promise<string | undefined> {
  const image = await renderImage(source, width);
  try {
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: quality, base64: true }))
      .base64;
  } finally {
    image.release();
  }
}

/** Re-encodes even a small photo, which removes its location metadata and converts HEIC. */
export async function compressPhoto(
  uri: string,
  { maxDimension, maxBase64Length }: PhotoOptions,
): Promise<string> {
  // The picker's own width and height can be 0.
  const original = await renderImage(uri);
  try {
    const fitScale = Math.min(1, maxDimension / Math.max(original.width, original.height));
    for (const { scale, quality } of COMPRESSION_STEPS) {
      const width = Math.max(1, Math.round(original.width * fitScale * scale));
      const base64 = await encodeJpeg(original, width, quality);
      if (base64 && base64.length <= maxBase64Length) return base64;
    }
  } finally {
    original.release();
  }
  throw new Error(`The photo exceeds maxBase64Length ${maxBase64Length} at the lowest quality`);
}

import { randomBytes } from 'node:crypto';
import sharp from 'sharp';

export function createSolidImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

export function createNoiseImage(edgePixels: number) {
  return sharp(randomBytes(edgePixels ** 2 * 3), {
    raw: { width: edgePixels, height: edgePixels, channels: 3 },
  });
}

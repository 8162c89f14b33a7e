import path from 'node:path';

import type { Request, Response } from 'express';
import sharp from 'sharp';

import { DEMO_POSTS } from './demoPosts';

const PHOTO_NAMES = DEMO_POSTS.flatMap((post) => post.photoNames);

/** Responds with the drawing `name` as a base64 JPEG: the app cannot rasterize SVG itself. */
export async function serveDemoPhoto(
  { params: { name } }: Request<{ name: string }>,
  response: Response,
): Promise<void> {
  if (!PHOTO_NAMES.includes(name)) {
    response.sendStatus(404);
    return;
  }
  const svgPath = path.join(__dirname, 'photos', `${name}.svg`);
  const jpeg = await sharp(svgPath).jpeg({ quality: 90 }).toBuffer();
  response.json({ base64: jpeg.toString('base64') });
}

import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { MAX_PHOTO_THUMB_LENGTH } from '../../src/schemas/profile.js';
import { PROFILE } from '../support/fixtures.js';
import { createProfile } from '../support/healthData.js';
import { createNoiseImage, createSolidImage } from '../support/images.js';
import { startTestServer } from '../support/testServer.js';

const { signIn } = await startTestServer();
const { client } = await signIn();

async function uploadPhoto(image: Buffer) {
  const { photoThumb } = await createProfile(client, { photoThumb: image.toString('base64') });
  return Buffer.from(photoThumb ?? '', 'base64');
}

it.each(['jpeg', 'png', 'webp'] as const)('stores a %s photo as JPEG', async (format) => {
  const stored = await uploadPhoto(await createSolidImage(40, 20).toFormat(format).toBuffer());

  expect(await sharp(stored).metadata()).toMatchObject({ format: 'jpeg', width: 40, height: 20 });
});

it('removes EXIF metadata', async () => {
  const image = createSolidImage(40, 20).withExif({ IFD0: { Artist: 'Priya' } });

  const stored = await uploadPhoto(await image.jpeg().toBuffer());

  expect((await sharp(stored).metadata()).exif).toBeUndefined();
});

it('applies the EXIF orientation', async () => {
  const image = createSolidImage(40, 20).withMetadata({ orientation: 6 });

  const stored = await uploadPhoto(await image.jpeg().toBuffer());

  expect(await sharp(stored).metadata()).toMatchObject({ width: 20, height: 40 });
});

it('stays within the size limit if re-encoding would exceed it', async () => {
  const stored = await uploadPhoto(await createNoiseImage(512).jpeg({ quality: 40 }).toBuffer());

  expect(stored.toString('base64').length).toBeLessThanOrEqual(MAX_PHOTO_THUMB_LENGTH);
});

it('does not re-encode an unchanged photo', async () => {
  const image = await createNoiseImage(64).png().toBuffer();
  const profile = await createProfile(client, { photoThumb: image.toString('base64') });

  const { body } = await client.put(`/profiles/${profile.id}`).send({ ...profile, name: 'Sam' });

  expect(body.photoThumb).toBe(profile.photoThumb);
});

it.each([
  ['text', Buffer.from('not an image')],
  ['SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['GIF', await createSolidImage(9, 9).gif().toBuffer()],
  ['a truncated JPEG', (await createNoiseImage(64).jpeg().toBuffer()).subarray(0, 1000)],
  ['an image over the pixel limit', await createSolidImage(4100, 4100).jpeg().toBuffer()],
])('rejects %s with invalid_image', async (_description, image) => {
  const { body } = await client
    .put(`/profiles/${randomUUID()}`)
    .send({ ...PROFILE, photoThumb: image.toString('base64') })
    .expect(400);

  expect(body.error).toEqual({
    code: 'invalid_image',
    message: expect.stringContaining('photoThumb'),
  });
});

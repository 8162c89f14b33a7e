import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { MAX_POST_PHOTO_LENGTH } from '../../../src/schemas/post.js';
import { buildPostInput, createPost, getPost, PHOTO } from '../../support/community.js';
import { createNoiseImage, createSolidImage } from '../../support/images.js';
import { startTestServer } from '../../support/testServer.js';

const { anonymousClient, createMember } = await startTestServer();
const { client } = await createMember();

async function downloadPhoto(photoPath?: string | null) {
  return (await client.get(String(photoPath)).expect(200)).body as Buffer;
}

async function uploadPhoto(image: Buffer) {
  const { photos } = await createPost(client, { photos: [image.toString('base64')] });
  return downloadPhoto(photos[0]);
}

describe("a post's photo", () => {
  it('is served as a privately cacheable JPEG', async () => {
    const { photos } = await createPost(client);

    await client
      .get(String(photos[0]))
      .expect('Content-Type', 'image/jpeg')
      .expect('Cache-Control', 'private, max-age=3600');
  });

  it('is not cacheable if the response is an error', async () => {
    const { photos } = await createPost(client);

    await anonymousClient.get(String(photos[0])).expect(401).expect('Cache-Control', 'no-store');
  });

  it('is stored without EXIF metadata', async () => {
    const image = createSolidImage(40, 20).withExif({ IFD3: { GPSLatitude: '51/1 30/1 0/1' } });

    const stored = await uploadPhoto(await image.jpeg().toBuffer());

    expect((await sharp(stored).metadata()).exif).toBeUndefined();
  });

  it('stays within the size limit after re-encoding', async () => {
    const stored = await uploadPhoto(await createNoiseImage(900).jpeg({ quality: 15 }).toBuffer());

    expect(stored.toString('base64').length).toBeLessThanOrEqual(MAX_POST_PHOTO_LENGTH);
  });

  it('keeps its index in the post', async () => {
    const widths = [40, 10, 30, 20];
    const images = await Promise.all(
      widths.map((width) => createSolidImage(width, 10).png().toBuffer()),
    );

    const { photos } = await createPost(client, {
      photos: images.map((image) => image.toString('base64')),
    });

    const stored = await Promise.all(
      photos.map(async (photo) => sharp(await downloadPhoto(photo)).metadata()),
    );
    expect(stored.map(({ width }) => width)).toEqual(widths);
  });

  it.each([
    ['text', () => Buffer.from('not an image')],
    ['SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    [
      'a truncated JPEG',
      async () => (await createNoiseImage(99).jpeg().toBuffer()).subarray(0, 999),
    ],
    ['an image of 25 megapixels', () => createSolidImage(5000, 5000).jpeg().toBuffer()],
  ])('is rejected by index if it is %s', async (_description, createImage) => {
    const photos = [PHOTO, (await createImage()).toString('base64')];

    await client
      .post('/posts')
      .send(buildPostInput({ photos }))
      .expect(400, /invalid_image.*photos\.1/);
  });

  it.each([
    [400, MAX_POST_PHOTO_LENGTH + 4],
    [413, 3 * 1024 * 1024],
  ])('gets %i if it has %i base64 characters', async (expectedStatus, length) => {
    await client
      .post('/posts')
      .send(buildPostInput({ photos: ['A'.repeat(length)] }))
      .expect(expectedStatus);
  });
});

describe("an author's photo", () => {
  it("is the owner's profile photo", async () => {
    const author = await createMember({ photoThumb: PHOTO });

    const { authorThumb } = await createPost(author.client);

    expect((await downloadPhoto(authorThumb)).toString('base64')).toBe(author.profile.photoThumb);
  });

  it('has a new URL after the owner changes it', async () => {
    const author = await createMember({ photoThumb: PHOTO });
    const post = await createPost(author.client);
    const photoThumb = (await createSolidImage(30, 30).jpeg().toBuffer()).toString('base64');

    await author.client
      .put(`/profiles/${author.profile.id}`)
      .send({ ...author.profile, photoThumb })
      .expect(200);

    await client.get(String(post.authorThumb)).expect(404);
    await client.get(String((await getPost(client, post.id)).authorThumb)).expect(200);
  });
});

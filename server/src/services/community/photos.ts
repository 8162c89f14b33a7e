import { QueryTypes } from 'sequelize';
import type { AccountContext } from '../../context.js';
import { ApiError } from '../../http/apiError.js';
import { MAX_POST_PHOTO_LENGTH } from '../../schemas/post.js';
import { reencodeImage } from '../images.js';
import { IS_POST_VISIBLE_SQL } from './visibility.js';

const MAX_PHOTO_EDGE_PIXELS = 1440;

export function reencodePostPhotos(photos: string[]): Promise<Buffer[]> {
  return Promise.all(
    photos.map((photo, index) =>
      reencodeImage(photo, {
        fieldName: `photos.${index}`,
        maxEdgePixels: MAX_PHOTO_EDGE_PIXELS,
        maxBase64Length: MAX_POST_PHOTO_LENGTH,
      }),
    ),
  );
}

/** Only an owner profile has a `photo_id`, so a family member's photo cannot be requested. */
export async function getPhoto(
  { database, accountId }: AccountContext,
  id: string,
): Promise<Buffer<ArrayBuffer>> {
  const [photo] = await database.query<{ jpeg: Buffer<ArrayBuffer> }>(
    `SELECT jpeg FROM post_photos JOIN posts ON posts.id = post_id
     WHERE post_photos.id = $id AND ${IS_POST_VISIBLE_SQL}
     UNION ALL SELECT decode(photo_thumb, 'base64') FROM profiles WHERE photo_id = $id`,
    { bind: { accountId, id }, type: QueryTypes.SELECT },
  );
  if (!photo) throw new ApiError('not_found', 'id: The photo does not exist or is hidden');
  return photo.jpeg;
}

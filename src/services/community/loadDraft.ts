import { MAX_POST_PHOTO_COUNT, type PostDraft } from '@/domain/community/contentRules';
import type { Database } from '@/services/database/Database';
import type { PhotoOptions, PhotoPicker } from '@/services/device/PhotoPicker';

import { getDraftPhotos, getDraftText, setDraftPhotos } from './storedDraft';

/** Returns the picker options for a draft that has `photoCount` photos. */
export function getPostPhotoOptions(photoCount: number): PhotoOptions {
  return {
    maxCount: MAX_POST_PHOTO_COUNT - photoCount,
    maxDimension: 1440,
    maxBase64Length: 300_000,
  };
}

/** Returns the stored draft, with the photos of a pick during which Android destroyed the app. */
export async function loadDraft(database: Database, photoPicker: PhotoPicker): Promise<PostDraft> {
  const text = await database.read(getDraftText);
  const storedPhotos = await database.read(getDraftPhotos);
  // A pending result then belongs to another screen, such as a profile photo.
  if (storedPhotos === null) return { text, photos: [] };

  const recoveredPhotos = await photoPicker
    .recoverPendingPhotos(getPostPhotoOptions(storedPhotos.length))
    // An unreadable pending photo must not make the rest of the draft inaccessible.
    .catch(() => []);
  const photos = [...storedPhotos, ...recoveredPhotos];
  if (recoveredPhotos.length > 0) {
    await database.write((transaction) => setDraftPhotos(transaction, photos));
  }
  return { text, photos };
}

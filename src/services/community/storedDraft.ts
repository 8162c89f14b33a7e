import type { PostDraft } from '@/domain/community/contentRules';
import type { SqlReader, Transaction } from '@/services/database/Database';
import { deleteJsonValue, getJsonValue, setJsonValue } from '@/services/database/keyValues';

// Separate keys, so that a keystroke does not rewrite a megabyte of photos.
const TEXT_KEY = 'postDraftText';
const PHOTOS_KEY = 'postDraftPhotos';
const ATTEMPT_KEY = 'postDraftAttempt';
const HAS_PUBLISHED_KEY = 'hasPublishedPost';

/** A publish request that the server may have stored without the app receiving the response. */
interface PublishAttempt {
  postId: string;
  photos: string[];
}

export async function getDraftText(reader: SqlReader): Promise<string> {
  return (await getJsonValue<string>(reader, TEXT_KEY)) ?? '';
}

export function setDraftText(transaction: Transaction, text: string): Promise<void> {
  return setJsonValue(transaction, TEXT_KEY, text);
}

/** Returns null if the photo picker was never opened for this draft. */
export function getDraftPhotos(reader: SqlReader): Promise<PostDraft['photos'] | null> {
  return getJsonValue(reader, PHOTOS_KEY);
}

export function setDraftPhotos(
  transaction: Transaction,
  photos: PostDraft['photos'],
): Promise<void> {
  return setJsonValue(transaction, PHOTOS_KEY, photos);
}

export async function hasDraftContent(reader: SqlReader): Promise<boolean> {
  if ((await getDraftText(reader)).trim() !== '') return true;
  const photos = await getDraftPhotos(reader);
  return photos !== null && photos.length > 0;
}

export function getPublishAttempt(reader: SqlReader): Promise<PublishAttempt | null> {
  return getJsonValue(reader, ATTEMPT_KEY);
}

export function setPublishAttempt(
  transaction: Transaction,
  attempt: PublishAttempt,
): Promise<void> {
  return setJsonValue(transaction, ATTEMPT_KEY, attempt);
}

export async function deleteDraft(transaction: Transaction): Promise<void> {
  for (const key of [TEXT_KEY, PHOTOS_KEY, ATTEMPT_KEY]) await deleteJsonValue(transaction, key);
}

export async function hasPublishedPost(reader: SqlReader): Promise<boolean> {
  return (await getJsonValue<boolean>(reader, HAS_PUBLISHED_KEY)) ?? false;
}

export async function markDraftPublished(transaction: Transaction): Promise<void> {
  await deleteDraft(transaction);
  await setJsonValue(transaction, HAS_PUBLISHED_KEY, true);
}

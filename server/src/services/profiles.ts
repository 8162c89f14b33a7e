import type { AccountContext } from '../context.js';
import { ApiError } from '../http/apiError.js';
import { ProfileModel } from '../models/profile.js';
import { MAX_PHOTO_THUMB_LENGTH, type Profile, type ProfileInput } from '../schemas/profile.js';
import { reencodeImage } from './images.js';
import { runAccountWrite } from './sync/accountWrite.js';
import { deleteMatchingRows, deleteRows } from './sync/deletion.js';
import { loadWritableRow } from './sync/preconditions.js';

const MAX_PROFILE_COUNT = 16;
const MAX_PHOTO_EDGE_PIXELS = 512;

/** Re-encodes a new photo. The stored one is returned unchanged, since each encoding is lossy. */
async function preparePhoto(accountId: string, id: string, photoThumb: string): Promise<string> {
  const stored = await ProfileModel.findOne({
    attributes: ['photoThumb'],
    where: { accountId, id },
  });
  if (stored?.photoThumb === photoThumb) return photoThumb;

  const jpeg = await reencodeImage(photoThumb, {
    fieldName: 'photoThumb',
    maxEdgePixels: MAX_PHOTO_EDGE_PIXELS,
    maxBase64Length: MAX_PHOTO_THUMB_LENGTH,
  });
  return jpeg.toString('base64');
}

export async function putProfile(
  context: AccountContext,
  id: string,
  { baseRevision, ...fields }: ProfileInput,
): Promise<Profile> {
  const { accountId } = context;
  // Encoded before the transaction, so that it does not hold the account lock.
  const photoThumb = fields.photoThumb && (await preparePhoto(accountId, id, fields.photoThumb));

  return runAccountWrite(context, async (write, revision) => {
    const { transaction } = write;
    const current = await loadWritableRow(write, 'profile', { id, baseRevision });
    const profileCount = await ProfileModel.count({ where: { accountId }, transaction });
    if (!current && profileCount >= MAX_PROFILE_COUNT) {
      throw new ApiError(
        'profile_limit_reached',
        `An account has at most ${MAX_PROFILE_COUNT} profiles`,
      );
    }
    const profile = {
      id,
      ...fields,
      photoThumb,
      isOwner: current?.isOwner ?? profileCount === 0,
      createdAt: current?.createdAt ?? fields.createdAt ?? new Date().toISOString(),
      revision,
    };
    await ProfileModel.upsert({ ...profile, accountId }, { transaction, returning: false });
    return profile;
  });
}

export function deleteProfile(context: AccountContext, id: string): Promise<void> {
  return runAccountWrite(context, async (write, revision) => {
    const { accountId, transaction } = write;
    const profile = await ProfileModel.findOne({
      attributes: ['isOwner'],
      where: { accountId, id },
      transaction,
    });
    if (profile?.isOwner) {
      throw new ApiError('owner_profile_required', "id: The owner's profile cannot be deleted");
    }
    await deleteMatchingRows(write, 'measurement', { profileId: id });
    await deleteMatchingRows(write, 'goal', { profileId: id });
    await deleteRows(write, 'profile', [{ id, revision }]);
  });
}

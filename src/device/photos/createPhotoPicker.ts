import * as ImagePicker from 'expo-image-picker';

import type { PhotoOptions, PhotoPicker, PhotoSource } from '@/services/device/PhotoPicker';

import { compressPhoto } from './compressPhoto';

/** Decodes one photo at a time, to limit memory use. */
async function compressAssets(
  assets: ImagePicker.ImagePickerAsset[],
  options: PhotoOptions,
): Promise<string[]> {
  const photos: string[] = [];
  // Some Android galleries ignore `selectionLimit`.
  for (const asset of assets.slice(0, options.maxCount)) {
    photos.push(await compressPhoto(asset.uri, options));
  }
  return photos;
}

function launchPicker(
  source: PhotoSource,
  { maxCount, isSquare = false }: PhotoOptions,
): Promise<ImagePicker.ImagePickerResult> {
  // A `selectionLimit` of 0 means unlimited.
  if (maxCount < 1) throw new RangeError(`maxCount must be at least 1, received ${maxCount}`);
  const commonOptions: ImagePicker.ImagePickerOptions = {
    mediaTypes: ['images'],
    allowsEditing: isSquare,
    aspect: [1, 1],
  };
  if (source === 'camera') return ImagePicker.launchCameraAsync(commonOptions);
  return ImagePicker.launchImageLibraryAsync({
    ...commonOptions,
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
  });
}

/** Android 8 and 9 ask for storage access when the camera launches, and reject on a refusal. */
function isPermissionRejection(error: unknown): boolean {
  return (
    error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS'
  );
}

export function createPhotoPicker(): PhotoPicker {
  // Android's `denied` status also follows an expired one-time grant, which must be asked again.
  let wasCameraDenied = false;

  return {
    async isSourceDenied(source) {
      // The system gallery picker needs no permission.
      if (source === 'gallery') return false;
      const { granted, canAskAgain } = await ImagePicker.getCameraPermissionsAsync();
      return !granted && (wasCameraDenied || !canAskAgain);
    },

    async pickPhotos(source, options) {
      if (source === 'camera') {
        wasCameraDenied = !(await ImagePicker.requestCameraPermissionsAsync()).granted;
        if (wasCameraDenied) return { status: 'denied' };
      }
      try {
        const result = await launchPicker(source, options);
        if (result.canceled) return { status: 'cancelled' };
        return { status: 'picked', photos: await compressAssets(result.assets, options) };
      } catch (error) {
        if (isPermissionRejection(error)) return { status: 'denied' };
        throw error;
      }
    },

    async recoverPendingPhotos(options) {
      const result = await ImagePicker.getPendingResultAsync();
      return result && 'assets' in result && result.assets
        ? compressAssets(result.assets, options)
        : [];
    },
  };
}

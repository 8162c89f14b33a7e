import * as ImagePicker from 'expo-image-picker';

import type { PhotoOptions, PhotoPicker } from '@/services/device/PhotoPicker';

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

export function createPhotoPicker(): PhotoPicker {
  return {
    async isSourceDenied(source) {
      // The system gallery picker needs no permission.
      if (source === 'gallery') return false;
      const { granted, canAskAgain } = await ImagePicker.getCameraPermissionsAsync();
      return !granted && !canAskAgain;
    },

    async pickPhotos(source, options) {
      if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
        return { status: 'denied' };
      }
      const launchPicker =
        source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
      const result = await launchPicker({
        mediaTypes: ['images'],
        allowsEditing: options.isSquare ?? false,
        aspect: [1, 1],
        allowsMultipleSelection: options.maxCount > 1,
        selectionLimit: options.maxCount,
      });
      if (result.canceled) return { status: 'cancelled' };
      return { status: 'picked', photos: await compressAssets(result.assets, options) };
    },

    async recoverPendingPhotos(options) {
      const result = await ImagePicker.getPendingResultAsync();
      return result && 'assets' in result && result.assets
        ? compressAssets(result.assets, options)
        : [];
    },
  };
}

import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { EXPORT_DIRECTORY_NAME } from '@/device/files/createFileService';

/** The cache directories in which Expo's modules keep their copies. */
const EXPO_DIRECTORY_NAMES = ['DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Print'];

export async function clearCaches(): Promise<void> {
  for (const name of [EXPORT_DIRECTORY_NAME, ...EXPO_DIRECTORY_NAMES]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
}

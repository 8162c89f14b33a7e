import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

// `createFileService` writes to the first. Expo's modules keep their copies in the others.
const DIRECTORY_NAMES = ['exports', 'DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Print'];

export async function clearCaches(): Promise<void> {
  for (const name of DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
}

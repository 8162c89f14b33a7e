import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';

import { createFileService } from '@/device/files/createFileService';
import { clearCaches } from '@/device/storage/clearCaches';

jest.mock('expo-document-picker', () => ({}));
jest.mock('expo-print', () => ({}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));

beforeEach(() => jest.clearAllMocks());

it('deletes the last exported file', async () => {
  await createFileService().shareCsv('history.csv', 'Date');
  const [exportUri] = jest.mocked(shareAsync).mock.lastCall;

  await clearCaches();

  expect(new File(exportUri).exists).toBe(false);
});

it('clears both image caches', async () => {
  await clearCaches();

  expect(Image.clearDiskCache).toHaveBeenCalled();
  expect(Image.clearMemoryCache).toHaveBeenCalled();
});

import { ImageManipulator } from 'expo-image-manipulator';

import { compressPhoto } from '@/device/photos/compressPhoto';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const OPTIONS = { maxCount: 1, maxDimension: 1440, maxBase64Length: 8 };
const OVERSIZED_RESULT = { base64: 'A'.repeat(12) };

function mockImage(width: number, height: number) {
  const image = {
    width,
    height,
    saveAsync: jest.fn().mockResolvedValue({ base64: 'cGhvdG8=' }),
    release: jest.fn(),
  };
  const context = {
    resize: jest.fn(),
    renderAsync: jest.fn().mockResolvedValue(image),
    release: jest.fn(),
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return { image, context };
}

it.each([
  { shape: 'landscape', width: 4000, height: 3000, expectedWidth: 1440 },
  { shape: 'portrait', width: 3000, height: 4000, expectedWidth: 1080 },
  { shape: 'small', width: 640, height: 480, expectedWidth: 640 },
])('resizes a $shape photo to width $expectedWidth', async ({ width, height, expectedWidth }) => {
  const { context } = mockImage(width, height);

  await compressPhoto('file:///photo.heic', OPTIONS);

  expect(context.resize.mock.calls).toEqual([[{ width: expectedWidth }]]);
});

it('returns the photo as a base64 JPEG', async () => {
  const { image } = mockImage(640, 480);

  expect(await compressPhoto('file:///photo.heic', OPTIONS)).toBe('cGhvdG8=');
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8, base64: true });
});

it('lowers the quality and then the width until the result fits', async () => {
  const { image, context } = mockImage(4000, 3000);
  image.saveAsync.mockResolvedValueOnce(OVERSIZED_RESULT).mockResolvedValueOnce(OVERSIZED_RESULT);

  await compressPhoto('file:///photo.heic', OPTIONS);

  expect(image.saveAsync.mock.calls.map(([{ compress }]) => compress)).toEqual([0.8, 0.6, 0.6]);
  expect(context.resize.mock.calls.map(([{ width }]) => width)).toEqual([1440, 1440, 1080]);
});

it('rejects a photo that exceeds maxBase64Length at the lowest quality', async () => {
  mockImage(4000, 3000).image.saveAsync.mockResolvedValue(OVERSIZED_RESULT);

  await expect(compressPhoto('file:///photo.heic', OPTIONS)).rejects.toThrow('maxBase64Length 8');
});

it('releases the original and the resized image when encoding fails', async () => {
  const { image, context } = mockImage(4000, 3000);
  image.saveAsync.mockRejectedValue(new Error('Disk full'));

  await expect(compressPhoto('file:///photo.heic', OPTIONS)).rejects.toThrow('Disk full');

  expect(image.release).toHaveBeenCalledTimes(2);
  expect(context.release).toHaveBeenCalledTimes(2);
});

import * as ImagePicker from 'expo-image-picker';

import { createPhotoPicker } from '@/device/photos/createPhotoPicker';

jest.mock('expo-image-picker');
jest.mock('@/device/photos/compressPhoto', () => ({
  compressPhoto: async (uri: string) => `compressed ${uri}`,
}));

const imagePicker = jest.mocked(ImagePicker);
const OPTIONS = { maxCount: 3, maxDimension: 1440, maxBase64Length: 300_000 };
const picker = createPhotoPicker();

function buildResult(...uris: string[]) {
  return { canceled: false, assets: uris.map((uri) => ({ uri, width: 0, height: 0 })) };
}

beforeEach(() => {
  jest.clearAllMocks();
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  imagePicker.launchCameraAsync.mockResolvedValue(buildResult('camera.jpg'));
  imagePicker.launchImageLibraryAsync.mockResolvedValue(buildResult('a.heic', 'b.png'));
});

describe('gallery', () => {
  it('opens for up to maxCount images', async () => {
    await picker.pickPhotos('gallery', OPTIONS);

    expect(imagePicker.launchImageLibraryAsync).toHaveBeenCalledWith({
      mediaTypes: ['images'],
      allowsEditing: false,
      aspect: [1, 1],
      allowsMultipleSelection: true,
      selectionLimit: 3,
    });
  });

  it('opens for one cropped image when isSquare is set', async () => {
    await picker.pickPhotos('gallery', { ...OPTIONS, maxCount: 1, isSquare: true });

    expect(imagePicker.launchImageLibraryAsync).toHaveBeenCalledWith({
      mediaTypes: ['images'],
      allowsEditing: true,
      aspect: [1, 1],
      allowsMultipleSelection: false,
      selectionLimit: 1,
    });
  });

  it('requests no permission', async () => {
    await picker.pickPhotos('gallery', OPTIONS);

    expect(imagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
    expect(imagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });

  it('returns the compressed photos in order', async () => {
    expect(await picker.pickPhotos('gallery', OPTIONS)).toEqual({
      status: 'picked',
      photos: ['compressed a.heic', 'compressed b.png'],
    });
  });

  it('drops photos beyond maxCount', async () => {
    expect(await picker.pickPhotos('gallery', { ...OPTIONS, maxCount: 1 })).toEqual({
      status: 'picked',
      photos: ['compressed a.heic'],
    });
  });

  it('rejects a maxCount of 0, which the library treats as unlimited', async () => {
    await expect(picker.pickPhotos('gallery', { ...OPTIONS, maxCount: 0 })).rejects.toThrow(
      RangeError,
    );
  });

  it('reports a cancelled selection', async () => {
    imagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await picker.pickPhotos('gallery', OPTIONS)).toEqual({ status: 'cancelled' });
  });
});

describe('camera', () => {
  it('opens for still images', async () => {
    await picker.pickPhotos('camera', OPTIONS);

    expect(imagePicker.launchCameraAsync).toHaveBeenCalledWith({
      mediaTypes: ['images'],
      allowsEditing: false,
      aspect: [1, 1],
    });
  });

  it('stays closed when its permission is refused', async () => {
    imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await picker.pickPhotos('camera', OPTIONS)).toEqual({ status: 'denied' });
    expect(imagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  it('reports a refused storage permission as a denial', async () => {
    imagePicker.launchCameraAsync.mockRejectedValue(
      Object.assign(new Error('User rejected permissions'), {
        code: 'ERR_USER_REJECTED_PERMISSIONS',
      }),
    );

    expect(await picker.pickPhotos('camera', OPTIONS)).toEqual({ status: 'denied' });
  });

  it('is denied after a refusal, although Android would ask again', async () => {
    const permission = { status: 'denied', granted: false, canAskAgain: true };
    imagePicker.requestCameraPermissionsAsync.mockResolvedValue(permission);
    imagePicker.getCameraPermissionsAsync.mockResolvedValue(permission);

    await picker.pickPhotos('camera', OPTIONS);

    expect(await picker.isSourceDenied('camera')).toBe(true);
  });

  it.each([
    { status: 'granted', canAskAgain: true, expected: false },
    { status: 'undetermined', canAskAgain: true, expected: false },
    { status: 'denied', canAskAgain: true, expected: false },
    { status: 'denied', canAskAgain: false, expected: true },
  ])(
    'has isSourceDenied $expected when status is $status and canAskAgain is $canAskAgain',
    async ({ expected, ...permission }) => {
      imagePicker.getCameraPermissionsAsync.mockResolvedValue(permission);

      expect(await createPhotoPicker().isSourceDenied('camera')).toBe(expected);
    },
  );
});

describe('recoverPendingPhotos', () => {
  it('compresses the pending photos', async () => {
    imagePicker.getPendingResultAsync.mockResolvedValue(buildResult('camera.jpg'));

    expect(await picker.recoverPendingPhotos(OPTIONS)).toEqual(['compressed camera.jpg']);
  });

  it.each([null, { code: 'ERR_FAILED', message: 'Failed' }, { canceled: true, assets: null }])(
    'returns no photos for the result %j',
    async (result) => {
      imagePicker.getPendingResultAsync.mockResolvedValue(result);

      expect(await picker.recoverPendingPhotos(OPTIONS)).toEqual([]);
    },
  );
});

import type { PhotoPicker, PhotoSource } from '@/services/device/PhotoPicker';

export class FakeCameraPermission {
  private isDenied = false;

  setDenied(isDenied: boolean): void {
    this.isDenied = isDenied;
  }

  /** Returns `photoPicker` with its camera subject to this permission. */
  restrictPicker(photoPicker: PhotoPicker): PhotoPicker {
    const isSourceDenied = (source: PhotoSource): boolean => source === 'camera' && this.isDenied;
    return {
      isSourceDenied: async (source) => isSourceDenied(source),
      pickPhotos: async (source, options) =>
        isSourceDenied(source) ? { status: 'denied' } : photoPicker.pickPhotos(source, options),
      recoverPendingPhotos: (options) => photoPicker.recoverPendingPhotos(options),
    };
  }
}

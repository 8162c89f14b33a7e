import type {
  PhotoOptions,
  PhotoPicker,
  PhotoResult,
  PhotoSource,
} from '@/services/device/PhotoPicker';

export class FakePhotoPicker implements PhotoPicker {
  readonly deniedSources = new Set<PhotoSource>();
  /** What the user selects in the picker. An empty selection cancels it. */
  selectedPhotos = ['cGhvdG8='];
  pendingPhotos: string[] = [];

  async isSourceDenied(source: PhotoSource) {
    return this.deniedSources.has(source);
  }

  async pickPhotos(source: PhotoSource, { maxCount }: PhotoOptions): Promise<PhotoResult> {
    if (this.deniedSources.has(source)) return { status: 'denied' };
    if (this.selectedPhotos.length === 0) return { status: 'cancelled' };
    return { status: 'picked', photos: this.selectedPhotos.slice(0, maxCount) };
  }

  async recoverPendingPhotos() {
    return this.pendingPhotos.splice(0);
  }
}

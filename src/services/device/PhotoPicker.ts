export type PhotoSource = 'camera' | 'gallery';

export interface PhotoOptions {
  maxCount: number;
  /** The limit of the longer side, in pixels. */
  maxDimension: number;
  maxBase64Length: number;
  /** Lets the user crop to a square. Requires a `maxCount` of 1. */
  isSquare?: boolean;
}

export type PhotoResult =
  /** Each photo is a base64 JPEG without metadata and without a `data:` prefix. */
  { status: 'picked'; photos: string[] } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoPicker {
  /** Shows no prompt. */
  isSourceDenied(source: PhotoSource): Promise<boolean>;
  pickPhotos(source: PhotoSource, options: PhotoOptions): Promise<PhotoResult>;
  /** Returns, once, the photos of a pick during which Android destroyed the app's activity. */
  recoverPendingPhotos(options: PhotoOptions): Promise<string[]>;
}

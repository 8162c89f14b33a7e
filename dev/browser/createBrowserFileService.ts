import type { FileService } from '@/services/device/FileService';

export function createBrowserFileService(): FileService {
  return {};
}

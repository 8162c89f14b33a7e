import type { FileService } from '@/services/device/FileService';

export function createFileService(): FileService {
  return {};
}

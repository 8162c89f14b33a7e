import type { FileService, PickedFile } from '@/services/device/FileService';

export class FakeFileService implements FileService {
  /** The result of `pickFile`; null is a cancelled picker. */
  pickedFile: PickedFile | null = null;
  /** `content` is the text of a CSV or the HTML of a PDF. */
  readonly sharedFiles: { fileName: string; content: string }[] = [];

  setPickedText(text: string, overrides: Partial<PickedFile> = {}) {
    this.pickedFile = {
      name: 'weight.csv',
      sizeBytes: text.length,
      readText: async () => text,
      ...overrides,
    };
  }

  async pickFile() {
    return this.pickedFile;
  }

  async shareCsv(fileName: string, text: string) {
    this.sharedFiles.push({ fileName, content: text });
  }

  async sharePdf(fileName: string, html: string) {
    this.sharedFiles.push({ fileName, content: html });
  }
}

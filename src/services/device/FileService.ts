export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Can be called once. May reject if the content is not UTF-8. */
  readText(): Promise<string>;
}

export interface FileService {
  /** Opens the system's file picker. Returns null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Writes `text` to `fileName` and opens the share sheet. */
  shareCsv(fileName: string, text: string): Promise<void>;
  /** Renders `html` to the PDF `fileName` and opens the share sheet. */
  sharePdf(fileName: string, html: string): Promise<void>;
}

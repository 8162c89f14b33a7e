import { getDocumentAsync } from 'expo-document-picker';

import type { FileService, PickedFile } from '@/services/device/FileService';

async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  const file = assets?.[0]?.file;
  return file ? { name: file.name, sizeBytes: file.size, readText: () => file.text() } : null;
}

async function downloadCsv(fileName: string, text: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

async function printHtml(fileName: string, html: string): Promise<void> {
  const frame = document.createElement('iframe');
  frame.title = fileName;
  frame.srcdoc = html;
  frame.style.cssText = 'position: fixed; visibility: hidden';
  frame.addEventListener('load', () => {
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow?.print();
  });
  document.body.append(frame);
}

/** A browser has no share sheet: a CSV is downloaded, and a PDF opens the print dialog. */
export function createBrowserFileService(): FileService {
  return { pickFile, shareCsv: downloadCsv, sharePdf: printHtml };
}

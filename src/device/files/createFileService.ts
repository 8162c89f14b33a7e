import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { PAGE_LAYOUT } from '@/domain/importExport/pdf/pageLayout';
import type { FileService, PickedFile } from '@/services/device/FileService';

export const EXPORT_DIRECTORY_NAME = 'exports';

async function pickFile(): Promise<PickedFile | null> {
  // No type filter: Android providers report CSV files under many MIME types.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (asset === undefined) return null;

  const cachedCopy = new File(asset.uri);
  return {
    name: asset.name,
    sizeBytes: asset.size ?? cachedCopy.size,
    readText: () => cachedCopy.text().finally(() => cachedCopy.delete()),
  };
}

/**
 * Also deletes the previous export. It cannot be deleted when its share sheet closes, because the
 * receiving app on Android may read it later.
 */
function prepareExportFile(fileName: string): File {
  const exportDirectory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  if (exportDirectory.exists) exportDirectory.delete();
  exportDirectory.create();
  return new File(exportDirectory, fileName);
}

async function shareCsv(fileName: string, text: string): Promise<void> {
  const file = prepareExportFile(fileName);
  file.create();
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

async function sharePdf(fileName: string, html: string): Promise<void> {
  const { width, height, margin } = PAGE_LAYOUT;
  // iOS applies `margins`; Android applies the @page rule in `html`.
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  // Without `textZoom`, Android's WebView scales the text by the phone's font size setting.
  const { uri } = await printToFileAsync({ html, width, height, margins, textZoom: 100 });
  const file = prepareExportFile(fileName);
  await new File(uri).move(file);
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}

export function createFileService(): FileService {
  return { pickFile, shareCsv, sharePdf };
}

import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createFileService } from '@/device/files/createFileService';

// expo-file-system runs on the in-memory native module that it ships for Jest.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const fileService = createFileService();

function writeCacheFile(fileName: string, text: string) {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(text);
  return file;
}

function pickCachedCopy({ uri }: File) {
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri, name: 'weight.csv', lastModified: 0 }] });
  return fileService.pickFile();
}

function getSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall[0]);
}

it('returns null when the picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await fileService.pickFile()).toBeNull();
});

it('measures a picked file whose provider reports no size', async () => {
  expect(await pickCachedCopy(writeCacheFile('copy', 'Date'))).toMatchObject({
    name: 'weight.csv',
    sizeBytes: 4,
  });
});

it('deletes the cached copy after reading it', async () => {
  const cachedCopy = writeCacheFile('copy', 'Date');
  const pickedFile = await pickCachedCopy(cachedCopy);

  expect(await pickedFile.readText()).toBe('Date');
  expect(cachedCopy.exists).toBe(false);
});

it('shares a CSV with its name, type and text', async () => {
  await fileService.shareCsv('history.csv', 'Date,Weight');

  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/\/history\.csv$/), {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  });
  expect(await getSharedFile().text()).toBe('Date,Weight');
});

it('deletes the previous export', async () => {
  await fileService.shareCsv('first.csv', 'Date');
  const firstFile = getSharedFile();

  await fileService.shareCsv('second.csv', 'Date');

  expect(firstFile.exists).toBe(false);
});

describe('sharePdf', () => {
  beforeEach(async () => {
    const { uri } = writeCacheFile('printed.pdf', '%PDF');
    jest.mocked(printToFileAsync).mockResolvedValue({ uri, numberOfPages: 1 });
    await fileService.sharePdf('report.pdf', '<p>Report</p>');
  });

  it('prints on A4 with margins', () => {
    expect(jest.mocked(printToFileAsync).mock.lastCall[0]).toMatchObject({
      html: '<p>Report</p>',
      width: 595,
      height: 842,
      margins: { top: 36, right: 36, bottom: 36, left: 36 },
    });
  });

  it('prints independently of the system font scale', () => {
    expect(jest.mocked(printToFileAsync).mock.lastCall[0].textZoom).toBe(100);
  });

  it('shares the printed file under fileName', async () => {
    expect(getSharedFile().name).toBe('report.pdf');
    expect(await getSharedFile().text()).toBe('%PDF');
  });
});

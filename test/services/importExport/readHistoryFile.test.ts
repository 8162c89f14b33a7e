import { loadHistory, readHistoryFile } from '@/services/importExport/readHistoryFile';

it.each([
  ['weight.csv', 21_000_000, 'too_large'],
  ['export.ZIP', 90_000_000, 'archive'],
  ['weight.xlsx', 9_000, 'workbook'],
])('rejects %s of %d bytes as %s without reading it', async (name, sizeBytes, reason) => {
  const readText = jest.fn();

  expect(await readHistoryFile({ name, sizeBytes, readText })).toEqual({
    status: 'rejected',
    reason,
  });
  expect(readText).not.toHaveBeenCalled();
});

it('recognizes a ZIP file that has no extension', async () => {
  const file = { name: 'export', sizeBytes: 4, readText: async () => 'PK\x03\x04' };

  expect(await readHistoryFile(file)).toEqual({ status: 'rejected', reason: 'archive' });
});

it('separates the people of a Zepp Life file by height', async () => {
  const text = 'timestamp,weight,height,fatRate\n1747464543,81.2,182,20\n1747464643,25.4,128,0';

  expect(await loadHistory(text, {})).toMatchObject({
    people: [{ heightCm: 182 }, { heightCm: 128 }],
  });
});

import { loadDraft } from '@/services/community/loadDraft';
import { setDraftPhotos } from '@/services/community/storedDraft';
import type { Database } from '@/services/database/Database';

import { FakePhotoPicker } from '../../support/FakePhotoPicker';
import { openTestDatabase } from '../../support/openTestDatabase';

let database: Database;
let photoPicker: FakePhotoPicker;

beforeEach(async () => {
  database = await openTestDatabase();
  photoPicker = new FakePhotoPicker();
  photoPicker.pendingPhotos = ['pending'];
});

it('ignores a pending photo that another screen requested', async () => {
  expect(await loadDraft(database, photoPicker)).toEqual({ text: '', photos: [] });
});

it('stores a recovered photo, which the picker returns only once', async () => {
  await database.write((transaction) => setDraftPhotos(transaction, ['stored']));
  await loadDraft(database, photoPicker);

  expect((await loadDraft(database, photoPicker)).photos).toEqual(['stored', 'pending']);
});

it('returns the stored photos when the pending photo is unreadable', async () => {
  await database.write((transaction) => setDraftPhotos(transaction, ['stored']));
  jest.spyOn(photoPicker, 'recoverPendingPhotos').mockRejectedValue(new Error('Decoding failed'));

  expect((await loadDraft(database, photoPicker)).photos).toEqual(['stored']);
});

import { screen } from '@testing-library/react-native';

import { setDraftPhotos, setDraftText } from '@/services/community/storedDraft';

import { advanceClock } from '../../support/fakeClock';
import { app } from '../../support/historyFixture';
import { openTab, pressButton } from '../../support/userActions';

const DRAFT_WARNING = /Your unpublished post will be deleted/;

async function openSignOutDialog({ text = '', photos = [] as string[] }) {
  await app.launchSignedIn();
  await app.session.database.write(async (transaction) => {
    await setDraftText(transaction, text);
    await setDraftPhotos(transaction, photos);
  });
  await openTab('Me');
  await pressButton('Account');
  await advanceClock(1_000);
  await pressButton('Sign out');
  return screen.findByText(/history is backed up/);
}

it.each([{ text: 'First run' }, { photos: ['cGhvdG8='] }])(
  'warns that signing out deletes the draft %j',
  async (draft) => {
    expect(await openSignOutDialog(draft)).toHaveTextContent(DRAFT_WARNING);
  },
);

it('does not warn about a blank draft', async () => {
  expect(await openSignOutDialog({ text: ' ' })).not.toHaveTextContent(DRAFT_WARNING);
});

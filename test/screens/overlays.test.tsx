import { act, screen } from '@testing-library/react-native';

import { showErrorToast, showToast } from '@/store/toastStore';
import type { Profile } from '@/types/profile';

import { advanceClock, installFakeClock } from '../support/fakeClock';
import { TestApp } from '../support/TestApp';
import { pressButton } from '../support/userActions';

const SHEET_TITLE = 'Your scale';

let app: TestApp;
let owner: Profile;

beforeEach(async () => {
  installFakeClock();
  app = new TestApp();
  owner = app.addProfile();
  await app.launchSignedIn();
});

async function openSheet() {
  await pressButton(/^Scale:/);
  await screen.findByText(SHEET_TITLE);
}

describe('a sheet whose screen loses focus', () => {
  beforeEach(async () => {
    await openSheet();
    await act(async () =>
      app.services.notificationService.tapNotification({ type: 'goal', profileId: owner.id }),
    );
  });

  it('is dismissed', () => {
    expect(screen.queryAllByText(SHEET_TITLE, { includeHiddenElements: true }).length).toBe(0);
  });

  it('is presented again when the screen regains focus', async () => {
    await pressButton('Back');

    expect(await screen.findByText(SHEET_TITLE)).toBeOnTheScreen();
  });
});

describe('a toast with an action', () => {
  const action = { label: 'Change', onPress: () => {} };

  it('can be dismissed', async () => {
    act(() => showToast('Saved to Priya', action));

    await pressButton('Dismiss message');

    expect(screen.queryByText('Saved to Priya')).not.toBeOnTheScreen();
  });

  it('does not expire while a sheet covers it', async () => {
    await openSheet();
    act(() => showToast('Saved to Priya', action));

    await advanceClock(9_000);

    expect(screen.getByText('Saved to Priya')).toBeOnTheScreen();
  });

  it('expires after the sheet closes', async () => {
    await openSheet();
    act(() => showToast('Saved to Priya', action));
    await pressButton('Done');
    await advanceClock(1_000);

    await advanceClock(8_000);

    expect(screen.queryByText('Saved to Priya')).not.toBeOnTheScreen();
  });
});

it('keeps an error toast while a sheet covers it', async () => {
  await openSheet();
  act(() => showErrorToast('Not saved'));

  await advanceClock(9_000);

  expect(screen.getByText('Not saved')).toBeOnTheScreen();
});

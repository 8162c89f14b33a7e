import { screen, waitFor } from '@testing-library/react-native';

import { TestApp } from '../../support/TestApp';
import { enterText, openTab, pressButton } from '../../support/userActions';

let app: TestApp;

beforeEach(async () => {
  app = new TestApp();
  app.addMeasurement(app.addProfile({ name: 'Daniel' }));
  app.addScale();
  await app.launchSignedIn();
  await openTab('Me');
  await pressButton('Account');
});

async function renameOwner(name: string) {
  await pressButton('Edit profile');
  await enterText('Name', name);
  await pressButton('Save');
}

async function signOutWithPendingRename() {
  await app.setOffline(true);
  await renameOwner('Dan');
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await screen.findByLabelText('Email');
  await app.setOffline(false);
}

function getServerOwnerName() {
  return app.serverAccount.listRows('profile')[0].name;
}

it('shows the email address', async () => {
  expect(await screen.findByText('daniel@example.com')).toBeOnTheScreen();
});

describe('sync status', () => {
  it('uploads pending changes on Sync now', async () => {
    app.api.setOffline(true);
    await renameOwner('Dan');
    await screen.findByText('1 change waiting');
    app.api.setOffline(false);

    await pressButton('Sync now');

    expect(await screen.findByText('Synced')).toBeOnTheScreen();
    expect(getServerOwnerName()).toBe('Dan');
  });

  it('uploads failed changes on Retry', async () => {
    app.api.failNextRequest('PUT /profiles', 400, 'invalid_request');
    await renameOwner('Dan');
    await screen.findByText('1 change failed');

    await pressButton('Retry');

    expect(await screen.findByText('Up to date')).toBeOnTheScreen();
    expect(getServerOwnerName()).toBe('Dan');
  });
});

describe('signing out', () => {
  it('says that unsynced changes stay on the phone', async () => {
    await app.setOffline(true);
    await renameOwner('Dan');

    await pressButton('Sign out');

    expect(await screen.findByText(/has 1 change .* Your data stays here/)).toBeOnTheScreen();
  });

  it('says that an unassigned reading stays on the phone', async () => {
    await app.emitFrame({ weightKg: 50, stable: true, impedanceOhm: 500 });
    await pressButton('Decide later');

    await pressButton('Sign out');

    expect(await screen.findByText(/has 1 reading .* Your data stays here/)).toBeOnTheScreen();
  });

  it('uploads pending changes after the next sign-in', async () => {
    await signOutWithPendingRename();

    await app.submitSignIn();
    await screen.findByRole('button', { name: 'Home' });
    await app.syncNow();

    expect(getServerOwnerName()).toBe('Dan');
  });

  it('neither shows nor uploads pending changes for another account', async () => {
    const otherEmail = 'maya@example.com';
    await signOutWithPendingRename();

    await app.submitSignIn(otherEmail);

    expect(await screen.findByText('About you')).toBeOnTheScreen();
    expect(app.api.getAccount(otherEmail).listChanges()).toEqual([]);
    expect(getServerOwnerName()).toBe('Daniel');
  });
});

describe('deleting the account', () => {
  async function confirmDeletion() {
    await pressButton('Delete account');
    await pressButton('Delete everything');
  }

  it('deletes the data and returns to Sign-in', async () => {
    await confirmDeletion();

    expect(
      await screen.findByText('Your account and its data have been deleted.'),
    ).toBeOnTheScreen();
    expect(app.serverAccount.listChanges()).toEqual([]);
  });

  it('clears the caches', async () => {
    app.services.clearCaches.mockClear();

    await confirmDeletion();

    await waitFor(() => expect(app.services.clearCaches).toHaveBeenCalledTimes(1));
  });

  it('reports the deletion when a second attempt follows a lost response', async () => {
    app.api.dropNextResponse('DELETE /account');
    await confirmDeletion();
    await screen.findByText(/couldn’t reach Kinscale to delete/);

    await pressButton('Delete everything');

    expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
  });

  it('is disabled while offline', async () => {
    await app.setOffline(true);

    expect(await screen.findByText(/Connect to the internet/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Delete account' })).toBeDisabled();
  });

  it('reports an unreachable server', async () => {
    app.api.setOffline(true);

    await confirmDeletion();

    expect(await screen.findByText(/couldn’t reach Kinscale to delete/)).toBeOnTheScreen();
  });

  it('reports a server error and stays signed in', async () => {
    app.api.failNextRequest('DELETE /account');

    await confirmDeletion();

    expect(await screen.findByText(/Your account couldn’t be deleted/)).toBeOnTheScreen();
    expect(app.session.email).toBe(app.email);
  });
});

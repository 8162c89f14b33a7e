import { act, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import type { HttpClient } from '@/services/api/createHttpClient';
import { listPosts } from '@/services/api/posts';

import { expectTextToDisappear } from '../../support/expectTextToDisappear';
import type { TestApp } from '../../support/TestApp';
import { enterText, pressButton } from '../../support/userActions';
import { createCommunityFixture, openCommunity, restartInCommunity } from './communityFixture';

let app: TestApp;
let daniel: HttpClient;

beforeEach(async () => {
  ({ app, daniel } = await createCommunityFixture());
  await openCommunity(app);
  await pressButton('New post');
  await screen.findByLabelText('Your story');
});

async function fillDraft(text = 'First run') {
  await enterText('Your story', text);
  await pressButton('Gallery');
  await screen.findByText('1 of 4 photos');
}

async function publishAndWaitForFeed() {
  await pressButton('Publish');
  await screen.findAllByLabelText('Options for Daniel’s post');
}

async function openKeyboard() {
  const endCoordinates = { screenX: 0, screenY: 544, width: 390, height: 300 };
  await act(async () => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates }));
}

async function restartInComposer() {
  await restartInCommunity(app);
  await pressButton('New post');
}

it('shows the published post in the feed, with emoji and HTML as text', async () => {
  await fillDraft('<b>First run</b> 🎉');

  await publishAndWaitForFeed();

  expect(screen.getByText('<b>First run</b> 🎉')).toBeOnTheScreen();
});

it('starts empty after a post is published', async () => {
  await fillDraft();
  await publishAndWaitForFeed();

  await pressButton('New post');

  expect(await screen.findByLabelText('Your story')).toHaveDisplayValue('');
  expect(screen.queryByLabelText('Remove photo 1')).toBeNull();
});

it('explains what the community sees only before the first post', async () => {
  await screen.findByText('What the community sees');
  await fillDraft();
  await publishAndWaitForFeed();

  await pressButton('New post');

  await screen.findByText('Visible to all members');
  expect(screen.queryByText('What the community sees')).toBeNull();
});

it('opens the community rules', async () => {
  await pressButton('Community rules');

  expect(await screen.findByRole('heading', { name: /community rules/i })).toBeOnTheScreen();
});

it('requires a photo and text', async () => {
  await pressButton('Publish');

  expect(await screen.findByText('Add at least one photo.')).toBeOnTheScreen();
  expect(screen.getByText('Write a few words to go with your photos.')).toBeOnTheScreen();
});

it('counts an emoji as one character', async () => {
  await enterText('Your story', 'Go 🎉');

  expect(screen.getByText('4 / 1000')).toBeOnTheScreen();
});

it('refuses text beyond 1,000 characters', async () => {
  await fillDraft('a'.repeat(1002));

  await pressButton('Publish');

  expect(await screen.findByText('Shorten this by 2 characters.')).toBeOnTheScreen();
  expect(app.api.requests.map(({ endpoint }) => endpoint)).not.toContain('POST /posts');
});

it('accepts at most four photos', async () => {
  await fillDraft();
  app.services.photoPicker.selectedPhotos = ['MQ==', 'Mg==', 'Mw==', 'NA=='];

  await pressButton('Gallery');

  expect(await screen.findByText('4 of 4 photos')).toBeOnTheScreen();
  expect(screen.queryByText('Gallery')).toBeNull();
});

it('removes a photo', async () => {
  await fillDraft();

  await pressButton('Remove photo 1');

  await expectTextToDisappear('1 of 4 photos');
});

it('offers only the gallery after the camera is denied', async () => {
  app.services.photoPicker.deniedSources.add('camera');

  await pressButton('Camera');

  await expectTextToDisappear('Camera');
  expect(screen.getByText('Gallery')).toBeOnTheScreen();
});

it('restores the draft after a restart', async () => {
  await fillDraft();

  await restartInComposer();

  expect(await screen.findByLabelText('Your story')).toHaveDisplayValue('First run');
  expect(screen.getByText('1 of 4 photos')).toBeOnTheScreen();
});

it('recovers the photo when the app is destroyed while the camera is open', async () => {
  const pickPhotos = jest
    .spyOn(app.services.photoPicker, 'pickPhotos')
    .mockResolvedValue({ status: 'cancelled' });
  await pressButton('Camera');
  await waitFor(() => expect(pickPhotos).toHaveBeenCalled());
  app.services.photoPicker.pendingPhotos = ['cGhvdG8='];

  await restartInComposer();

  expect(await screen.findByText('1 of 4 photos')).toBeOnTheScreen();
});

it('continues the upload after the screen is closed', async () => {
  await fillDraft();
  const pausedRequest = app.api.pauseNextRequest('POST /posts');
  await pressButton('Publish');
  await screen.findByRole('progressbar', { name: 'Upload progress' });
  await pressButton('Back');

  await app.resumeRequest(pausedRequest);

  expect(await screen.findByText('First run')).toBeOnTheScreen();
});

it('tells a suspended account why it cannot publish', async () => {
  app.api.suspendAccount(app.email);
  await fillDraft();

  await pressButton('Publish');

  expect(await screen.findByText(/Your account is suspended from posting/)).toBeOnTheScreen();
});

it('reports a failure when the keyboard opened during the upload', async () => {
  await fillDraft();
  const pausedRequest = app.api.pauseNextRequest('POST /posts');
  await pressButton('Publish');
  await screen.findByRole('progressbar', { name: 'Upload progress' });
  await openKeyboard();
  app.api.suspendAccount(app.email);

  await app.resumeRequest(pausedRequest);

  expect(await screen.findByText(/Your draft is saved/)).toBeOnTheScreen();
});

it('publishes once when a lost response is retried after a restart', async () => {
  await fillDraft();
  app.api.dropNextResponse('POST /posts');
  await pressButton('Publish');
  await screen.findByText(/Your draft is saved/);
  await restartInComposer();
  await screen.findByText('Your earlier try got through');

  await publishAndWaitForFeed();

  expect((await listPosts(daniel)).items).toMatchObject([{ text: 'First run' }]);
  expect(screen.getAllByText('First run')).toHaveLength(1);
});

it('discards the draft after a confirmation', async () => {
  await fillDraft();

  await pressButton('Discard draft');
  await pressButton('Discard');

  await pressButton('New post');
  expect(await screen.findByLabelText('Your story')).toHaveDisplayValue('');
});

describe('notification permission', () => {
  let requestPermission: jest.SpyInstance;

  beforeEach(() => {
    // Android offers the prompt again after one refusal.
    requestPermission = jest
      .spyOn(app.services.notificationService, 'requestPermission')
      .mockResolvedValue('requestable');
  });

  it('is requested after the first post', async () => {
    await fillDraft();
    expect(requestPermission).not.toHaveBeenCalled();

    await publishAndWaitForFeed();

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  it('is not requested after a later post', async () => {
    await fillDraft();
    await publishAndWaitForFeed();
    requestPermission.mockClear();
    await pressButton('New post');
    await fillDraft('Second run');

    await publishAndWaitForFeed();

    expect(requestPermission).not.toHaveBeenCalled();
  });

  it('is not requested while community activity is switched off', async () => {
    app.addNotificationPrefs({ communityOn: false });
    await app.syncNow();
    await fillDraft();

    await publishAndWaitForFeed();

    expect(requestPermission).not.toHaveBeenCalled();
  });
});

import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { advanceClock } from '../support/fakeClock';
import { addWeight, app } from '../support/historyFixture';
import { openTab, pressButton } from '../support/userActions';
import { emitWeighIn, launchHome } from './home/homeActions';

const CHOOSER_HEADING = { name: 'Whose 50.0 kg is this?' };

async function openMeScreen(rowName: RegExp) {
  await openTab('Me');
  await pressButton(rowName);
}

async function openProductPage() {
  const shopUrl = 'https://shop.example.com/scale';
  app.api.setProducts([
    { id: 'scale', title: 'Scale', priceText: '£17.99', imageUrl: `${shopUrl}.png`, shopUrl },
  ]);
  await openMeScreen(/^Shop/);
  await fireEventAsync.press(await screen.findByRole('link', { name: 'Scale, £17.99' }));
}

async function openShareSheet() {
  await openMeScreen(/^Import and export/);
  await pressButton(/^PDF report/);
}

async function openFilePicker() {
  await openMeScreen(/^Import and export/);
  await pressButton('Import history');
  await pressButton('Choose a file');
}

async function openGallery() {
  await openMeScreen(/^Account$/);
  await pressButton('Edit profile');
  await pressButton('Add a photo');
  await pressButton('Choose from gallery');
}

async function openHealthPrompt() {
  await openMeScreen(/^Linked Apps/);
  await pressButton('Connect');
}

describe.each([
  ['linkOpener', 'openWebPage', openProductPage, undefined],
  ['fileService', 'sharePdf', openShareSheet, undefined],
  ['fileService', 'pickFile', openFilePicker, null],
  ['photoPicker', 'pickPhotos', openGallery, { status: 'cancelled' }],
  ['healthSink', 'requestAccess', openHealthPrompt, { status: 'denied' }],
])('the system modal of %s.%s', (serviceName, methodName, openSystemModal, result) => {
  it('defers the profile chooser until it closes', async () => {
    let closeSystemModal: () => void;
    const serviceMethod = jest
      .spyOn(app.services[serviceName], methodName)
      .mockReturnValue(new Promise((resolve) => (closeSystemModal = () => resolve(result))));
    addWeight('2026-05-20T07:00', 80);
    await launchHome(app);
    await openSystemModal();
    await waitFor(() => expect(serviceMethod).toHaveBeenCalled());

    await emitWeighIn(app, 50);
    await advanceClock(5_000);
    expect(screen.queryAllByRole('heading', CHOOSER_HEADING).length).toBe(0);

    await act(async () => closeSystemModal());
    expect(await screen.findByRole('heading', CHOOSER_HEADING)).toBeOnTheScreen();
  });
});

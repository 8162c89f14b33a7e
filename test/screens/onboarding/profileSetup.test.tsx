import { screen } from '@testing-library/react-native';

import { TestApp } from '../../support/TestApp';
import { enterText, fillProfileForm, pressButton, selectOption } from '../../support/userActions';

let app: TestApp;

beforeEach(async () => {
  app = new TestApp();
  app.launch();
  await app.submitSignIn();
});

async function submitAndGetServerProfile() {
  await pressButton('Continue');
  await screen.findByText('Pair your scale');
  await app.syncNow();
  return app.serverAccount.listRows('profile')[0];
}

it('opens Pair Scale when the profile is complete', async () => {
  await fillProfileForm();

  await pressButton('Continue');

  expect(await screen.findByText('Pair your scale')).toBeOnTheScreen();
});

it('saves the first profile as the owner', async () => {
  await fillProfileForm({ name: ' Daniel ', sex: 'Male', height: '175' });

  expect(await submitAndGetServerProfile()).toMatchObject({
    name: 'Daniel',
    sex: 'male',
    heightCm: 175,
    isOwner: true,
  });
});

it('saves the chosen photo', async () => {
  await fillProfileForm();
  await pressButton('Add a photo');
  await pressButton('Choose from gallery');
  await screen.findByLabelText('Change photo');

  const profile = await submitAndGetServerProfile();

  expect(profile.photoThumb).toBe(app.services.photoPicker.selectedPhotos[0]);
});

it('converts a height in feet and inches', async () => {
  await fillProfileForm();
  await selectOption('ft');
  await enterText('Height (in)', '11');

  expect((await submitAndGetServerProfile()).heightCm).toBe(180.3);
});

it('limits the birth day to the length of the selected month', async () => {
  await pressButton(/^Birth date/);
  await selectOption('30');
  await selectOption('1996');
  await selectOption('Feb');

  await pressButton('Done');

  expect(await screen.findByText('29 Feb 1996')).toBeOnTheScreen();
});

it('shows the height range beside an invalid height', async () => {
  await fillProfileForm({ height: '99' });

  await pressButton('Continue');

  expect(await screen.findByText('Enter a height between 100 and 220 cm.')).toBeOnTheScreen();
});

it('says that the app is not a medical device', async () => {
  expect(await screen.findByText(/not a medical device/)).toBeOnTheScreen();
});

it('opens Sources in one tap', async () => {
  await pressButton('Sources');

  expect(await screen.findByRole('heading', { name: 'Sources' })).toBeOnTheScreen();
});

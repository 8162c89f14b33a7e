import { screen } from '@testing-library/react-native';

import { METRIC_EXPLANATIONS } from '@/constants/metricExplanations';
import { METRIC_KEYS } from '@/constants/metrics';

import { TestApp } from '../../support/TestApp';
import { openTab, pressButton } from '../../support/userActions';

let app: TestApp;

beforeEach(() => {
  process.env.EXPO_PUBLIC_SUPPORT_EMAIL = 'help@kinscale.example';
  app = new TestApp();
});

async function openScreenFromMe(rowTitle: string) {
  app.addProfile();
  await app.launchSignedIn();
  await openTab('Me');
  await pressButton(rowTitle);
}

describe('Sources', () => {
  it('lists the formula and band of every metric, one tap from Me', async () => {
    await openScreenFromMe('Sources');

    for (const key of METRIC_KEYS) {
      expect(screen.getByText(METRIC_EXPLANATIONS[key].method)).toBeOnTheScreen();
      expect(screen.getByText(METRIC_EXPLANATIONS[key].bandSource)).toBeOnTheScreen();
    }
  });

  it('is one tap from Profile Setup', async () => {
    app.launch();
    await app.submitSignIn();
    await screen.findByText('About you');

    await pressButton('Sources');

    expect(await screen.findByText(METRIC_EXPLANATIONS.fatPct.method)).toBeOnTheScreen();
  });

  it('opens a cited publication', async () => {
    await openScreenFromMe('Sources');

    await pressButton('Mifflin 1990');

    expect(app.services.linkOpener.openWebPage).toHaveBeenCalledWith(
      'https://doi.org/10.1093/ajcn/51.2.241',
    );
  });
});

describe('About', () => {
  it.each([
    ['Medical notice', 'Implants and pregnancy'],
    ['Community rules', 'Reporting and blocking'],
    ['Terms of use', 'What you post'],
    ['Privacy policy', 'What is on your phone'],
  ])('opens %s', async (title, expectedHeading) => {
    await openScreenFromMe('About');

    await pressButton(title);

    expect(await screen.findByText(expectedHeading)).toBeOnTheScreen();
  });

  it('starts an email to the configured support address', async () => {
    await openScreenFromMe('About');

    await pressButton('Contact support');

    expect(app.services.linkOpener.composeEmail).toHaveBeenCalledWith('help@kinscale.example');
  });

  it('shows the support address when the phone has no mail app', async () => {
    app.services.linkOpener.composeEmail.mockRejectedValue(new Error('No mail app is installed'));
    await openScreenFromMe('About');

    await pressButton('Contact support');

    expect(await screen.findByText(/Write to help@kinscale\.example/)).toBeOnTheScreen();
  });
});

it('shows the privacy policy while signed out', async () => {
  app.launch();

  await pressButton('Privacy policy');

  expect(await screen.findByText('What your account holds')).toBeOnTheScreen();
});

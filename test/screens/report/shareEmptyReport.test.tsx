import { screen } from '@testing-library/react-native';

import { useToastStore } from '@/store/toastStore';

import { app } from '../../support/historyFixture';
import { openTab, pressButton } from '../../support/userActions';

it('reports sharing a period without measurements as an error', async () => {
  await app.launchSignedIn();
  await openTab('Report');

  await pressButton('Share report');
  await pressButton(/^PDF report/);

  await screen.findByText('No measurements to share in this period.');
  expect(useToastStore.getState().toast?.isError).toBe(true);
});

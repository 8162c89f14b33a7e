import { screen } from '@testing-library/react-native';

import { advanceClock } from '../../support/fakeClock';
import { app } from '../../support/historyFixture';
import { emitLiveWeight, launchHome } from './homeActions';

it('eases to a new live weight from the displayed one', async () => {
  await launchHome(app);
  await emitLiveWeight(app, 70);
  await advanceClock(1000);

  await emitLiveWeight(app, 72);
  await advanceClock(100);

  expect(screen.getByText(/^7[01]\.\d kg$/)).toBeOnTheScreen();
});

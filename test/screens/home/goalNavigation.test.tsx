import { act, screen } from '@testing-library/react-native';

import type { Profile } from '@/types/profile';

import { addWeight, app, daniel } from '../../support/historyFixture';
import { enterText, pressButton } from '../../support/userActions';
import { emitWeighIn, launchHome } from './homeActions';

const TARGET_LABEL = 'Target weight (kg)';

let priya: Profile;

beforeEach(async () => {
  addWeight('2026-05-01T07:00', 80);
  priya = app.addProfile({ name: 'Priya' });
  app.addMeasurement(priya, { weightKg: 61 });
  app.addGoal(priya, { startKg: 65, targetKg: 60 });
  await launchHome(app);
  await pressButton(/^Set a goal/);
  await enterText(TARGET_LABEL, '75');
});

function tapGoalNotification({ id }: Profile) {
  return act(async () =>
    app.services.notificationService.tapNotification({ type: 'goal', profileId: id }),
  );
}

it('keeps a typed target while a notification opens another profile’s goal', async () => {
  await tapGoalNotification(priya);
  await screen.findByRole('heading', { name: 'Priya’s goal' });

  await pressButton('Back');

  expect(screen.getByLabelText(TARGET_LABEL)).toHaveDisplayValue('75');
});

it('keeps a typed target while another profile sets a new goal', async () => {
  await emitWeighIn(app, 59.8);
  await pressButton('Set a new goal');
  await screen.findByRole('heading', { name: 'Priya’s goal' });

  await pressButton('Back');

  expect(screen.getByLabelText(TARGET_LABEL)).toHaveDisplayValue('75');
});

it('stays on the open goal for a notification about the same profile', async () => {
  await tapGoalNotification(daniel);

  expect(screen.getByLabelText(TARGET_LABEL)).toHaveDisplayValue('75');
});

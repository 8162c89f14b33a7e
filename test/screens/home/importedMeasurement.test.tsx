import { screen } from '@testing-library/react-native';

import { addWeight, app } from '../../support/historyFixture';
import { pressButton } from '../../support/userActions';
import { launchHome } from './homeActions';

it.each([
  ['Body fat', 'From the file that you imported.'],
  ['BMI', /Quetelet’s index/],
])('explains %s of an imported measurement with %p', async (label, expectedText) => {
  addWeight('2026-05-01T07:00', 72, { source: 'import', impedanceOhm: null, fatPct: 20 });
  await launchHome(app);
  await pressButton('Details');

  await pressButton(new RegExp(`^${label}, .*normal range`));

  await screen.findByText('How it’s worked out');
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { app, daniel } from '../../support/historyFixture';
import { enterText, pressButton, selectOption } from '../../support/userActions';
import { launchHome, syncMeasurements } from './homeActions';

describe('a typed weight whose profile is deleted on another phone', () => {
  beforeEach(async () => {
    const priya = app.addProfile({ name: 'Priya' });
    await launchHome(app);
    await pressButton('Enter a weight');
    await enterText('Weight (kg)', '60.5');
    await pressButton('Profile, Daniel');
    await selectOption('Priya');
    app.serverAccount.deleteRow('profile', priya.id);
    await app.syncNow();
    await screen.findByText('Priya’s profile was deleted. Choose another one.');
  });

  it('cannot be saved', () => {
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('is saved to a profile that the user then chooses', async () => {
    await pressButton('Profile, Choose');
    await selectOption('Daniel');

    await pressButton('Save');

    await screen.findByText('Weight saved');
    expect(await syncMeasurements(app)).toMatchObject([{ profileId: daniel.id, weightKg: 60.5 }]);
  });
});

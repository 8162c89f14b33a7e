import { act, fireEvent, screen } from '@testing-library/react-native';

import { listProfiles } from '@/services/database/profiles';

import { TestApp } from '../../support/TestApp';
import { fillProfileForm } from '../../support/userActions';

it('creates one profile for a double tap on Continue', async () => {
  const app = new TestApp();
  app.launch();
  await app.submitSignIn();
  await fillProfileForm();
  const button = screen.getByRole('button', { name: 'Continue' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await screen.findByText('Pair your scale');
  expect(await app.session.database.read(listProfiles)).toHaveLength(1);
});

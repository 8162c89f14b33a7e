import { screen } from '@testing-library/react-native';

import { TestApp } from '../../support/TestApp';
import { enterText, selectOption } from '../../support/userActions';

beforeEach(async () => {
  const app = new TestApp();
  app.launch();
  await app.submitSignIn();
  await enterText('Height (cm)', '176');
  await selectOption('ft');
});

it('restores the centimetres after a switch to feet and back', async () => {
  await selectOption('cm');

  expect(screen.getByLabelText('Height (cm)')).toHaveDisplayValue('176');
});

it('converts a height that was edited in feet', async () => {
  await enterText('Height (in)', '10');

  await selectOption('cm');

  expect(screen.getByLabelText('Height (cm)')).toHaveDisplayValue('177.8');
});

it('keeps the typed text after a tap on the selected unit', async () => {
  await enterText('Height (in)', '9.5');

  await selectOption('ft');

  expect(screen.getByLabelText('Height (in)')).toHaveDisplayValue('9.5');
});

import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { TestApp } from '../../support/TestApp';

it.each([
  [429, 'rate_limited', 'Too many attempts'],
  [500, 'internal_error', 'Something went wrong'],
])('announces a sign-in failure with status %i', async (status, errorCode, expectedTitle) => {
  const app = new TestApp();
  app.api.failNextRequest('POST /auth/start', status, errorCode);
  app.launch();

  await app.submitEmail();

  await screen.findByText(expectedTitle);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringContaining(expectedTitle),
  );
});

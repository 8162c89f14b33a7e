import { screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createMember } from '../../support/communityMembers';
import { TestApp } from '../../support/TestApp';
import { openTab } from '../../support/userActions';

/** `daniel` is the app's own account on a second client; `maya` is another member. */
export async function createCommunityFixture() {
  const app = new TestApp();
  return {
    app,
    daniel: await createMember(app.api, 'Daniel'),
    maya: await createMember(app.api, 'Maya'),
  };
}

export async function openCommunity(app: TestApp) {
  await app.launchSignedIn();
  await openTab('Community');
}

export async function restartInCommunity(app: TestApp) {
  await app.restart();
  await openTab('Community');
}

export function getRefreshControl() {
  return screen.getByTestId('feed').findByType(RefreshControl);
}

export function listTexts(pattern: RegExp) {
  return screen.getAllByText(pattern).map((element) => element.props.children);
}

import { act, screen } from '@testing-library/react-native';

import { addPost } from '../support/communityMembers';
import { TestApp } from '../support/TestApp';
import { enterText, pressButton } from '../support/userActions';
import { createCommunityFixture, openCommunity } from './community/communityFixture';
import { launchHome } from './home/homeActions';

function tapReminder(app: TestApp) {
  return act(async () => app.services.notificationService.tapNotification({ type: 'reminder' }));
}

describe('a tap on the reminder during an unsaved note', () => {
  beforeEach(async () => {
    const app = new TestApp();
    app.addMeasurement(app.addProfile());
    await launchHome(app);
    await pressButton('Details');
    await pressButton('Add a note');
    await enterText('Note', 'After a run');
    await tapReminder(app);
  });

  it('keeps the note on Keep editing', async () => {
    await pressButton('Keep editing');

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('After a run');
  });

  it('opens Home on Discard', async () => {
    await pressButton('Discard');

    expect(await screen.findByRole('button', { name: 'Enter a weight' })).toBeOnTheScreen();
  });
});

it('asks before a tap on the reminder discards an edited post', async () => {
  const { app, daniel } = await createCommunityFixture();
  await addPost(daniel, 'First run');
  await openCommunity(app);
  await pressButton('First run');
  await screen.findByText('Comments');
  await pressButton('Options for Daniel’s post');
  await pressButton('Edit post');
  await enterText('Text', 'First 5 km run');

  await tapReminder(app);

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

import { randomUUID } from 'node:crypto';

import { act, fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';

import type { NotificationData } from '@/services/device/NotificationService';

import type { FakeNotificationService } from '../../../dev/fakes/FakeNotificationService';
import { addPost } from '../../support/communityMembers';
import { expectTextToDisappear } from '../../support/expectTextToDisappear';
import { TestApp } from '../../support/TestApp';
import { openTab, pressButton } from '../../support/userActions';

const PUSH_TOKEN = 'ExponentPushToken[phone]';

let app: TestApp;
let notificationService: FakeNotificationService;

beforeEach(() => {
  app = new TestApp();
  app.addProfile();
  notificationService = app.services.notificationService;
  notificationService.store.setState({ permission: 'granted' });
});

async function openNotifications() {
  await app.launchSignedIn();
  await openTab('Me');
  await pressButton(/^Notifications/);
}

async function setSwitch(name: string, isOn: boolean) {
  await fireEventAsync(await screen.findByRole('switch', { name }), 'valueChange', isOn);
}

function expectReminderTime(expectedTime: string | null) {
  return waitFor(() =>
    expect(notificationService.store.getState().reminderTime).toBe(expectedTime),
  );
}

describe('preferences', () => {
  it.each([
    ['Daily weigh-in reminder', 'reminderOn', true],
    ['Community activity', 'communityOn', false],
    ['Goal reached', 'goalOn', false],
  ])('syncs the switch %s', async (name, key, isOn) => {
    await openNotifications();

    await setSwitch(name, isOn);

    await waitFor(() => expect(app.serverAccount.findRow('notificationPrefs')?.[key]).toBe(isOn));
  });

  it('requests the permission when the reminder is switched on', async () => {
    notificationService.store.setState({ permission: 'requestable' });
    await openNotifications();
    await screen.findByRole('button', { name: 'Allow notifications' });

    await setSwitch('Daily weigh-in reminder', true);

    await expectReminderTime('07:30');
  });

  it('shows a card until a denied permission is granted in Settings', async () => {
    notificationService.store.setState({ permission: 'denied' });
    await openNotifications();
    await screen.findByText('Notifications are off');

    await pressButton('Open Settings');

    await expectTextToDisappear('Notifications are off');
  });
});

describe('reminder', () => {
  beforeEach(() => {
    app.addNotificationPrefs({ reminderOn: true, reminderTime: '06:45' });
  });

  async function launchWithReminder() {
    await app.launchSignedIn();
    await expectReminderTime('06:45');
  }

  it('is restored on a new phone, after a permission prompt', async () => {
    notificationService.store.setState({ permission: 'requestable' });

    await app.launchSignedIn();

    await expectReminderTime('06:45');
  });

  it('does not repeat a dismissed prompt at the next launch', async () => {
    notificationService.store.setState({ permission: 'requestable' });
    const requestPermission = jest
      .spyOn(notificationService, 'requestPermission')
      .mockResolvedValue('requestable');
    await openNotifications();

    await app.restart();
    await openTab('Me');
    await screen.findByText('Daily at 6:45');

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  it('is rescheduled to the picked time', async () => {
    await openNotifications();

    await pressButton(/^Reminder time/);
    await fireEventAsync.press(within(await screen.findByLabelText('Hour')).getByText('08'));
    await pressButton('Done');

    await expectReminderTime('08:45');
  });

  it('is cancelled when another phone switches it off', async () => {
    await launchWithReminder();
    app.addNotificationPrefs({ reminderOn: false });

    await app.syncNow();

    await expectReminderTime(null);
  });

  it.each([
    ['Sign out', 'Yes, sign out'],
    ['Delete account', 'Delete everything'],
  ])('is cancelled by %s', async (action, confirmation) => {
    await launchWithReminder();
    await openTab('Me');
    await pressButton(/Account/);

    await pressButton(new RegExp(`^${action}`));
    await pressButton(confirmation);

    await expectReminderTime(null);
  });

  it('is cancelled when the session has expired at launch', async () => {
    await launchWithReminder();
    app.api.expireTokens();

    await app.restart();

    await expectReminderTime(null);
  });

  it('is not cancelled when the app closes and starts again', async () => {
    await launchWithReminder();
    const cancelReminder = jest.spyOn(notificationService, 'cancelReminder');

    await app.restart();
    await screen.findByRole('button', { name: 'Home' });

    expect(cancelReminder).not.toHaveBeenCalled();
  });
});

describe('push registration', () => {
  beforeEach(() => notificationService.store.setState({ pushToken: PUSH_TOKEN }));

  function expectRegisteredToken() {
    return waitFor(() => expect(app.api.listPushTokens(app.email)).toEqual([PUSH_TOKEN]));
  }

  it('follows sign-in', async () => {
    await app.launchSignedIn();

    await expectRegisteredToken();
  });

  it('waits for the permission', async () => {
    notificationService.store.setState({ permission: 'requestable' });
    await openNotifications();
    expect(app.api.listPushTokens(app.email)).toEqual([]);

    await pressButton('Allow notifications');

    await expectRegisteredToken();
  });

  it('does not block sign-in while the token is pending', async () => {
    const getPushToken = jest
      .spyOn(notificationService, 'getPushToken')
      .mockReturnValue(new Promise(() => {}));

    await app.launchSignedIn();
    await waitFor(() => expect(getPushToken).toHaveBeenCalled());

    expect(screen.getByRole('button', { name: 'Home' })).toBeSelected();
  });

  it('is repeated on reconnection after a failure', async () => {
    const getPushToken = jest
      .spyOn(notificationService, 'getPushToken')
      .mockRejectedValueOnce(new Error('Network error'));
    await app.launchSignedIn();
    await waitFor(() => expect(getPushToken).toHaveBeenCalled());

    await app.setOffline(true);
    await app.syncNow();
    await app.setOffline(false);

    await expectRegisteredToken();
  });
});

describe('tap', () => {
  function tapNotification(data: NotificationData) {
    return act(async () => notificationService.tapNotification(data));
  }

  it('opens Home for the reminder', async () => {
    await openNotifications();

    await tapNotification({ type: 'reminder' });

    expect(await screen.findByRole('button', { name: 'Home' })).toBeSelected();
  });

  it('opens the goal of the named profile', async () => {
    const priya = app.addProfile({ name: 'Priya' });
    await app.launchSignedIn();

    await tapNotification({ type: 'goal', profileId: priya.id });

    expect(await screen.findByRole('heading', { name: 'Priya’s goal' })).toBeOnTheScreen();
  });

  it('opens Home for the goal of a deleted profile', async () => {
    await openNotifications();

    await tapNotification({ type: 'goal', profileId: randomUUID() });

    expect(await screen.findByRole('button', { name: 'Home' })).toBeSelected();
  });

  it('opens the post from a cold start', async () => {
    await app.launchSignedIn();
    const post = await addPost(app.services.httpClient, 'Sunrise hike');

    const restart = app.restart();
    notificationService.tapNotification({ type: 'post', postId: post.id });
    await restart;

    expect(await screen.findByText('Sunrise hike')).toBeOnTheScreen();
  });
});

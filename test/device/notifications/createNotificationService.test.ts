import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';

import { createNotificationService } from '@/device/notifications/createNotificationService';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  getExpoPushTokenAsync: jest.fn(async () => ({ type: 'expo', data: 'ExponentPushToken[abc]' })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
}));

const UUID = '0b9f6c1e-52f3-4d0a-9a55-3f1c2d4e5a6b';
const notifications = jest.mocked(Notifications);

function buildResponse(data: unknown) {
  return { notification: { request: { content: { data } } } };
}

function getLastCallOrder(mockFunction: jest.Mock) {
  return mockFunction.mock.invocationCallOrder.at(-1);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  Constants.expoConfig.extra = {};
});

describe('permission', () => {
  it.each([
    ['a grant', { status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    ['iOS before the prompt', { status: 'undetermined', canAskAgain: true }, 'requestable'],
    ['Android 13 before the prompt', { status: 'denied', canAskAgain: true }, 'requestable'],
    ['a final denial', { status: 'denied', canAskAgain: false }, 'denied'],
    ['disabled notifications', { status: 'denied', granted: true, canAskAgain: true }, 'denied'],
  ])('maps the response for %s', async (_description, response, expectedPermission) => {
    notifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await createNotificationService().getPermission()).toBe(expectedPermission);
  });

  it('creates the Android channels before the prompt', async () => {
    await createNotificationService().requestPermission();

    const channelIds = notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    expect(channelIds).toEqual(['reminders', 'community', 'goals']);
    expect(getLastCallOrder(notifications.setNotificationChannelAsync)).toBeLessThan(
      getLastCallOrder(notifications.requestPermissionsAsync),
    );
  });

  it('creates no channel on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await createNotificationService().requestPermission();

    expect(notifications.setNotificationChannelAsync).not.toHaveBeenCalled();
  });

  it('reports a possible change on each return to the foreground', () => {
    const listener = jest.fn();
    createNotificationService().subscribeToPermission(listener);
    const [, emitAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;

    emitAppState('background');
    emitAppState('active');

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('reminder', () => {
  it('schedules a daily trigger at the local time', async () => {
    await createNotificationService().scheduleReminder('19:05');

    expect(notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'daily-reminder',
      content: expect.objectContaining({ data: { type: 'reminder' } }),
      trigger: { type: 'daily', hour: 19, minute: 5, channelId: 'reminders' },
    });
  });

  it('cancels the previous reminder before scheduling', async () => {
    await createNotificationService().scheduleReminder('07:30');

    expect(notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('daily-reminder');
    expect(getLastCallOrder(notifications.cancelScheduledNotificationAsync)).toBeLessThan(
      getLastCallOrder(notifications.scheduleNotificationAsync),
    );
  });

  it('runs a cancellation after a scheduling that is still in progress', async () => {
    const service = createNotificationService();

    await Promise.all([service.scheduleReminder('07:30'), service.cancelReminder()]);

    expect(getLastCallOrder(notifications.cancelScheduledNotificationAsync)).toBeGreaterThan(
      getLastCallOrder(notifications.scheduleNotificationAsync),
    );
  });
});

describe('push', () => {
  it('requests the token for the configured project', async () => {
    Constants.expoConfig.extra = { eas: { projectId: UUID } };

    expect(await createNotificationService().getPushToken()).toBe('ExponentPushToken[abc]');
    expect(notifications.getExpoPushTokenAsync).toHaveBeenCalledWith({ projectId: UUID });
  });

  it('returns no token in a build without a project id', async () => {
    expect(await createNotificationService().getPushToken()).toBeNull();
  });

  it('displays a notification that arrives in the foreground', async () => {
    createNotificationService();
    const [handler] = notifications.setNotificationHandler.mock.lastCall;

    expect(await handler.handleNotification()).toEqual({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    });
  });
});

describe('taps', () => {
  function emitTap(data: unknown) {
    const [emitResponse] = notifications.addNotificationResponseReceivedListener.mock.lastCall;
    emitResponse(buildResponse(data));
  }

  it.each([
    { type: 'reminder' },
    { type: 'post', postId: UUID },
    { type: 'goal', profileId: UUID },
  ])('reports the data of a $type notification', (data) => {
    const listener = jest.fn();
    createNotificationService().subscribeToTaps(listener);

    emitTap(data);

    expect(listener.mock.calls).toEqual([[data]]);
  });

  it.each([null, { type: 'offer' }, { type: 'post' }, { type: 'post', postId: 'not-a-uuid' }])(
    'ignores the invalid data %j',
    (data) => {
      const listener = jest.fn();
      createNotificationService().subscribeToTaps(listener);

      emitTap(data);

      expect(listener).not.toHaveBeenCalled();
    },
  );

  describe('that launched the app', () => {
    beforeEach(() => {
      notifications.getLastNotificationResponse.mockReturnValueOnce(
        buildResponse({ type: 'reminder' }),
      );
    });

    it('are reported on subscription', () => {
      const listener = jest.fn();

      createNotificationService().subscribeToTaps(listener);

      expect(listener).toHaveBeenCalledWith({ type: 'reminder' });
    });

    it('are cleared on subscription', () => {
      createNotificationService().subscribeToTaps(jest.fn());

      expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
    });
  });
});

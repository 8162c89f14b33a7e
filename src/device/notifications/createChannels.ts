import { AndroidImportance, setNotificationChannelAsync } from 'expo-notifications';
import { Platform } from 'react-native';

export const REMINDER_CHANNEL_ID = 'reminders';

// The server's push messages name the ids `community` and `goals`.
const CHANNELS = [
  { id: REMINDER_CHANNEL_ID, name: 'Daily weigh-in reminder', importance: AndroidImportance.HIGH },
  { id: 'community', name: 'Community activity', importance: AndroidImportance.DEFAULT },
  { id: 'goals', name: 'Goal reached', importance: AndroidImportance.HIGH },
];

/** Creates the Android channels. An existing channel keeps the user's settings. */
export async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Promise.all(CHANNELS.map(({ id, ...channel }) => setNotificationChannelAsync(id, channel)));
}

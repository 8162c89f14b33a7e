import { Linking, Platform } from 'react-native';

import type { ScaleAvailability } from '@/services/device/ScaleLink';

const ANDROID_INTENT_ACTIONS: Partial<Record<ScaleAvailability, string>> = {
  bluetoothOff: 'android.settings.BLUETOOTH_SETTINGS',
  locationServicesOff: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

/** Opens the page that resolves `availability`. iOS can open only the app's own page. */
export function openSystemSettings(availability: ScaleAvailability): Promise<void> {
  const intentAction = Platform.OS === 'android' ? ANDROID_INTENT_ACTIONS[availability] : undefined;
  return intentAction ? Linking.sendIntent(intentAction) : Linking.openSettings();
}

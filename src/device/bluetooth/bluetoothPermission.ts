import { PermissionsAndroid, Platform, Settings } from 'react-native';
import type { Permission } from 'react-native';

const NEARBY_DEVICES_API_LEVEL = 31;

// iOS prompts when the first BleManager is constructed, and reports the answer only as that
// manager's state. This user default records that constructing one no longer prompts.
const IOS_PERMISSION_REQUESTED_KEY = 'bluetoothPermissionRequested';

function getAndroidPermissions(apiLevel: number): Permission[] {
  const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
    PermissionsAndroid.PERMISSIONS;
  // react-native-ble-plx reads the name of every scan result, which requires BLUETOOTH_CONNECT.
  return apiLevel >= NEARBY_DEVICES_API_LEVEL
    ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
    : [ACCESS_FINE_LOCATION];
}

/** Returns whether a `BleManager` can be used without a prompt. Never prompts. */
export async function checkBluetoothAccess(): Promise<boolean> {
  if (Platform.OS !== 'android') return Boolean(Settings.get(IOS_PERMISSION_REQUESTED_KEY));

  const results = await Promise.all(
    getAndroidPermissions(Platform.Version).map((permission) =>
      PermissionsAndroid.check(permission),
    ),
  );
  return results.every(Boolean);
}

/** Prompts on Android. On iOS it returns true, and constructing the `BleManager` prompts. */
export async function requestBluetoothAccess(): Promise<boolean> {
  if (Platform.OS !== 'android') {
    Settings.set({ [IOS_PERMISSION_REQUESTED_KEY]: true });
    return true;
  }
  const results = await PermissionsAndroid.requestMultiple(getAndroidPermissions(Platform.Version));
  return Object.values(results).every((result) => result === PermissionsAndroid.RESULTS.GRANTED);
}

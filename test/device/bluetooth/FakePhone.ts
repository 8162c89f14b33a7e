import { AppState, PermissionsAndroid, Platform, Settings } from 'react-native';

import { BleScaleLink } from '@/device/bluetooth/BleScaleLink';

import { FakeBleManager } from './FakeBleManager';

jest.mock('react-native/Libraries/Settings/Settings', () => ({
  __esModule: true,
  default: { get: jest.fn(), set: jest.fn() },
}));

/** Replaces the platform APIs that `BleScaleLink` uses. Without `androidApiLevel` it is iOS. */
export class FakePhone {
  readonly manager = new FakeBleManager();
  readonly createManager = jest.fn(() => this.manager);
  isPermissionGranted = false;
  promptResult = 'granted';
  readonly requestPermissions = jest.fn(async (permissions) => {
    this.isPermissionGranted = this.promptResult === 'granted';
    return Object.fromEntries(permissions.map((permission) => [permission, this.promptResult]));
  });
  private appStateListener;

  constructor(androidApiLevel?: number) {
    const userDefaults = {};
    jest.useFakeTimers();
    jest.replaceProperty(Platform, 'OS', androidApiLevel ? 'android' : 'ios');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(androidApiLevel ?? '18.0');
    jest.mocked(Settings.get).mockImplementation((key) => userDefaults[key]);
    jest.mocked(Settings.set).mockImplementation((values) => Object.assign(userDefaults, values));
    jest
      .spyOn(PermissionsAndroid, 'check')
      .mockImplementation(async () => this.isPermissionGranted);
    jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation(this.requestPermissions);
    jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
      this.appStateListener = listener;
      return { remove: jest.fn() };
    });
  }

  async createLink() {
    const link = new BleScaleLink(this.createManager);
    await jest.advanceTimersByTimeAsync(0);
    return link;
  }

  async createPermittedLink() {
    const link = await this.createLink();
    await link.requestPermission();
    return link;
  }

  async setAppState(appState) {
    this.appStateListener(appState);
    await jest.advanceTimersByTimeAsync(0);
  }
}

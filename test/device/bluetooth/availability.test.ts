import { Linking } from 'react-native';
import { BleErrorCode, State } from 'react-native-ble-plx';

import { MAC_ADDRESS } from './FakeBleManager';
import { FakePhone } from './FakePhone';

describe('on iOS', () => {
  it('creates no manager, and thus no prompt, before the request', async () => {
    const phone = new FakePhone();
    const link = await phone.createLink();
    link.frames(MAC_ADDRESS, jest.fn());

    expect(link.getAvailability()).toBe('permissionRequired');
    expect(phone.createManager).not.toHaveBeenCalled();
  });

  it.each([
    [State.PoweredOn, 'ready'],
    [State.PoweredOff, 'bluetoothOff'],
    [State.Unauthorized, 'permissionDenied'],
    [State.Unsupported, 'unsupported'],
  ])('reports the state %s that follows the request as %s', async (state, expected) => {
    const phone = new FakePhone();
    phone.manager.setState(State.Unknown);
    const link = await phone.createLink();
    await link.requestPermission();
    await jest.advanceTimersByTimeAsync(5000);
    phone.manager.setState(state);

    expect(link.getAvailability()).toBe(expected);
  });

  it('is ready at the next launch without a request', async () => {
    const phone = new FakePhone();
    await phone.createPermittedLink();

    expect((await phone.createLink()).getAvailability()).toBe('ready');
  });
});

describe('on Android', () => {
  it.each([
    [30, ['android.permission.ACCESS_FINE_LOCATION']],
    [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
  ])('requests the permissions of API level %d', async (apiLevel, expected) => {
    const phone = new FakePhone(apiLevel);
    await phone.createPermittedLink();

    expect(phone.requestPermissions.mock.calls).toEqual([[expected]]);
  });

  it.each(['denied', 'never_ask_again'])('reports the result %s as denied', async (result) => {
    const phone = new FakePhone(34);
    phone.promptResult = result;
    const link = await phone.createLink();
    await link.requestPermission();

    expect(link.getAvailability()).toBe('permissionDenied');
  });

  it('detects a permission granted in Settings without another request', async () => {
    const phone = new FakePhone(34);
    phone.promptResult = 'denied';
    const link = await phone.createLink();
    await link.requestPermission();
    phone.isPermissionGranted = true;
    await phone.setAppState('active');

    expect(link.getAvailability()).toBe('ready');
    expect(phone.requestPermissions).toHaveBeenCalledTimes(1);
  });

  describe('with location services off', () => {
    let phone;
    let link;

    beforeEach(async () => {
      phone = new FakePhone(30);
      phone.manager.startErrorCode = BleErrorCode.LocationServicesDisabled;
      link = await phone.createPermittedLink();
      link.scan(jest.fn());
      await jest.advanceTimersByTimeAsync(0);
    });

    it('keeps reporting the cause during retries', async () => {
      const listener = jest.fn();
      link.subscribeToAvailability(listener);
      await jest.advanceTimersByTimeAsync(60_000);

      expect(link.getAvailability()).toBe('locationServicesOff');
      expect(listener).not.toHaveBeenCalled();
    });

    it('opens the location settings', async () => {
      const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();
      await link.openSettings();

      expect(sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
    });

    it('becomes ready after they are switched on', async () => {
      phone.manager.startErrorCode = null;
      await jest.advanceTimersByTimeAsync(12_000);

      expect(link.getAvailability()).toBe('ready');
    });
  });
});

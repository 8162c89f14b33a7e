import { buildScanResult, MAC_ADDRESS } from './FakeBleManager';
import { FakePhone } from './FakePhone';

const NO_SCAN_RESPONSE = { localName: null, manufacturerData: null };

let manager;
let link;
let listener;

beforeEach(async () => {
  const phone = new FakePhone();
  manager = phone.manager;
  link = await phone.createPermittedLink();
  listener = jest.fn();
});

it('identifies a scale by the MAC address in its manufacturer data', () => {
  link.scan(listener);
  manager.emitScanResult(buildScanResult());

  expect(listener).toHaveBeenCalledWith({
    id: MAC_ADDRESS,
    name: 'MIBFS',
    model: 'Mi Body Composition Scale 2',
    rssiDbm: -58,
  });
});

it('lists a scale without a name under its model family', () => {
  link.scan(listener);
  manager.emitScanResult(buildScanResult({}, { localName: null }));

  expect(listener.mock.lastCall).toMatchObject([{ model: 'Mi Body Composition Scale' }]);
});

it('does not list another brand that uses the same service', () => {
  link.scan(listener);
  manager.emitScanResult(
    buildScanResult({}, { id: '02:00:00:00:00:09', localName: 'BF720', manufacturerData: null }),
  );

  expect(listener).not.toHaveBeenCalled();
});

it('delivers a packet without manufacturer data once the MAC address is known', () => {
  link.frames(MAC_ADDRESS, listener);
  manager.emitScanResult(buildScanResult());
  manager.emitScanResult(buildScanResult({}, NO_SCAN_RESPONSE));

  expect(listener).toHaveBeenCalledTimes(2);
});

it('uses a device id that is a MAC address, as on Android', () => {
  link.frames(MAC_ADDRESS, listener);
  manager.emitScanResult(buildScanResult({}, { ...NO_SCAN_RESPONSE, id: MAC_ADDRESS }));

  expect(listener).toHaveBeenCalledTimes(1);
});

it('delivers no frame of another scale', () => {
  link.frames('02:00:00:00:00:09', listener);
  manager.emitScanResult(buildScanResult());

  expect(listener).not.toHaveBeenCalled();
});

it('ignores a packet without service data', () => {
  link.frames(MAC_ADDRESS, listener);
  manager.emitScanResult(buildScanResult({}, { serviceData: null }));

  expect(listener).not.toHaveBeenCalled();
});

import { KG_PER_POUND } from '@/domain/units/conversion';
import { roundHalfUp } from '@/domain/units/rounding';

import { FLAGS } from '../../domain/scale/encodeServiceData';
import {
  advanceTime,
  buildMember,
  openPairedDatabase,
  START_TIME,
  startController,
} from '../../services/weighIn/weighInFixture';
import { buildScanResult } from './FakeBleManager';
import { FakePhone } from './FakePhone';

const IMPEDANCE_FLAGS = FLAGS.stable | FLAGS.impedanceValid;
const RESULT_FLAGS = IMPEDANCE_FLAGS | FLAGS.loadRemoved;

let phone;
let listScaleMeasurements;

beforeEach(async () => {
  const member = buildMember();
  const database = await openPairedDatabase([member]);
  phone = new FakePhone();
  jest.setSystemTime(new Date(START_TIME));
  ({ listScaleMeasurements } = await startController(
    database,
    await phone.createPermittedLink(),
    member.id,
  ));
});

/** Emits `packetCount` advertisements, one per second. */
async function advertiseFrame(serviceDataFields, packetCount = 1) {
  for (let packetIndex = 0; packetIndex < packetCount; packetIndex++) {
    phone.manager.emitScanResult(buildScanResult(serviceDataFields));
    await advanceTime(1000);
  }
}

it('saves one record with impedance for all advertisements of a weigh-in', async () => {
  await advertiseFrame({ flags: RESULT_FLAGS, rawWeight: 14_600, rawImpedance: 498 });
  await advertiseFrame({ rawWeight: 9000, clockSecond: 30 }, 3);
  await advertiseFrame({ flags: FLAGS.stable, rawImpedance: 0xfffe, clockSecond: 33 }, 11);
  await advertiseFrame({ flags: IMPEDANCE_FLAGS, rawImpedance: 512, clockSecond: 33 }, 2);
  await advertiseFrame({ flags: RESULT_FLAGS, rawImpedance: 512, clockSecond: 33 }, 20 * 60);

  expect(await listScaleMeasurements()).toMatchObject([
    { weightKg: 72.4, impedanceOhm: 512, bmi: 23.6, fatPct: expect.any(Number) },
  ]);
});

it('stores 160.0 lb so that it displays as 160.0 lb or 72.6 kg', async () => {
  await advertiseFrame({ flags: FLAGS.stable | FLAGS.pounds, rawWeight: 16_000 });

  const [{ weightKg }] = await listScaleMeasurements();
  expect(roundHalfUp(weightKg / KG_PER_POUND, 1)).toBe(160);
  expect(roundHalfUp(weightKg, 1)).toBe(72.6);
});

it("uses the phone's time when the scale's clock reads 1970", async () => {
  await advertiseFrame({ flags: FLAGS.stable, rawWeight: 14_040 });

  expect(await listScaleMeasurements()).toMatchObject([{ weightKg: 70.2, takenAt: START_TIME }]);
});

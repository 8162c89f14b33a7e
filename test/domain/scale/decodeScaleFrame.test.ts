import fc from 'fast-check';

import {
  BODY_COMPOSITION_SERVICE_UUID,
  decodeScaleFrame,
  WEIGHT_SCALE_SERVICE_UUID,
} from '@/domain/scale/decodeScaleFrame';

import { encodeServiceData, FLAGS } from './encodeServiceData';

function decodeFields(fields) {
  return decodeScaleFrame(BODY_COMPOSITION_SERVICE_UUID, encodeServiceData(fields));
}

describe('a body composition frame', () => {
  it('has the weight and the confirmed impedance', () => {
    expect(
      decodeFields({ flags: FLAGS.stable | FLAGS.impedanceValid, rawImpedance: 512 }),
    ).toMatchObject({
      weightKg: 72.4,
      stable: true,
      impedanceOhm: 512,
      isImpedancePending: false,
    });
  });

  it('converts pounds to kilograms', () => {
    expect(decodeFields({ flags: FLAGS.pounds, rawWeight: 16_000 }).weightKg).toBeCloseTo(72.575);
  });

  it('converts jin to kilograms', () => {
    expect(decodeFields({ flags: FLAGS.jin, rawWeight: 14_000 }).weightKg).toBe(70);
  });

  it.each([
    ['unconfirmed', 0, 431],
    ['zero', FLAGS.impedanceValid, 0],
    ['3000 or more', FLAGS.impedanceValid, 3000],
  ])('has no impedance if the value is %s', (_description, flags, rawImpedance) => {
    expect(decodeFields({ flags, rawImpedance }).impedanceOhm).toBeNull();
  });

  it.each([
    [true, 'zero', FLAGS.stable, 0],
    [true, 'the pending sentinel', FLAGS.stable, 0xfffe],
    [false, 'the failure sentinel', FLAGS.stable, 0xfffd],
    [false, 'a removed load', FLAGS.stable | FLAGS.loadRemoved, 0],
    [false, 'an object', FLAGS.stable | FLAGS.objectMode, 0],
    [false, 'an unstable weight', 0, 0],
  ])('has isImpedancePending %s for %s', (expected, _description, flags, rawImpedance) => {
    expect(decodeFields({ flags, rawImpedance }).isImpedancePending).toBe(expected);
  });

  it('keeps its key when flags and impedance change', () => {
    const laterFrame = decodeFields({ flags: FLAGS.loadRemoved, rawImpedance: 512 });
    expect(laterFrame.frameKey).toBe(decodeFields({}).frameKey);
  });

  it.each([{ clockSecond: 1 }, { rawWeight: 14_490 }])('has another key with %j', (fields) => {
    expect(decodeFields(fields).frameKey).not.toBe(decodeFields({}).frameKey);
  });

  it('is null for an overloaded scale', () => {
    expect(decodeFields({ rawWeight: 0xfff0 })).toBeNull();
  });
});

it.each([
  ['02', { weightKg: 72.4, stable: false, isLoadRemoved: false }],
  ['22', { stable: true, impedanceOhm: null, isImpedancePending: false }],
  ['23', { weightKg: expect.closeTo(65.68), stable: true }],
  ['62', { isObjectMode: true }],
  ['a2', { stable: true, isLoadRemoved: true }],
])('decodes a weight-only frame with flags 0x%s', (flagsHex, expected) => {
  const bytes = Buffer.from(`${flagsHex}9038b2070101000000`, 'hex');
  expect(decodeScaleFrame(WEIGHT_SCALE_SERVICE_UUID, bytes)).toMatchObject(expected);
});

it('returns null if the length does not match the service', () => {
  expect(decodeScaleFrame(WEIGHT_SCALE_SERVICE_UUID, encodeServiceData({}))).toBeNull();
});

it('returns null for another service', () => {
  expect(
    decodeScaleFrame('0000fe95-0000-1000-8000-00805f9b34fb', encodeServiceData({})),
  ).toBeNull();
});

it('returns null or a finite weight for arbitrary bytes', () => {
  const serviceUuids = fc.oneof(
    fc.constantFrom(BODY_COMPOSITION_SERVICE_UUID, WEIGHT_SCALE_SERVICE_UUID),
    fc.string(),
  );
  fc.assert(
    fc.property(
      serviceUuids,
      fc.uint8Array({ maxLength: 16, size: 'max' }),
      (serviceUuid, bytes) => {
        const frame = decodeScaleFrame(serviceUuid, bytes);
        return frame === null || Number.isFinite(frame.weightKg);
      },
    ),
    { seed: 181, numRuns: 5000 },
  );
});

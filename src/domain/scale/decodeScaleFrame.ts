import { KG_PER_POUND } from '@/domain/units/conversion';
import type { ScaleFrame } from '@/types/scale';

import { formatHexBytes } from './formatHexBytes';

export const BODY_COMPOSITION_SERVICE_UUID = '0000181b-0000-1000-8000-00805f9b34fb';
export const WEIGHT_SCALE_SERVICE_UUID = '0000181d-0000-1000-8000-00805f9b34fb';

// 16-bit fields are unsigned little-endian.
//   0x181B: flags (2) | clock (7) | impedance (2) | weight (2)
//   0x181D: flags (1) | weight (2) | clock (7)
const BODY_COMPOSITION_LAYOUT = {
  length: 13,
  offsets: { clock: 2, impedance: 9, weight: 11 },
  masks: { pounds: 0x0001, objectMode: 0x0004, stable: 0x2000, loadRemoved: 0x8000 },
};
const WEIGHT_SCALE_LAYOUT = {
  length: 10,
  offsets: { weight: 1, clock: 3 },
  masks: { pounds: 0x01, stable: 0x20, objectMode: 0x40, loadRemoved: 0x80 },
};
const FLAGS_OFFSET = 0;
const CLOCK_LENGTH = 7;

// The jin flag needs no mask: 100 units per jin are 200 units per kg.
const RAW_UNITS_PER_KG = 200;
const RAW_UNITS_PER_POUND = 100;
const RAW_WEIGHT_OVERLOAD = 0xfff0;

const IMPEDANCE_VALID_MASK = 0x0200;
const RAW_IMPEDANCE_FAILED = 0xfffd;
const MAX_RAW_IMPEDANCE = 2999;

type FrameLayout = typeof WEIGHT_SCALE_LAYOUT;

function readUint16(bytes: Uint8Array, offset: number): number {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length).getUint16(offset, true);
}

function decodeWeight(
  bytes: Uint8Array,
  { length, offsets, masks }: FrameLayout,
): ScaleFrame | null {
  if (bytes.length !== length) return null;
  const rawWeight = readUint16(bytes, offsets.weight);
  if (rawWeight === RAW_WEIGHT_OVERLOAD) return null;

  // The masks of a one-byte flags field select the low byte only.
  const flags = readUint16(bytes, FLAGS_OFFSET);
  const isPounds = (flags & masks.pounds) !== 0;
  const clockBytes = bytes.subarray(offsets.clock, offsets.clock + CLOCK_LENGTH);
  return {
    weightKg: isPounds
      ? (rawWeight / RAW_UNITS_PER_POUND) * KG_PER_POUND
      : rawWeight / RAW_UNITS_PER_KG,
    stable: (flags & masks.stable) !== 0,
    impedanceOhm: null,
    frameKey: `${formatHexBytes(clockBytes, '')}-${rawWeight}`,
    isLoadRemoved: (flags & masks.loadRemoved) !== 0,
    isObjectMode: (flags & masks.objectMode) !== 0,
    isImpedancePending: false,
  };
}

function decodeWeightAndImpedance(bytes: Uint8Array): ScaleFrame | null {
  const frame = decodeWeight(bytes, BODY_COMPOSITION_LAYOUT);
  if (frame === null) return null;

  const rawImpedance = readUint16(bytes, BODY_COMPOSITION_LAYOUT.offsets.impedance);
  const isConfirmed = (readUint16(bytes, FLAGS_OFFSET) & IMPEDANCE_VALID_MASK) !== 0;
  if (isConfirmed && rawImpedance > 0 && rawImpedance <= MAX_RAW_IMPEDANCE) {
    return { ...frame, impedanceOhm: rawImpedance };
  }
  const isPersonOnScale = frame.stable && !frame.isLoadRemoved && !frame.isObjectMode;
  return { ...frame, isImpedancePending: isPersonOnScale && rawImpedance !== RAW_IMPEDANCE_FAILED };
}

/**
 * Decodes the service data of a Xiaomi scale. `serviceUuid` is the lowercase 128-bit form.
 * Returns null for another UUID, another length or an overloaded scale.
 */
export function decodeScaleFrame(serviceUuid: string, bytes: Uint8Array): ScaleFrame | null {
  if (serviceUuid === BODY_COMPOSITION_SERVICE_UUID) return decodeWeightAndImpedance(bytes);
  if (serviceUuid === WEIGHT_SCALE_SERVICE_UUID) return decodeWeight(bytes, WEIGHT_SCALE_LAYOUT);
  return null;
}

export const FLAGS = {
  pounds: 0x0001,
  objectMode: 0x0004,
  impedanceValid: 0x0200,
  stable: 0x2000,
  jin: 0x4000,
  loadRemoved: 0x8000,
};

const CONSTANT_FLAGS = 0x0402;

/** Returns 0x181B service data whose clock reads 1970-01-01 00:00 and `clockSecond`. */
export function encodeServiceData({
  flags = 0,
  rawWeight = 14_480,
  rawImpedance = 0,
  clockSecond = 0,
}) {
  const bytes = Buffer.alloc(13);
  bytes.writeUInt16LE(flags | CONSTANT_FLAGS, 0);
  bytes.writeUInt16LE(1970, 2);
  bytes.set([1, 1, 0, 0, clockSecond], 4);
  bytes.writeUInt16LE(rawImpedance, 9);
  bytes.writeUInt16LE(rawWeight, 11);
  return bytes;
}

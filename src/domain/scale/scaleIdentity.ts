import { BODY_COMPOSITION_SERVICE_UUID } from './decodeScaleFrame';
import { formatHexBytes } from './formatHexBytes';

// Manufacturer data: company id 0x0157 (2, little-endian) | MAC address in display order (6)
const COMPANY_ID_BYTES = [0x57, 0x01];
const MANUFACTURER_DATA_LENGTH = 8;

const MODELS_BY_NAME = new Map([
  ['MI_SCALE', 'Mi Smart Scale'],
  ['MI SCALE2', 'Mi Smart Scale 2'],
  ['MIBCS', 'Mi Body Composition Scale'],
  ['MIBFS', 'Mi Body Composition Scale 2'],
]);

/** Returns `AA:BB:CC:DD:EE:FF`, or null if `manufacturerData` is not from the scale's maker. */
export function decodeMacAddress(manufacturerData: Uint8Array): string | null {
  const hasCompanyId = COMPANY_ID_BYTES.every((byte, index) => manufacturerData[index] === byte);
  if (!hasCompanyId || manufacturerData.length !== MANUFACTURER_DATA_LENGTH) return null;
  return formatHexBytes(manufacturerData.subarray(COMPANY_ID_BYTES.length), ':');
}

export function findModelByName(advertisedName: string): string | null {
  return MODELS_BY_NAME.get(advertisedName) ?? null;
}

/** Returns the model without its generation, which only the advertised name reveals. */
export function getModelFamily(serviceUuid: string): string {
  return serviceUuid === BODY_COMPOSITION_SERVICE_UUID
    ? 'Mi Body Composition Scale'
    : 'Mi Smart Scale';
}

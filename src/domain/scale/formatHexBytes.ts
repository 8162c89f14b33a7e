/** Returns two uppercase hexadecimal digits per byte, joined by `separator`. */
export function formatHexBytes(bytes: Uint8Array, separator: string): string {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0').toUpperCase()).join(
    separator,
  );
}

/** The length that the server validates: an emoji of two UTF-16 code units counts as one. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Replaces each space in `text` with a no-break space. */
export function toNonBreakingText(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}

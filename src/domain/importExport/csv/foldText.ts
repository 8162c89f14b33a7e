/** Returns `text` in lowercase and without diacritics: "März" becomes "marz". */
export function foldText(text: string): string {
  return text.toLowerCase().replace(/[à-ÿ]/g, (letter) => letter.normalize('NFD').charAt(0));
}

/** Control characters start escape sequences; the others break or reorder a line. */
const UNSAFE_CHARACTER_PATTERN = /[\p{Control}\p{Bidi_Control}\p{Zl}\p{Zp}]/gu;

/** Returns `text` as one line that a terminal displays literally. */
export function escapeForTerminal(text: string): string {
  return text.replace(UNSAFE_CHARACTER_PATTERN, (character) =>
    character === '\n' ? '\\n' : `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

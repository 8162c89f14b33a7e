import { countCodePoints } from '@/domain/text/countCodePoints';

const MAX_UNCOLLAPSED_LENGTH = 280;
const MAX_UNCOLLAPSED_LINE_COUNT = 6;

const LETTER_PATTERN = /\p{Letter}/u;
/** The blocks from Hebrew to Arabic Extended-A, and their presentation forms. */
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** The first letter decides, as in the Unicode bidirectional algorithm. */
export function isRightToLeft(text: string): boolean {
  const firstLetter = LETTER_PATTERN.exec(text)?.[0] ?? '';
  return RIGHT_TO_LEFT_PATTERN.test(firstLetter);
}

export function isLongText(text: string): boolean {
  return (
    countCodePoints(text) > MAX_UNCOLLAPSED_LENGTH ||
    text.split('\n').length > MAX_UNCOLLAPSED_LINE_COUNT
  );
}

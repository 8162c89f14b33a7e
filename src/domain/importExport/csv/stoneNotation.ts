import { POUNDS_PER_STONE } from '@/domain/units/conversion';

import type { StoneNotation } from '../HistoryRow';

const POINT_NOTATION = /^(\d+)[.,](\d+)(?:\s*st\w*)?$/i;
const SEPARATOR_NOTATION = /^(\d+)[\s:'/-]+(?=\d)/;

function getFractionDigits(text: string): string {
  return POINT_NOTATION.exec(text)?.[2] ?? '';
}

/** Rewrites "12 9", "12-9" and, if `notation` says so, "12.9" as "12 st 9". */
export function expandStoneNotation(text: string, notation: StoneNotation): string {
  const expandedText = text.replace(SEPARATOR_NOTATION, '$1 st ');
  return notation === 'decimal' ? expandedText : expandedText.replace(POINT_NOTATION, '$1 st $2');
}

/** A spreadsheet saves both 12.1 (1 lb) and 12.10 (10 lb) as "12.1". */
export function hasAmbiguousPounds(text: string, notation: StoneNotation): boolean {
  return notation === 'stoneAndPounds' && getFractionDigits(text) === '1';
}

/** Returns a text that depends on the notation, unless one such as "12.43" proves decimals. */
export function findAmbiguousStone(texts: readonly string[]): string | undefined {
  // A fixed number format pads 12.9 to "12.90".
  const getPounds = (text: string): number => Number(getFractionDigits(text).replace(/0+$/, ''));
  if (texts.some((text) => getPounds(text) >= POUNDS_PER_STONE)) return undefined;
  return texts.find((text) => getPounds(text) > 1) ?? texts.find((text) => getPounds(text) > 0);
}

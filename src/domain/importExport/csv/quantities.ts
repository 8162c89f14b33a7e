import { KG_PER_POUND, POUNDS_PER_STONE } from '@/domain/units/conversion';
import type { WeightUnit } from '@/types/preferences';

export type MassUnit = WeightUnit | 'g';
export type Unit = MassUnit | '%';

export interface Quantity {
  value: number;
  unit: Unit | null;
}

export const KG_PER_UNIT: Record<MassUnit, number> = {
  kg: 1,
  g: 0.001,
  lb: KG_PER_POUND,
  st: KG_PER_POUND * POUNDS_PER_STONE,
};

/** The precision of an imported mass or percentage. */
export const STORED_DECIMALS = 2;

const UNIT_PATTERNS: [Unit, RegExp][] = [
  ['kg', /^(kgs?|kilos?|kilogram(me?)?s?)$/i],
  ['lb', /^(lbs?|pounds?)$/i],
  ['st', /^(st|stones?)$/i],
  ['g', /^(g|grams?)$/i],
  ['%', /^(%|pct|percent|percentage|prozent|pourcentage)$/i],
];

// A comma is always a decimal comma: no weight in kg, lb or st and no percentage reaches 1,000.
const NUMBER_WITH_UNIT = /^\+?(\d+(?:[.,]\d*)?(?:e[+-]?\d+)?)\s*(%|[a-z]*)\.?$/i;
const STONES_AND_POUNDS = /^(\d+)\s*(?:st|stones?)[\s.,:]*(\d+(?:[.,]\d+)?)\s*(?:lbs?|pounds?)?$/i;
const HALF_FRACTION = /\s*½|\s+1\/2/;
const THOUSANDS_SEPARATOR = /^(\d{1,3})[,.'’\s](?=\d{3}(?!\d))/;

export function parseUnit(text: string): Unit | null {
  return UNIT_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}

function toNumber(text: string): number {
  return Number(text.replace(',', '.'));
}

/** Parses "72.4", "72,4 kg", "22.4%" or "11 st 5½ lb". Returns null for any other text. */
export function parseQuantity(cellText: string): Quantity | null {
  const text = cellText.replace(HALF_FRACTION, '.5').replace(/^\./, '0.');
  const [, numberText, unitText] = NUMBER_WITH_UNIT.exec(text) ?? [];
  if (numberText !== undefined) {
    if (!unitText) return { value: toNumber(numberText), unit: null };
    const unit = parseUnit(unitText);
    return unit && { value: toNumber(numberText), unit };
  }

  const [, stonesText, poundsText] = STONES_AND_POUNDS.exec(text) ?? [];
  if (poundsText === undefined || toNumber(poundsText) > POUNDS_PER_STONE) return null;
  return { value: Number(stonesText) * POUNDS_PER_STONE + toNumber(poundsText), unit: 'lb' };
}

/** Turns "1,673" and "1.673" into "1673". Only for quantities that never have three decimals. */
export function removeThousandsSeparator(text: string): string {
  return text.replace(THOUSANDS_SEPARATOR, '$1');
}

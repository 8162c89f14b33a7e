import type { Appearance, HeightUnit, WeightUnit } from '@/types/preferences';

export const WEIGHT_UNITS: readonly WeightUnit[] = ['kg', 'lb', 'st'];

export const WEIGHT_UNIT_LABELS: Record<WeightUnit, string> = {
  kg: 'Kilograms',
  lb: 'Pounds',
  st: 'Stones and pounds',
};

export const HEIGHT_UNITS: readonly HeightUnit[] = ['cm', 'ftIn'];

export const HEIGHT_UNIT_LABELS: Record<HeightUnit, string> = {
  cm: 'Centimetres',
  ftIn: 'Feet and inches',
};

export const HEIGHT_UNIT_SYMBOLS: Record<HeightUnit, string> = { cm: 'cm', ftIn: 'ft' };

export const APPEARANCE_LABELS: Record<Appearance, string> = {
  system: 'System',
  light: 'Light',
  dark: 'Dark',
};

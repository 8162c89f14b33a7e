import type { BaseIndexKey, DetailedIndexKey, IndexKey, MetricKey } from '@/types/measurement';

export type MetricBasis = 'measured' | 'calculated' | 'estimate' | 'roughEstimate';

interface MetricDescriptor {
  label: string;
  /** For table headers. */
  shortLabel: string;
  /** The stored unit. A `kg` value is displayed in the user's weight unit. */
  unit: 'kg' | '%' | 'kcal' | 'years' | '';
  decimals: number;
  basis: MetricBasis;
}

// prettier-ignore
export const METRICS: Record<MetricKey, MetricDescriptor> = {
  weightKg:           { label: 'Weight',           shortLabel: 'Weight',    unit: 'kg',    decimals: 1, basis: 'measured' },
  bmi:                { label: 'BMI',              shortLabel: 'BMI',       unit: '',      decimals: 1, basis: 'calculated' },
  fatPct:             { label: 'Body fat',         shortLabel: 'Fat',       unit: '%',     decimals: 1, basis: 'estimate' },
  musclePct:          { label: 'Muscle',           shortLabel: 'Muscle',    unit: '%',     decimals: 1, basis: 'estimate' },
  waterPct:           { label: 'Body water',       shortLabel: 'Water',     unit: '%',     decimals: 1, basis: 'estimate' },
  boneKg:             { label: 'Bone mass',        shortLabel: 'Bone',      unit: 'kg',    decimals: 1, basis: 'roughEstimate' },
  visceralFat:        { label: 'Visceral fat',     shortLabel: 'Visceral',  unit: '',      decimals: 0, basis: 'roughEstimate' },
  bmrKcal:            { label: 'BMR',              shortLabel: 'BMR',       unit: 'kcal',  decimals: 0, basis: 'calculated' },
  proteinPct:         { label: 'Protein',          shortLabel: 'Protein',   unit: '%',     decimals: 1, basis: 'roughEstimate' },
  subcutaneousFatPct: { label: 'Subcutaneous fat', shortLabel: 'Subcut.',   unit: '%',     decimals: 1, basis: 'roughEstimate' },
  metabolicAge:       { label: 'Metabolic age',    shortLabel: 'Met. age',  unit: 'years', decimals: 0, basis: 'roughEstimate' },
  fatMassKg:          { label: 'Fat weight',       shortLabel: 'Fat',       unit: 'kg',    decimals: 1, basis: 'estimate' },
  muscleKg:           { label: 'Muscle weight',    shortLabel: 'Muscle',    unit: 'kg',    decimals: 1, basis: 'estimate' },
  waterKg:            { label: 'Water weight',     shortLabel: 'Water',     unit: 'kg',    decimals: 1, basis: 'estimate' },
  leanMassKg:         { label: 'Lean mass',        shortLabel: 'Lean',      unit: 'kg',    decimals: 1, basis: 'estimate' },
  proteinKg:          { label: 'Protein weight',   shortLabel: 'Protein',   unit: 'kg',    decimals: 1, basis: 'roughEstimate' },
};

export const METRIC_BASIS_LABELS: Record<MetricBasis, string> = {
  measured: 'Measured',
  calculated: 'Calculated',
  estimate: 'Estimate',
  roughEstimate: 'Rough estimate',
};

export const BASE_INDEX_KEYS: readonly BaseIndexKey[] = [
  'bmi',
  'fatPct',
  'musclePct',
  'waterPct',
  'boneKg',
  'visceralFat',
  'bmrKcal',
  'proteinPct',
  'subcutaneousFatPct',
  'metabolicAge',
];

export const DETAILED_INDEX_KEYS: readonly DetailedIndexKey[] = [
  'fatMassKg',
  'muscleKg',
  'waterKg',
  'leanMassKg',
  'proteinKg',
];

export const INDEX_KEYS: readonly IndexKey[] = [...BASE_INDEX_KEYS, ...DETAILED_INDEX_KEYS];

export const METRIC_KEYS: readonly MetricKey[] = ['weightKg', ...INDEX_KEYS];

import { clampNumber } from '@/domain/units/rounding';
import type { Sex } from '@/types/profile';

import type { Demographics } from './CompositionEstimator';

/** LMS parameters of a distribution: Box-Cox power, median and coefficient of variation. */
type LmsParameters = readonly [power: number, median: number, variation: number];

interface ReferenceRow {
  ageYears: number;
  fatMassIndex: LmsParameters;
  visceralFatGrams: LmsParameters;
}

const MAX_Z_SCORE = 2.5;

// Ofenheimer 2020, Eur J Clin Nutr 74:1181.
const REFERENCE_ROWS: Record<Sex, readonly [ReferenceRow, ...ReferenceRow[]]> = {
  male: [
    { ageYears: 18, fatMassIndex: [-0.309, 4.58, 0.43], visceralFatGrams: [0.352, 164.402, 1.163] },
    {
      ageYears: 20,
      fatMassIndex: [-0.256, 4.845, 0.424],
      visceralFatGrams: [0.362, 215.556, 1.099],
    },
    {
      ageYears: 30,
      fatMassIndex: [-0.013, 6.118, 0.396],
      visceralFatGrams: [0.408, 504.977, 0.844],
    },
    {
      ageYears: 40,
      fatMassIndex: [0.153, 7.106, 0.369],
      visceralFatGrams: [0.455, 879.984, 0.716],
    },
    {
      ageYears: 50,
      fatMassIndex: [0.239, 7.934, 0.345],
      visceralFatGrams: [0.501, 1294.367, 0.614],
    },
    {
      ageYears: 60,
      fatMassIndex: [0.277, 8.553, 0.321],
      visceralFatGrams: [0.548, 1652.621, 0.542],
    },
    { ageYears: 70, fatMassIndex: [0.31, 8.932, 0.3], visceralFatGrams: [0.594, 1920.537, 0.468] },
    {
      ageYears: 80,
      fatMassIndex: [0.364, 9.142, 0.28],
      visceralFatGrams: [0.641, 2152.572, 0.454],
    },
  ],
  female: [
    {
      ageYears: 18,
      fatMassIndex: [-0.521, 7.012, 0.304],
      visceralFatGrams: [0.242, 137.633, 1.09],
    },
    {
      ageYears: 20,
      fatMassIndex: [-0.491, 7.082, 0.311],
      visceralFatGrams: [0.248, 146.029, 1.081],
    },
    {
      ageYears: 30,
      fatMassIndex: [-0.34, 7.463, 0.349],
      visceralFatGrams: [0.274, 203.256, 1.032],
    },
    { ageYears: 40, fatMassIndex: [-0.189, 8.141, 0.372], visceralFatGrams: [0.3, 322.79, 0.959] },
    {
      ageYears: 50,
      fatMassIndex: [-0.038, 9.176, 0.365],
      visceralFatGrams: [0.327, 512.956, 0.821],
    },
    {
      ageYears: 60,
      fatMassIndex: [0.112, 10.403, 0.343],
      visceralFatGrams: [0.353, 778.692, 0.693],
    },
    {
      ageYears: 70,
      fatMassIndex: [0.263, 11.326, 0.316],
      visceralFatGrams: [0.379, 984.534, 0.607],
    },
    {
      ageYears: 80,
      fatMassIndex: [0.414, 12.127, 0.289],
      visceralFatGrams: [0.406, 1123.21, 0.553],
    },
  ],
};

function interpolateParameters(
  start: LmsParameters,
  end: LmsParameters,
  fraction: number,
): LmsParameters {
  return [
    start[0] + (end[0] - start[0]) * fraction,
    start[1] + (end[1] - start[1]) * fraction,
    start[2] + (end[2] - start[2]) * fraction,
  ];
}

/** Interpolates linearly by age. Ages above the table use its last row. */
function interpolateReferenceRow({ sex, ageYears }: Demographics): ReferenceRow {
  const [firstRow, ...laterRows] = REFERENCE_ROWS[sex];
  let start = firstRow;
  for (const end of laterRows) {
    if (ageYears < end.ageYears) {
      const fraction = (ageYears - start.ageYears) / (end.ageYears - start.ageYears);
      return {
        ageYears,
        fatMassIndex: interpolateParameters(start.fatMassIndex, end.fatMassIndex, fraction),
        visceralFatGrams: interpolateParameters(
          start.visceralFatGrams,
          end.visceralFatGrams,
          fraction,
        ),
      };
    }
    start = end;
  }
  return start;
}

/** Assumes that the visceral fat centile equals the centile of `fatMassIndex` (kg/m²). */
export function estimateVisceralFatGrams(demographics: Demographics, fatMassIndex: number): number {
  const row = interpolateReferenceRow(demographics);

  const [indexPower, indexMedian, indexVariation] = row.fatMassIndex;
  const rawZScore =
    ((fatMassIndex / indexMedian) ** indexPower - 1) / (indexPower * indexVariation);
  const zScore = clampNumber(rawZScore, -MAX_Z_SCORE, MAX_Z_SCORE);

  const [power, medianGrams, variation] = row.visceralFatGrams;
  return medianGrams * Math.max(0, 1 + power * variation * zScore) ** (1 / power);
}

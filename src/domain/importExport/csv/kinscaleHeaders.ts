/** The header of each column of an export, in file order. */
export const KINSCALE_HEADERS = {
  name: 'Profile',
  date: 'Date',
  time: 'Time',
  timeZone: 'Time zone',
  weightKg: 'Weight (kg)',
  bmi: 'BMI',
  fatPct: 'Body fat (%)',
  musclePct: 'Skeletal muscle (%)',
  waterPct: 'Body water (%)',
  boneKg: 'Bone mass (kg)',
  visceralFat: 'Visceral fat',
  bmrKcal: 'BMR (kcal)',
  proteinPct: 'Protein (%)',
  subcutaneousFatPct: 'Subcutaneous fat (%)',
  metabolicAge: 'Metabolic age',
  fatMassKg: 'Fat mass (kg)',
  muscleKg: 'Skeletal muscle mass (kg)',
  waterKg: 'Water mass (kg)',
  leanMassKg: 'Lean mass (kg)',
  proteinKg: 'Protein mass (kg)',
  impedanceOhm: 'Impedance (ohm)',
  source: 'Source',
  scaleId: 'Scale ID',
  // Not part of Time: Excel saves 06:45:10.123 as 45:10.1, which loses the hour.
  millisecond: 'Millisecond',
  sex: 'Sex',
  birthDate: 'Birth date',
  heightCm: 'Height (cm)',
  activity: 'Activity',
  note: 'Note',
} as const;

export type KinscaleField = keyof typeof KINSCALE_HEADERS;

export const KINSCALE_FIELDS = Object.keys(KINSCALE_HEADERS) as KinscaleField[];

import type { MetricKey } from '@/types/measurement';

interface MetricExplanation {
  /** What the metric means. */
  description: string;
  /** How the value is derived, with its source. */
  method: string;
  /** Where the normal range comes from. */
  bandSource: string;
}

export const METRIC_EXPLANATIONS: Record<MetricKey, MetricExplanation> = {
  weightKg: {
    description:
      'Your whole body’s weight. Food and water move it from hour to hour, so weigh in at the same time of day.',
    method: 'Measured by your scale, typed in or imported.',
    bandSource: 'The weights that give a normal BMI at your height.',
  },
  bmi: {
    description:
      'Body mass index compares your weight with your height. It can’t tell muscle from fat, so muscular people often read high.',
    method: 'Weight in kilograms divided by the square of height in metres (Quetelet’s index).',
    bandSource:
      'Adults: 18.5 to 24.9, from the World Health Organization. Under 18: the 5th to 85th percentile of the CDC 2000 BMI-for-age charts.',
  },
  fatPct: {
    description:
      'The share of your weight that is fat. One reading can be up to 8 points out, so the trend matters more than the number.',
    method:
      'Estimated from the scale’s foot-to-foot impedance and your weight, height, age and sex (Jebb 2000, Br J Nutr 83:115).',
    bandSource: 'Healthy ranges by sex and age from Gallagher 2000, Am J Clin Nutr 72:694.',
  },
  musclePct: {
    description:
      'The share of your weight that is skeletal muscle, the kind you can train. Apps that count organs as muscle too show a much larger number.',
    method:
      'Estimated from impedance and your height, age and sex (Janssen 2000, J Appl Physiol 89:465).',
    bandSource: 'The lower limit for each sex in the ESPEN and EASO 2022 consensus statement.',
  },
  waterPct: {
    description:
      'The share of your weight that is water. Lean tissue holds most of it, so it rises as body fat falls.',
    method: '73.2% of everything that isn’t fat (Pace and Rathbun 1945).',
    bandSource: 'Tanita’s guidance for adult men and women.',
  },
  boneKg: {
    description:
      'The weight of the minerals in your bones. It says nothing about bone density or strength.',
    method: '5% of your lean mass, a typical share for an adult.',
    bandSource: 'Derived from the lowest normal fat-free mass index in Kyle 2003.',
  },
  visceralFat: {
    description:
      'A rating from 1 to 30 for the fat around the organs in your belly. Lower is better. A scale can’t see where fat sits, so take it as a hint.',
    method:
      'Kinscale’s own rating: one point per 100 g of the visceral fat that is typical for your age, sex and fat mass in Ofenheimer 2020, Eur J Clin Nutr 74:1181.',
    bandSource: 'Kinscale’s own range, 1 to 9.',
  },
  bmrKcal: {
    description: 'Basal metabolic rate is the energy your body uses in a day of complete rest.',
    method:
      'Calculated from your weight, height, age and sex (Mifflin 1990, Am J Clin Nutr 51:241). Daily energy need is BMR times a conventional activity factor: 1.2, 1.55 or 1.725.',
    bandSource: 'The BMR you would have at a BMI of 18.5 and at 24.9.',
  },
  proteinPct: {
    description:
      'The share of your weight that is protein, mostly in muscles and organs. It doesn’t show how much protein you eat.',
    method: '19.4% of everything that isn’t fat, the share in a reference adult body.',
    bandSource: 'Derived from the normal range of body water.',
  },
  subcutaneousFatPct: {
    description: 'The share of your weight that is fat under the skin, the kind you can pinch.',
    method: 'Kinscale’s own estimate: body fat minus visceral fat.',
    bandSource: 'The normal range of body fat, minus your visceral fat.',
  },
  metabolicAge: {
    description:
      'Your body fat expressed as an age: lower than your real age if you are leaner than is typical, and higher if not. It isn’t a medical measure.',
    method:
      'Kinscale’s own estimate: your age, moved by one year for each point that your body fat differs from the typical value at a BMI of 22 in Gallagher 2000, Am J Clin Nutr 72:694.',
    bandSource: 'Kinscale’s own range, up to 5 years above your age.',
  },
  fatMassKg: {
    description: 'How much all the fat in your body weighs.',
    method: 'Your weight times your body fat percentage.',
    bandSource: 'The normal range of body fat, at your weight.',
  },
  muscleKg: {
    description:
      'How much your skeletal muscle weighs. Watch it while you lose weight, to see whether you keep your muscle.',
    method: 'Your weight times your muscle percentage.',
    bandSource: 'The normal range of muscle, at your weight.',
  },
  waterKg: {
    description: 'How much all the water in your body weighs.',
    method: 'Your weight times your body water percentage.',
    bandSource: 'The normal range of body water, at your weight.',
  },
  leanMassKg: {
    description: 'Everything that isn’t fat: muscles, organs, bones and water.',
    method: 'Your weight minus your fat weight.',
    bandSource: 'The lowest normal fat-free mass index in Kyle 2003, at your height.',
  },
  proteinKg: {
    description: 'How much all the protein in your body weighs.',
    method: 'Your weight times your protein percentage.',
    bandSource: 'The normal range of protein, at your weight.',
  },
};

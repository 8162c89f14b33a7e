import type { ProfileInput } from '@/types/profile';

export const HISTORY_DAY_COUNT = 730;

type Keyframe = readonly [daysAgo: number, value: number];

/** Sorted from oldest to newest. */
export type Keyframes = readonly [Keyframe, ...Keyframe[]];

export interface DemoMember extends Pick<ProfileInput, 'name' | 'sex' | 'activity'> {
  ageMonths: number;
  heightsCm: Keyframes;
  weightsKg: Keyframes;
  /** The impedance at the latest weight. */
  impedanceOhm: number;
  /** The probability of a weigh-in on any one day. */
  weighInProbability: number;
  notesByDaysAgo: Record<number, string>;
  goal?: { startDaysAgo: number; targetKg: number; remainingDays: number | null };
}

/** Periods in which nobody weighs in. */
export const HISTORY_GAPS = [
  { firstDaysAgo: 545, lastDaysAgo: 528 },
  { firstDaysAgo: 384, lastDaysAgo: 376 },
  { firstDaysAgo: 160, lastDaysAgo: 147 },
];

/** The first member becomes the owner. Only his weight matches the fake scale's default. */
export const DEMO_MEMBERS: readonly DemoMember[] = [
  {
    name: 'Daniel',
    sex: 'male',
    activity: 'normal',
    ageMonths: 38 * 12 + 7,
    heightsCm: [[HISTORY_DAY_COUNT, 175]],
    weightsKg: [
      [HISTORY_DAY_COUNT, 76.8],
      [546, 77.6],
      [527, 78.9],
      [450, 78.2],
      [375, 79.7],
      [240, 80],
      [161, 76.6],
      [146, 77.5],
      [80, 75.2],
      [50, 74.8],
      [1, 72.7],
    ],
    impedanceOhm: 512,
    weighInProbability: 0.85,
    notesByDaysAgo: {
      240: 'Day one. Cycling to work from now on.',
      146: 'Back from two weeks in Portugal',
      20: 'Pizza night yesterday',
      4: 'After a 10 km run',
    },
    goal: { startDaysAgo: 240, targetKg: 70, remainingDays: 90 },
  },
  {
    name: 'Priya',
    sex: 'female',
    activity: 'athlete',
    ageMonths: 36 * 12 + 2,
    heightsCm: [[HISTORY_DAY_COUNT, 165]],
    weightsKg: [
      [HISTORY_DAY_COUNT, 58.4],
      [527, 59.1],
      [300, 56.9],
      [120, 56.5],
      [1, 58.6],
    ],
    impedanceOhm: 560,
    weighInProbability: 0.6,
    notesByDaysAgo: { 300: 'Marathon week', 120: 'Started strength training' },
    goal: { startDaysAgo: 120, targetKg: 60, remainingDays: null },
  },
  {
    name: 'Mila',
    sex: 'female',
    activity: 'normal',
    ageMonths: 9 * 12 + 4,
    heightsCm: [
      [HISTORY_DAY_COUNT, 123],
      [1, 134],
    ],
    weightsKg: [
      [HISTORY_DAY_COUNT, 23.4],
      [365, 26.1],
      [1, 29.5],
    ],
    impedanceOhm: 690,
    weighInProbability: 0.12,
    notesByDaysAgo: { 100: 'School check-up' },
  },
  {
    name: 'Grandpa Joe',
    sex: 'male',
    activity: 'low',
    ageMonths: 69 * 12 + 9,
    heightsCm: [[HISTORY_DAY_COUNT, 178]],
    weightsKg: [
      [HISTORY_DAY_COUNT, 88.2],
      [420, 89.4],
      [330, 86.3],
      [146, 87.1],
      [1, 85.9],
    ],
    impedanceOhm: 478,
    weighInProbability: 0.4,
    notesByDaysAgo: { 330: 'Walking every day since the knee operation' },
  },
];

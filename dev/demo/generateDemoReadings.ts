import { addSeconds } from 'date-fns/addSeconds';
import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';

import { toReadingTime } from '@/domain/time/localTime';
import { roundHalfUp } from '@/domain/units/rounding';
import type { Reading } from '@/types/measurement';

import { FAKE_SCALES } from '../fakes/FakeScaleLink';
import { HISTORY_DAY_COUNT, HISTORY_GAPS, type DemoMember } from './demoMembers';
import { interpolateKeyframes } from './interpolateKeyframes';

// The Park-Miller generator.
const RANDOM_MULTIPLIER = 48_271;
const RANDOM_MODULUS = 2 ** 31 - 1;

const EARLIEST_TIME = { hours: 6, minutes: 40, seconds: 0, milliseconds: 0 };
const TIME_SPREAD_SECONDS = 80 * 60;
const NOISE_AUTOCORRELATION = 0.55;
const NOISE_SPREAD_FRACTION = 0.012;
const IMPEDANCE_SPREAD_OHM = 14;
const NO_IMPEDANCE_PROBABILITY = 0.04;

interface DemoReading {
  daysAgo: number;
  reading: Omit<Reading, 'id'>;
}

/** Returns a generator of numbers between 0 and 1. `seed` is a positive integer. */
export function createRandomGenerator(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state * RANDOM_MULTIPLIER) % RANDOM_MODULUS;
    return state / RANDOM_MODULUS;
  };
}

function isInGap(daysAgo: number): boolean {
  return HISTORY_GAPS.some((gap) => daysAgo <= gap.firstDaysAgo && daysAgo >= gap.lastDaysAgo);
}

/**
 * Returns morning readings from oldest to newest, up to the day before `now`. The day of a weight
 * keyframe always has a reading, with exactly that weight.
 */
export function generateDemoReadings(member: DemoMember, now: Date): DemoReading[] {
  const getRandom = createRandomGenerator(member.ageMonths);
  const readings: DemoReading[] = [];
  let noiseFraction = 0;

  for (let daysAgo = HISTORY_DAY_COUNT; daysAgo >= 1; daysAgo -= 1) {
    noiseFraction =
      noiseFraction * NOISE_AUTOCORRELATION + (getRandom() - 0.5) * NOISE_SPREAD_FRACTION;
    const note = member.notesByDaysAgo[daysAgo] ?? null;
    const isKeyframe = member.weightsKg.some(([keyframeDaysAgo]) => keyframeDaysAgo === daysAgo);
    const isSkipped = isInGap(daysAgo) || getRandom() > member.weighInProbability;
    if (isSkipped && !isKeyframe && note === null) continue;

    const earliestDate = set(subDays(now, daysAgo), EARLIEST_TIME);
    const date = addSeconds(earliestDate, Math.round(getRandom() * TIME_SPREAD_SECONDS));
    const trendKg = interpolateKeyframes(member.weightsKg, daysAgo);
    const hasImpedance = isKeyframe || getRandom() > NO_IMPEDANCE_PROBABILITY;
    const impedanceOhm = member.impedanceOhm + (getRandom() - 0.5) * IMPEDANCE_SPREAD_OHM;
    readings.push({
      daysAgo,
      reading: {
        ...toReadingTime(date),
        scaleId: FAKE_SCALES[0].id,
        source: 'scale',
        weightKg: roundHalfUp(isKeyframe ? trendKg : trendKg * (1 + noiseFraction), 1),
        impedanceOhm: hasImpedance ? Math.round(impedanceOhm) : null,
        note,
      },
    });
  }
  return readings;
}

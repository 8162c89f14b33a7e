import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { subMonths } from 'date-fns/subMonths';

import { createMeasurement } from '@/domain/bodyComposition/createMeasurement';
import { toCalendarDate } from '@/domain/time/localTime';
import { roundHalfUp } from '@/domain/units/rounding';
import type { Goal } from '@/types/goal';
import type { Measurement } from '@/types/measurement';
import type { Profile } from '@/types/profile';
import type { Scale } from '@/types/scale';

import { FAKE_SCALES } from '../fakes/FakeScaleLink';
import { DEMO_MEMBERS, HISTORY_DAY_COUNT, type DemoMember } from './demoMembers';
import { generateDemoReadings } from './generateDemoReadings';
import { interpolateKeyframes } from './interpolateKeyframes';

export interface DemoFamily {
  /** The owner is first. */
  profiles: Profile[];
  measurements: Measurement[];
  goals: Goal[];
  scale: Scale;
}

function getHeightCm(member: DemoMember, daysAgo: number): number {
  return Math.round(interpolateKeyframes(member.heightsCm, daysAgo));
}

function generateGoalFields(
  { goal, weightsKg }: DemoMember,
  now: Date,
): Omit<Goal, 'id' | 'profileId'> | null {
  if (!goal) return null;
  const { startDaysAgo, targetKg, remainingDays } = goal;
  const startDate = subDays(now, startDaysAgo);
  return {
    startKg: roundHalfUp(interpolateKeyframes(weightsKg, startDaysAgo), 1),
    targetKg,
    startDate: toCalendarDate(startDate),
    targetDate: remainingDays === null ? null : toCalendarDate(addDays(now, remainingDays)),
    reachedAt: null,
    createdAt: endOfDay(startDate).toISOString(),
  };
}

/** Apart from the ids, the result depends only on the date of `now` and the time zone. */
export function generateDemoFamily(createUuid: () => string, now = new Date()): DemoFamily {
  const firstDate = startOfDay(subDays(now, HISTORY_DAY_COUNT));
  const { id, name, model } = FAKE_SCALES[0];
  const scale = { id, name, model, pairedAt: firstDate.toISOString() };
  const family: DemoFamily = { profiles: [], measurements: [], goals: [], scale };

  for (const [index, member] of DEMO_MEMBERS.entries()) {
    const profile: Profile = {
      id: createUuid(),
      name: member.name,
      sex: member.sex,
      activity: member.activity,
      birthDate: toCalendarDate(subMonths(now, member.ageMonths)),
      heightCm: getHeightCm(member, 0),
      photoThumb: null,
      isOwner: index === 0,
      createdAt: addMinutes(firstDate, index).toISOString(),
    };
    family.profiles.push(profile);

    for (const { daysAgo, reading } of generateDemoReadings(member, now)) {
      const profileOnDate = { ...profile, heightCm: getHeightCm(member, daysAgo) };
      family.measurements.push(createMeasurement({ ...reading, id: createUuid() }, profileOnDate));
    }

    const goalFields = generateGoalFields(member, now);
    if (goalFields) family.goals.push({ ...goalFields, id: createUuid(), profileId: profile.id });
  }
  return family;
}

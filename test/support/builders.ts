import { randomUUID } from 'node:crypto';

import { createMeasurement } from '@/domain/bodyComposition/createMeasurement';
import type { Goal } from '@/types/goal';
import type { Measurement, Reading } from '@/types/measurement';
import type { Profile } from '@/types/profile';
import type { Scale } from '@/types/scale';

const SCALE_ID = 'C8:47:8C:12:34:56';

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: randomUUID(),
    name: 'Alex',
    sex: 'male',
    birthDate: '1990-01-15',
    heightCm: 175,
    activity: 'normal',
    photoThumb: null,
    isOwner: true,
    createdAt: '2026-01-01T08:00:00.000Z',
    ...overrides,
  };
}

export function buildReading(overrides: Partial<Reading> = {}): Reading {
  return {
    id: randomUUID(),
    takenAt: '2026-05-04T07:10:00.000Z',
    utcOffsetMinutes: 0,
    scaleId: SCALE_ID,
    source: 'scale',
    weightKg: 72.4,
    impedanceOhm: 512,
    note: null,
    ...overrides,
  };
}

/** Calculates the indices for `profile`; an index in `overrides` replaces the calculated one. */
export function buildMeasurement(
  profile: Profile,
  overrides: Partial<Measurement> = {},
): Measurement {
  return { ...createMeasurement(buildReading(overrides), profile), ...overrides };
}

export function buildGoal(profile: Profile, overrides: Partial<Goal> = {}): Goal {
  return {
    id: randomUUID(),
    profileId: profile.id,
    startKg: 80,
    targetKg: 70,
    startDate: '2026-01-01',
    targetDate: null,
    reachedAt: null,
    createdAt: '2026-01-01T08:00:00.000Z',
    ...overrides,
  };
}

export function buildScale(overrides: Partial<Scale> = {}): Scale {
  return {
    id: SCALE_ID,
    name: 'MIBFS',
    model: 'Mi Body Composition Scale 2',
    pairedAt: '2026-01-01T08:00:00.000Z',
    ...overrides,
  };
}

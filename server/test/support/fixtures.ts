import { randomUUID } from 'node:crypto';

export const PROFILE = {
  name: 'Priya',
  sex: 'female',
  birthDate: '1958-04-12',
  heightCm: 175,
  activity: 'normal',
  photoThumb: null,
};

export const SCALE = {
  id: 'C8:47:8C:10:22:33',
  name: 'MIBFS',
  model: 'Mi Body Composition Scale 2',
  pairedAt: '2026-03-01T07:00:00.000Z',
};

export const MEASUREMENT = {
  takenAt: '2026-03-01T07:30:00.123Z',
  utcOffsetMinutes: 60,
  scaleId: SCALE.id,
  source: 'scale',
  weightKg: 72.45,
  impedanceOhm: 512,
  note: null,
  bmi: 23.7,
  fatPct: 21.3,
  musclePct: 74.6,
  waterPct: 54.1,
  boneKg: 2.9,
  visceralFat: 8,
  bmrKcal: 1642,
  proteinPct: 19.2,
  subcutaneousFatPct: 18.4,
  metabolicAge: 33,
  fatMassKg: 15.4,
  muscleKg: 54,
  waterKg: 39.2,
  leanMassKg: 57,
  proteinKg: null,
};

export const GOAL = {
  startKg: 80,
  targetKg: 70,
  startDate: '2026-03-01',
  targetDate: null,
  reachedAt: null,
};

export const NOTIFICATION_PREFS = {
  reminderOn: true,
  reminderTime: '07:30',
  communityOn: true,
  goalOn: true,
};

export const HEALTH_LINK = { enabled: true, lastWrittenAt: '2026-03-01T07:31:00.000Z' };

export const PRODUCT = {
  id: 'scale-2',
  title: 'Body composition scale',
  priceText: '$29.99',
  imageUrl: 'https://shop.example/scale-2.jpg',
  shopUrl: 'https://shop.example/scale-2',
};

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

export function generatePushToken() {
  return `ExponentPushToken[${randomUUID()}]`;
}

export function buildUpsertItem(profileId: string, overrides = {}, id: string = randomUUID()) {
  return { operation: 'upsert', id, measurement: { ...MEASUREMENT, profileId, ...overrides } };
}

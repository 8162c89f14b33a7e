import { act } from '@testing-library/react-native';
import { parseISO } from 'date-fns/parseISO';

import { toReadingTime } from '@/domain/time/localTime';
import { useSettingsStore } from '@/store/settingsStore';
import type { Measurement } from '@/types/measurement';
import type { WeightUnit } from '@/types/preferences';
import type { Profile } from '@/types/profile';

import { installFakeClock } from './fakeClock';
import { TestApp } from './TestApp';

// Each test that imports this module gets an app with one profile, on Wednesday 20 May 2026.

export let app: TestApp;
export let daniel: Profile;

beforeEach(() => {
  installFakeClock();
  app = new TestApp();
  daniel = app.addProfile({ name: 'Daniel' });
});

/** Adds a measurement for `daniel` on the server. `localTime` is `yyyy-MM-ddTHH:mm`. */
export function addWeight(
  localTime: string,
  weightKg: number,
  overrides: Partial<Measurement> = {},
) {
  const readingTime = toReadingTime(parseISO(localTime));
  return app.addMeasurement(daniel, { ...readingTime, weightKg, ...overrides });
}

/** Adds four weekly measurements that fall by 0.5 kg to 72.4 kg today. */
export function addWeeklyLoss() {
  addWeight('2026-04-29T07:00', 73.9);
  addWeight('2026-05-06T07:00', 73.4);
  addWeight('2026-05-13T07:00', 72.9);
  addWeight('2026-05-20T07:00', 72.4);
}

export async function setWeightUnit(weightUnit: WeightUnit) {
  await act(async () => useSettingsStore.setState({ weightUnit }));
}

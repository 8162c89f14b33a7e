import { expect, type Page } from '@playwright/test';
import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';

import { toReadingTime } from '@/domain/time/localTime';
import type { Profile } from '@/types/profile';

import { buildGoal, buildMeasurement } from '../../test/support/builders';
import type { AppDriver } from './AppDriver';
import type { TestAccount } from './TestAccount';

export function getMorningTime(elapsedDays: number) {
  return toReadingTime(set(subDays(new Date(), elapsedDays), { hours: 7, minutes: 41 }));
}

/** Adds two adults and a child, each with a measurement, and waits until the scale is connected. */
export async function launchWithFamily(
  app: AppDriver,
  account: TestAccount,
  ownerOverrides: Partial<Profile> = {},
) {
  const owner = await account.addProfile({
    name: 'Daniel',
    birthDate: '1996-03-14',
    ...ownerOverrides,
  });
  const priya = await account.addProfile({
    name: 'Priya',
    sex: 'female',
    heightCm: 168,
    isOwner: false,
  });
  const leo = await account.addProfile({
    name: 'Leo',
    heightCm: 130,
    birthDate: `${new Date().getFullYear() - 8}-01-01`,
    isOwner: false,
  });
  const latestMeasurement = buildMeasurement(owner, toReadingTime(subMinutes(new Date(), 1)));
  await account.pairScale();
  await account.addGoal(buildGoal(owner));
  await account.addMeasurements([
    buildMeasurement(owner, { ...getMorningTime(6), weightKg: 73.1 }),
    buildMeasurement(owner, { ...getMorningTime(2), weightKg: 72.7, impedanceOhm: 516 }),
    buildMeasurement(priya, { ...getMorningTime(3), weightKg: 70.9 }),
    buildMeasurement(leo, { ...getMorningTime(1), weightKg: 27.3 }),
    latestMeasurement,
  ]);
  await app.launchSignedIn(account);
  await expect(app.getText(/^Trend/)).toBeVisible();
  await app.wakeScale();
  return { priya, latestMeasurement };
}

/** Answers each request to `urlPattern` with status 400, which the sync worker does not retry. */
export function rejectRequests(page: Page, urlPattern: string) {
  return page.route(urlPattern, (route) =>
    route.fulfill({
      status: 400,
      json: { error: { code: 'invalid_request', message: 'Invalid request body' } },
    }),
  );
}

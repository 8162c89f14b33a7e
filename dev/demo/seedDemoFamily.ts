import { putScale } from '@/services/api/accountSettings';
import type { HttpClient } from '@/services/api/createHttpClient';
import { putGoal } from '@/services/api/goals';
import { MAX_BATCH_SIZE, postMeasurementBatch } from '@/services/api/measurements';
import { putProfile } from '@/services/api/profiles';
import type { Measurement } from '@/types/measurement';

import { generateDemoFamily, type DemoFamily } from './generateDemoFamily';

async function uploadBatch(httpClient: HttpClient, measurements: Measurement[]): Promise<void> {
  const results = await postMeasurementBatch(
    httpClient,
    measurements.map(({ id, ...measurement }) => ({ operation: 'upsert', id, measurement })),
  );
  const error = results.find((result) => result.error)?.error;
  if (error) throw new Error(`The server rejected a demo measurement: ${error.message}`);
}

/** Creates `family` in the empty account that `httpClient` is signed in to. */
export async function uploadFamily(httpClient: HttpClient, family: DemoFamily): Promise<void> {
  for (const profile of family.profiles) await putProfile(httpClient, profile.id, profile);
  await putScale(httpClient, family.scale);
  for (const goal of family.goals) await putGoal(httpClient, goal.id, goal);
  for (let offset = 0; offset < family.measurements.length; offset += MAX_BATCH_SIZE) {
    await uploadBatch(httpClient, family.measurements.slice(offset, offset + MAX_BATCH_SIZE));
  }
}

export async function seedDemoFamily(
  httpClient: HttpClient,
  createUuid: () => string,
): Promise<DemoFamily> {
  const family = generateDemoFamily(createUuid);
  await uploadFamily(httpClient, family);
  return family;
}

import { getGoal } from '@/services/database/goals';
import { getPairedScale } from '@/services/database/pairedScale';
import { listProfiles } from '@/services/database/profiles';

import type { TestClient } from '../support/TestClient';

/** Returns the synced data that the client's screens can read. */
export async function readClientData(client: TestClient) {
  const profiles = await client.read(listProfiles);
  const goals = await Promise.all(profiles.map(({ id }) => client.read(getGoal, id)));
  return {
    profiles,
    measurements: await client.listMeasurements(),
    goals: goals.filter((goal) => goal !== null),
    scale: await client.read(getPairedScale),
  };
}

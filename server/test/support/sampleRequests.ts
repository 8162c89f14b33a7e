import type { Route } from '../../src/http/route.js';
import { routes } from '../../src/routes/index.js';
import {
  buildUpsertItem,
  createGoal,
  createMeasurement,
  createProfile,
  GOAL,
  HEALTH_LINK,
  MEASUREMENT,
  NOTIFICATION_PREFS,
  PROFILE,
  SCALE,
} from './fixtures.js';
import { generateEmail, type Client } from './testServer.js';

/** Stored by `populateAccount`; no response to another account may contain it. */
export const PRIVATE_TEXT = 'private-text';

export const privateRoutes = routes.filter((route) => !route.isPublic);

export type SampleRequest = Partial<Record<'params' | 'query' | 'body', Record<string, unknown>>>;

/** Gives the account a row in every table. */
export async function populateAccount(client: Client) {
  await createProfile(client);
  const { id: profileId } = await createProfile(client, { name: PRIVATE_TEXT });
  const { id: measurementId } = await createMeasurement(client, profileId, { note: PRIVATE_TEXT });
  await createGoal(client, profileId); // Becomes a tombstone.
  const { id: goalId } = await createGoal(client, profileId);
  await client
    .put('/scale')
    .send({ ...SCALE, id: PRIVATE_TEXT })
    .expect(200);
  await client.put('/notification-prefs').send(NOTIFICATION_PREFS).expect(200);
  await client.put('/health-link').send(HEALTH_LINK).expect(200);
  return { profileId, measurementId, goalId };
}

/** Returns a valid request to `route` that refers to the rows from `populateAccount`. */
export function getSampleRequest(
  route: Route,
  { profileId, measurementId, goalId }: Awaited<ReturnType<typeof populateAccount>>,
) {
  const samples: Record<string, SampleRequest> = {
    startSignIn: { body: { email: generateEmail() } },
    verifySignIn: { body: { email: generateEmail(), code: '123456' } },
    putScale: { body: SCALE },
    putNotificationPrefs: { body: NOTIFICATION_PREFS },
    putHealthLink: { body: HEALTH_LINK },
    putProfile: { params: { id: profileId }, body: { ...PROFILE, createdAt: SCALE.pairedAt } },
    deleteProfile: { params: { id: profileId } },
    putGoal: { params: { id: goalId }, body: { ...GOAL, profileId } },
    deleteGoal: { params: { id: goalId } },
    listMeasurements: { query: { profileId, from: undefined, to: undefined, cursor: undefined } },
    putMeasurement: {
      params: { id: measurementId },
      body: { ...MEASUREMENT, profileId, baseRevision: undefined },
    },
    deleteMeasurement: { params: { id: measurementId } },
    applyMeasurementBatch: {
      body: {
        items: [
          buildUpsertItem(profileId, { baseRevision: 0 }, measurementId),
          { operation: 'delete', id: measurementId },
        ],
      },
    },
    listChanges: { query: { cursor: '0' } },
  };
  const sample = samples[route.operationId];
  if (!sample && (route.params ?? route.query ?? route.body)) {
    throw new Error(`getSampleRequest has no sample for ${route.operationId}`);
  }
  return sample ?? {};
}

export function sendRequest(client: Client, route: Route, { params, query, body }: SampleRequest) {
  const path = route.path.replaceAll(/\{(\w+)\}/g, (_match, name: string) =>
    encodeURIComponent(String(params?.[name])),
  );
  return client[route.method](path)
    .query(query ?? {})
    .send(body);
}

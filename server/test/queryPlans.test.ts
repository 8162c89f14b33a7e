import { expect, it, vi } from 'vitest';
import { createMultiPageHistory } from './support/healthData.js';
import { startTestServer } from './support/testServer.js';

const { createMember, database } = await startTestServer();
const { client, profile } = await createMember();
await createMultiPageHistory(client, profile.id);

async function captureMeasurementQuery(path: string) {
  const querySpy = vi.spyOn(database, 'query');
  await client.get(path).query({ profileId: profile.id }).expect(200);
  const statements = querySpy.mock.calls.map(([sql]) => sql as string);
  querySpy.mockRestore();
  return statements.find((sql) => sql.includes('FROM "measurements"'));
}

it.each(['/changes', '/measurements'])('reads a page of %s in index order', async (path) => {
  const sql = await captureMeasurementQuery(path);

  // With this setting, the plan has a sort only if no index provides the order.
  const [planLines] = await database.query(`SET LOCAL enable_sort = off; EXPLAIN ${sql}`);

  expect(JSON.stringify(planLines)).toContain('Index Scan');
  expect(JSON.stringify(planLines)).not.toContain('Sort');
});

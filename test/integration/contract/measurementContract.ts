import { buildMeasurement, buildProfile } from '../../support/builders';
import { buildErrorResponse, type ContractClient } from './ContractClient';

const owner = buildProfile();
const measurement = buildMeasurement(owner, { takenAt: '2026-05-04T07:00:00.000Z' });
const storedMeasurement = { ...measurement, revision: 2 };

function buildUpsert(row) {
  return { operation: 'upsert', id: row.id, measurement: row };
}

export function describeMeasurementContract(createClient: () => ContractClient) {
  describe('measurements', () => {
    let client: ContractClient;

    const putMeasurement = (row) => client.sendRequest(`PUT /measurements/${row.id}`, row);
    const postBatch = (items) => client.sendRequest('POST /measurements/batch', { items });

    beforeEach(async () => {
      client = createClient();
      await client.signIn();
      await client.sendRequest(`PUT /profiles/${owner.id}`, owner);
      await putMeasurement(measurement);
    });

    it('overwrites a row when baseRevision is omitted', async () => {
      const response = await putMeasurement({ ...measurement, note: 'Edited' });

      expect(response).toEqual({
        status: 200,
        body: { ...measurement, note: 'Edited', revision: 3 },
      });
    });

    it('reports a stale baseRevision before an unknown profile', async () => {
      const response = await putMeasurement({
        ...measurement,
        profileId: buildProfile().id,
        baseRevision: 0,
      });

      expect(response).toEqual(
        buildErrorResponse(412, 'revision_conflict', { current: storedMeasurement }),
      );
    });

    it('treats the deletion of an unknown id as final', async () => {
      const unknownMeasurement = buildMeasurement(owner);

      expect(
        await client.sendRequest(`DELETE /measurements/${unknownMeasurement.id}`),
      ).toMatchObject({
        status: 204,
      });
      expect(await putMeasurement(unknownMeasurement)).toEqual(
        buildErrorResponse(410, 'row_deleted'),
      );
    });

    it('gives each item of a batch its own result', async () => {
      const response = await postBatch([
        buildUpsert(buildMeasurement(owner)),
        buildUpsert({ ...measurement, baseRevision: 0 }),
        buildUpsert(buildMeasurement(owner, { weightKg: 999 })),
        buildUpsert(buildMeasurement(buildProfile())),
        { operation: 'delete', id: measurement.id },
        buildUpsert(measurement),
      ]);

      expect(response.body.results).toMatchObject([
        { status: 200, revision: 3 },
        { status: 412, error: { code: 'revision_conflict' }, current: storedMeasurement },
        { status: 400, error: { code: 'invalid_request' } },
        { status: 404, error: { code: 'profile_not_found' } },
        { status: 204 },
        { status: 410, error: { code: 'row_deleted' } },
      ]);
    });

    it('pages changes by 1,000', async () => {
      const buildBatch = () =>
        Array.from({ length: 500 }, () => buildUpsert(buildMeasurement(owner)));
      await postBatch(buildBatch());
      await postBatch(buildBatch());

      const firstPage = await client.listChanges();
      const lastPage = await client.listChanges(firstPage.nextCursor);

      expect(firstPage).toMatchObject({ nextCursor: '1000', hasMore: true, latestRevision: 1002 });
      expect(lastPage).toMatchObject({
        items: [{ revision: 1001 }, { revision: 1002 }],
        nextCursor: '1002',
        hasMore: false,
      });
    });
  });
}

import { Op, type WhereOptions } from 'sequelize';
import type { AccountContext } from '../context.js';
import type {
  Measurement,
  MeasurementInput,
  MeasurementPage,
  MeasurementQuery,
} from '../schemas/measurement.js';
import { tryUpsertMeasurement, upsertMeasurements } from './measurementUpsert.js';
import { buildPage } from './pagination.js';
import { runAccountWrite } from './sync/accountWrite.js';
import { assertProfileExists } from './sync/preconditions.js';
import { findRows } from './sync/tables.js';

const PAGE_SIZE = 1000;

export async function putMeasurement(
  context: AccountContext,
  id: string,
  input: MeasurementInput,
): Promise<Measurement> {
  const { baseRevision, ...fields } = input;
  const writtenRevision = await tryUpsertMeasurement(context, id, input);
  if (writtenRevision !== null) return { id, ...fields, revision: writtenRevision };

  // Under the account lock, the write either succeeds or has a definite error.
  return runAccountWrite(context, async (write, revision) => {
    const measurement = { id, ...fields, revision };
    const errorsById = await upsertMeasurements(write, [{ ...measurement, baseRevision }]);
    const error = errorsById.get(id);
    if (error) throw error;
    return measurement;
  });
}

function buildRangeConditions({ from, to, cursor }: MeasurementQuery): WhereOptions[] {
  const conditions: WhereOptions[] = [];
  if (from) conditions.push({ takenAt: { [Op.gte]: from } });
  if (to) conditions.push({ takenAt: { [Op.lt]: to } });
  if (cursor) {
    const [takenAt, id] = cursor;
    conditions.push(
      { takenAt: { [Op.gte]: takenAt } },
      { [Op.or]: [{ takenAt: { [Op.gt]: takenAt } }, { id: { [Op.gt]: id } }] },
    );
  }
  return conditions;
}

export async function listMeasurements(
  { accountId }: AccountContext,
  query: MeasurementQuery,
): Promise<MeasurementPage> {
  const rows = await findRows('measurement', {
    where: { accountId, profileId: query.profileId, [Op.and]: buildRangeConditions(query) },
    sortColumns: ['taken_at', 'id'],
    limit: PAGE_SIZE + 1,
  });
  if (rows.length === 0) await assertProfileExists(accountId, query.profileId);

  return buildPage(rows, PAGE_SIZE, (row) => [row.takenAt, row.id]);
}

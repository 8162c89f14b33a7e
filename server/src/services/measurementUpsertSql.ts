import type { AbstractDataType } from 'sequelize';
import { MeasurementModel } from '../models/measurement.js';

/**
 * True if the row `input` has an existing profile, no tombstone and no stale `baseRevision`. These
 * are scalar subqueries, which are always index lookups; with EXISTS the planner can choose a join
 * that reads all of the account's rows. `upsertMeasurements` needs an error for each condition.
 */
const IS_INPUT_WRITABLE_SQL = `
  (SELECT true FROM profiles WHERE account_id = $accountId AND id = input."profileId")
  AND (
    SELECT true FROM tombstones
    WHERE account_id = $accountId AND id = input.id AND entity = 'measurement'
  ) IS NULL
  AND (
    SELECT revision = input."baseRevision" FROM measurements
    WHERE account_id = $accountId AND id = input.id
  ) IS NOT FALSE`;

/** Lists the columns whose values come from the request. */
function listInputColumns(): { name: string; field: string; sqlType: string }[] {
  return Object.entries(MeasurementModel.getAttributes())
    .filter(([name]) => name !== 'accountId' && name !== 'revision')
    .map(([name, { field = name, type }]) => ({
      name,
      field,
      sqlType: (type as AbstractDataType).toSql(),
    }));
}

interface UpsertStatements {
  /** Writes those of `$rows` that are writable. The caller has reserved their revisions. */
  lockedUpsertSql: string;
  /**
   * Reserves a revision and writes `$row`, if it is writable. A statement's snapshot predates its
   * wait for the account lock, so it writes nothing if another write has changed the account's
   * revision since the snapshot: that write could have deleted or changed the row.
   */
  optimisticUpsertSql: string;
}

function buildUpsertStatements(): UpsertStatements {
  const columns = listInputColumns();
  const inputTypesSql = columns.map(({ name, sqlType }) => `"${name}" ${sqlType}`).join();
  const insertSql = `
    INSERT INTO measurements (account_id, revision, ${columns.map(({ field }) => field).join()})
    SELECT $accountId, revision, ${columns.map(({ name }) => `"${name}"`).join()} FROM writable
    ON CONFLICT (account_id, id) DO UPDATE SET revision = excluded.revision,
      ${columns.map(({ field }) => `${field} = excluded.${field}`).join()}`;
  return {
    lockedUpsertSql: `
      WITH writable AS (
        SELECT * FROM json_to_recordset($rows)
          AS input(revision bigint, "baseRevision" bigint, ${inputTypesSql})
        WHERE ${IS_INPUT_WRITABLE_SQL}
      ) ${insertSql} RETURNING id`,
    optimisticUpsertSql: `
      WITH writable AS (
        UPDATE accounts SET revision = revision + 1
        FROM json_to_record($row) AS input("baseRevision" bigint, ${inputTypesSql})
        WHERE accounts.id = $accountId
          AND revision = (SELECT revision FROM accounts WHERE id = $accountId)
          AND ${IS_INPUT_WRITABLE_SQL}
        RETURNING revision, input.*
      ) ${insertSql} RETURNING revision`,
  };
}

let statements: UpsertStatements | undefined;

/** Builds the statements on first use, because the model has no attributes before `initModels`. */
export function getUpsertStatements(): UpsertStatements {
  statements ??= buildUpsertStatements();
  return statements;
}

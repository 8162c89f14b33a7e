import {
  col,
  DataTypes,
  literal,
  type FindOptions,
  type Model,
  type ModelStatic,
  type ProjectionAlias,
  type WhereOptions,
} from 'sequelize';
import type { z } from 'zod';
import { GoalModel } from '../../models/goal.js';
import { HealthLinkModel } from '../../models/healthLink.js';
import { MeasurementModel } from '../../models/measurement.js';
import { NotificationPrefsModel } from '../../models/notificationPrefs.js';
import { ProfileModel } from '../../models/profile.js';
import { ScaleModel } from '../../models/scale.js';
import type { Change } from '../../schemas/change.js';
import { goalSchema } from '../../schemas/goal.js';
import { healthLinkSchema } from '../../schemas/healthLink.js';
import { measurementSchema } from '../../schemas/measurement.js';
import { notificationPrefsSchema } from '../../schemas/notificationPrefs.js';
import { profileSchema } from '../../schemas/profile.js';
import { scaleSchema } from '../../schemas/scale.js';

export type Entity = Change['entity'];

/** The API representation of each entity's rows. */
export type EntityRows = { [Item in Change as Item['entity']]: NonNullable<Item['row']> };

export const SYNCED_TABLES: Record<Entity, { model: ModelStatic<Model>; schema: z.ZodObject }> = {
  profile: { model: ProfileModel, schema: profileSchema },
  measurement: { model: MeasurementModel, schema: measurementSchema },
  goal: { model: GoalModel, schema: goalSchema },
  scale: { model: ScaleModel, schema: scaleSchema },
  notificationPrefs: { model: NotificationPrefsModel, schema: notificationPrefsSchema },
  healthLink: { model: HealthLinkModel, schema: healthLinkSchema },
};

const ISO_TIMESTAMP_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"';

/** Selects only the fields of the response schema, and converts them to their JSON types in SQL. */
function buildProjection(entity: Entity): (string | ProjectionAlias)[] {
  const { model, schema } = SYNCED_TABLES[entity];
  return Object.entries(model.getAttributes())
    .filter(([name]) => name in schema.shape)
    .map(([name, { type, field = name }]) => {
      if (type instanceof DataTypes.DATE) {
        return [literal(`to_char(${field} AT TIME ZONE 'UTC', '${ISO_TIMESTAMP_FORMAT}')`), name];
      }
      return type instanceof DataTypes.BIGINT ? [literal(`${field}::float8`), name] : name;
    });
}

interface FindRowsOptions extends Pick<FindOptions, 'limit' | 'transaction'> {
  where: WhereOptions & { accountId: string };
  /** Column names, each in ascending order. */
  sortColumns?: string[];
}

/** Reads rows in their API representation, without creating model instances. */
export async function findRows<Name extends Entity>(
  entity: Name,
  { sortColumns = [], ...options }: FindRowsOptions,
): Promise<EntityRows[Name][]> {
  const { model } = SYNCED_TABLES[entity];
  const rows: unknown[] = await model.findAll({
    ...options,
    attributes: buildProjection(entity),
    // An unqualified name would sort by the converted value, which no index covers.
    order: sortColumns.map((column) => col(`${model.name}.${column}`)),
    raw: true,
  });
  return rows as EntityRows[Name][];
}

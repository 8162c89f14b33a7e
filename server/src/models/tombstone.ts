import {
  DataTypes,
  Model,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';
import type { Change } from '../schemas/change.js';
import type { BigIntColumn } from './columnTypes.js';

export class TombstoneModel extends Model<
  InferAttributes<TombstoneModel>,
  InferCreationAttributes<TombstoneModel>
> {
  declare accountId: string;
  declare id: string;
  declare entity: Change['entity'];
  declare revision: BigIntColumn;
}

export function initTombstoneModel(sequelize: Sequelize): void {
  TombstoneModel.init(
    {
      accountId: { type: DataTypes.UUID, primaryKey: true },
      id: { type: DataTypes.UUID, primaryKey: true },
      entity: { type: DataTypes.TEXT, primaryKey: true },
      revision: { type: DataTypes.BIGINT, allowNull: false },
    },
    { sequelize, tableName: 'tombstones' },
  );
}

import {
  DataTypes,
  Model,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';
import type { BigIntColumn, TimestampColumn } from './columnTypes.js';

export class ScaleModel extends Model<
  InferAttributes<ScaleModel>,
  InferCreationAttributes<ScaleModel>
> {
  declare accountId: string;
  declare revision: BigIntColumn;
  declare id: string;
  declare name: string;
  declare model: string;
  declare pairedAt: TimestampColumn;
}

export function initScaleModel(sequelize: Sequelize): void {
  ScaleModel.init(
    {
      accountId: { type: DataTypes.UUID, primaryKey: true },
      revision: { type: DataTypes.BIGINT, allowNull: false },
      id: { type: DataTypes.TEXT, allowNull: false },
      name: { type: DataTypes.TEXT, allowNull: false },
      model: { type: DataTypes.TEXT, allowNull: false },
      pairedAt: { type: DataTypes.DATE, allowNull: false },
    },
    { sequelize, tableName: 'scales' },
  );
}

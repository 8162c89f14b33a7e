import {
  DataTypes,
  Model,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';
import type { BigIntColumn, TimestampColumn } from './columnTypes.js';

export class HealthLinkModel extends Model<
  InferAttributes<HealthLinkModel>,
  InferCreationAttributes<HealthLinkModel>
> {
  declare accountId: string;
  declare revision: BigIntColumn;
  declare enabled: boolean;
  declare lastWrittenAt: TimestampColumn | null;
}

export function initHealthLinkModel(sequelize: Sequelize): void {
  HealthLinkModel.init(
    {
      accountId: { type: DataTypes.UUID, primaryKey: true },
      revision: { type: DataTypes.BIGINT, allowNull: false },
      enabled: { type: DataTypes.BOOLEAN, allowNull: false },
      lastWrittenAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'health_links' },
  );
}

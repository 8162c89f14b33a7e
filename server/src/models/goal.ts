import {
  DataTypes,
  Model,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';
import type { BigIntColumn, TimestampColumn } from './columnTypes.js';

export class GoalModel extends Model<
  InferAttributes<GoalModel>,
  InferCreationAttributes<GoalModel>
> {
  declare accountId: string;
  declare id: string;
  declare revision: BigIntColumn;
  declare profileId: string;
  declare startKg: number;
  declare targetKg: number;
  declare startDate: string;
  declare targetDate: string | null;
  declare reachedAt: TimestampColumn | null;
  declare createdAt: TimestampColumn;
}

export function initGoalModel(sequelize: Sequelize): void {
  GoalModel.init(
    {
      accountId: { type: DataTypes.UUID, primaryKey: true },
      id: { type: DataTypes.UUID, primaryKey: true },
      revision: { type: DataTypes.BIGINT, allowNull: false },
      profileId: { type: DataTypes.UUID, allowNull: false },
      startKg: { type: DataTypes.DOUBLE, allowNull: false },
      targetKg: { type: DataTypes.DOUBLE, allowNull: false },
      startDate: { type: DataTypes.DATEONLY, allowNull: false },
      targetDate: DataTypes.DATEONLY,
      reachedAt: DataTypes.DATE,
      createdAt: { type: DataTypes.DATE, allowNull: false },
    },
    { sequelize, tableName: 'goals' },
  );
}

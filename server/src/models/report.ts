import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';
import type { ReportReason } from '../schemas/report.js';

export class ReportModel extends Model<
  InferAttributes<ReportModel>,
  InferCreationAttributes<ReportModel>
> {
  declare postId: string;
  declare reporterId: string;
  declare reason: ReportReason;
  /** True after an operator restored the post. It stays hidden from this reporter. */
  declare isDismissed: CreationOptional<boolean>;
  declare createdAt: CreationOptional<Date>;
}

export function initReportModel(sequelize: Sequelize): void {
  ReportModel.init(
    {
      postId: { type: DataTypes.UUID, primaryKey: true },
      reporterId: { type: DataTypes.UUID, primaryKey: true },
      reason: { type: DataTypes.TEXT, allowNull: false },
      isDismissed: { type: DataTypes.BOOLEAN, allowNull: false, defaultValue: false },
      createdAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'reports' },
  );
}

import {
  DataTypes,
  Model,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';
import type { BigIntColumn } from './columnTypes.js';

export class NotificationPrefsModel extends Model<
  InferAttributes<NotificationPrefsModel>,
  InferCreationAttributes<NotificationPrefsModel>
> {
  declare accountId: string;
  declare revision: BigIntColumn;
  declare reminderOn: boolean;
  declare reminderTime: string;
  declare communityOn: boolean;
  declare goalOn: boolean;
}

export function initNotificationPrefsModel(sequelize: Sequelize): void {
  NotificationPrefsModel.init(
    {
      accountId: { type: DataTypes.UUID, primaryKey: true },
      revision: { type: DataTypes.BIGINT, allowNull: false },
      reminderOn: { type: DataTypes.BOOLEAN, allowNull: false },
      reminderTime: { type: DataTypes.TEXT, allowNull: false },
      communityOn: { type: DataTypes.BOOLEAN, allowNull: false },
      goalOn: { type: DataTypes.BOOLEAN, allowNull: false },
    },
    { sequelize, tableName: 'notification_prefs' },
  );
}

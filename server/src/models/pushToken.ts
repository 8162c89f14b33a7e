import {
  DataTypes,
  Model,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';

export class PushTokenModel extends Model<
  InferAttributes<PushTokenModel>,
  InferCreationAttributes<PushTokenModel>
> {
  declare token: string;
  declare sessionId: string;
}

export function initPushTokenModel(sequelize: Sequelize): void {
  PushTokenModel.init(
    {
      token: { type: DataTypes.TEXT, primaryKey: true },
      sessionId: { type: DataTypes.UUID, allowNull: false },
    },
    { sequelize, tableName: 'push_tokens' },
  );
}

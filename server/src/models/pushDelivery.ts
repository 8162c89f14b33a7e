import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';

/** One notification to one phone. The row is deleted when its outcome is known. */
export class PushDeliveryModel extends Model<
  InferAttributes<PushDeliveryModel>,
  InferCreationAttributes<PushDeliveryModel>
> {
  declare id: CreationOptional<string>;
  declare token: string;
  declare eventType: 'like' | 'comment' | 'goal';
  /** The id of the post, or of the goal's profile. */
  declare targetId: string;
  /** The account whose request caused the notification. */
  declare actorAccountId: string;
  declare ticketId: string | null;
  declare createdAt: CreationOptional<Date>;
}

export function initPushDeliveryModel(sequelize: Sequelize): void {
  PushDeliveryModel.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      token: { type: DataTypes.TEXT, allowNull: false },
      eventType: { type: DataTypes.TEXT, allowNull: false },
      targetId: { type: DataTypes.UUID, allowNull: false },
      actorAccountId: { type: DataTypes.UUID, allowNull: false },
      ticketId: DataTypes.TEXT,
      createdAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'push_deliveries' },
  );
}

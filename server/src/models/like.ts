import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';

export class LikeModel extends Model<
  InferAttributes<LikeModel>,
  InferCreationAttributes<LikeModel>
> {
  declare postId: string;
  declare accountId: string;
  /** False after an unlike. The row remains, so that liking again sends no second push. */
  declare isActive: CreationOptional<boolean>;
  declare createdAt: CreationOptional<Date>;
}

export function initLikeModel(sequelize: Sequelize): void {
  LikeModel.init(
    {
      postId: { type: DataTypes.UUID, primaryKey: true },
      accountId: { type: DataTypes.UUID, primaryKey: true },
      isActive: { type: DataTypes.BOOLEAN, allowNull: false, defaultValue: true },
      createdAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'likes' },
  );
}

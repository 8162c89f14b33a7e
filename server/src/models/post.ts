import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';

export class PostModel extends Model<
  InferAttributes<PostModel>,
  InferCreationAttributes<PostModel>
> {
  declare id: string;
  declare authorAccountId: string;
  declare text: string;
  declare isHidden: CreationOptional<boolean>;
  declare createdAt: CreationOptional<Date>;
  declare editedAt: Date | null;
}

export function initPostModel(sequelize: Sequelize): void {
  PostModel.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true },
      authorAccountId: { type: DataTypes.UUID, allowNull: false },
      text: { type: DataTypes.TEXT, allowNull: false },
      isHidden: { type: DataTypes.BOOLEAN, allowNull: false, defaultValue: false },
      createdAt: DataTypes.DATE,
      editedAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'posts' },
  );
}

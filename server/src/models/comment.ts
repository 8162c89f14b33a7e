import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';

export class CommentModel extends Model<
  InferAttributes<CommentModel>,
  InferCreationAttributes<CommentModel>
> {
  declare id: string;
  declare postId: string;
  declare authorAccountId: string;
  declare text: string;
  declare createdAt: CreationOptional<Date>;
  declare editedAt: Date | null;
}

export function initCommentModel(sequelize: Sequelize): void {
  CommentModel.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true },
      postId: { type: DataTypes.UUID, allowNull: false },
      authorAccountId: { type: DataTypes.UUID, allowNull: false },
      text: { type: DataTypes.TEXT, allowNull: false },
      createdAt: DataTypes.DATE,
      editedAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'comments' },
  );
}

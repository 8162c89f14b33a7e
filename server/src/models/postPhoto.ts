import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';

export class PostPhotoModel extends Model<
  InferAttributes<PostPhotoModel>,
  InferCreationAttributes<PostPhotoModel>
> {
  declare id: CreationOptional<string>;
  declare postId: string;
  declare sortIndex: number;
  declare jpeg: Buffer;
}

export function initPostPhotoModel(sequelize: Sequelize): void {
  PostPhotoModel.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      postId: { type: DataTypes.UUID, allowNull: false },
      sortIndex: { type: DataTypes.SMALLINT, allowNull: false },
      jpeg: { type: DataTypes.BLOB, allowNull: false },
    },
    { sequelize, tableName: 'post_photos' },
  );
}

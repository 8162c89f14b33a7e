import {
  DataTypes,
  Model,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';

export type ContentEntity = 'post' | 'comment';

/** The id of a deleted post or comment, which a late retry must not create again. */
export class ContentTombstoneModel extends Model<
  InferAttributes<ContentTombstoneModel>,
  InferCreationAttributes<ContentTombstoneModel>
> {
  declare id: string;
  declare entity: ContentEntity;
  declare authorAccountId: string;
}

export function initContentTombstoneModel(sequelize: Sequelize): void {
  ContentTombstoneModel.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true },
      entity: { type: DataTypes.TEXT, primaryKey: true },
      authorAccountId: { type: DataTypes.UUID, allowNull: false },
    },
    { sequelize, tableName: 'content_tombstones' },
  );
}

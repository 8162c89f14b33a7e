import {
  DataTypes,
  Model,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';

export class BlockModel extends Model<
  InferAttributes<BlockModel>,
  InferCreationAttributes<BlockModel>
> {
  declare accountId: string;
  declare blockedAccountId: string;
}

export function initBlockModel(sequelize: Sequelize): void {
  BlockModel.init(
    {
      accountId: { type: DataTypes.UUID, primaryKey: true },
      blockedAccountId: { type: DataTypes.UUID, primaryKey: true },
    },
    { sequelize, tableName: 'blocks' },
  );
}

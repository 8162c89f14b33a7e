import {
  DataTypes,
  Model,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';

export class ProductModel extends Model<
  InferAttributes<ProductModel>,
  InferCreationAttributes<ProductModel>
> {
  declare id: string;
  declare sortIndex: number;
  declare title: string;
  declare priceText: string;
  declare imageUrl: string;
  declare shopUrl: string;
}

export function initProductModel(sequelize: Sequelize): void {
  ProductModel.init(
    {
      id: { type: DataTypes.TEXT, primaryKey: true },
      sortIndex: { type: DataTypes.INTEGER, allowNull: false },
      title: { type: DataTypes.TEXT, allowNull: false },
      priceText: { type: DataTypes.TEXT, allowNull: false },
      imageUrl: { type: DataTypes.TEXT, allowNull: false },
      shopUrl: { type: DataTypes.TEXT, allowNull: false },
    },
    { sequelize, tableName: 'products' },
  );
}

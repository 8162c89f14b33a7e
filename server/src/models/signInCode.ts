import {
  DataTypes,
  Model,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';

export class SignInCodeModel extends Model<
  InferAttributes<SignInCodeModel>,
  InferCreationAttributes<SignInCodeModel>
> {
  declare emailHash: string;
  declare codeHash: string;
  declare attemptCount: number;
  declare expiresAt: Date;
}

export function initSignInCodeModel(sequelize: Sequelize): void {
  SignInCodeModel.init(
    {
      emailHash: { type: DataTypes.TEXT, primaryKey: true },
      codeHash: { type: DataTypes.TEXT, allowNull: false },
      attemptCount: { type: DataTypes.INTEGER, allowNull: false },
      expiresAt: { type: DataTypes.DATE, allowNull: false },
    },
    { sequelize, tableName: 'sign_in_codes' },
  );
}

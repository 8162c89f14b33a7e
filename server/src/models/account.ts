import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';
import type { BigIntColumn } from './columnTypes.js';

export class AccountModel extends Model<
  InferAttributes<AccountModel>,
  InferCreationAttributes<AccountModel>
> {
  declare id: CreationOptional<string>;
  declare authSubject: string;
  /** The last revision assigned to a row of this account. */
  declare revision: CreationOptional<BigIntColumn>;
  /** `revision` in the backup that was last restored. */
  declare backupRevision: CreationOptional<BigIntColumn>;
  /** `revision` right after that restore. The revisions between these two are lost. */
  declare restoreRevision: CreationOptional<BigIntColumn>;
  declare isSuspended: CreationOptional<boolean>;
  declare createdAt: CreationOptional<Date>;
}

export function initAccountModel(sequelize: Sequelize): void {
  AccountModel.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      authSubject: { type: DataTypes.TEXT, allowNull: false },
      revision: { type: DataTypes.BIGINT, allowNull: false, defaultValue: 0 },
      backupRevision: { type: DataTypes.BIGINT, allowNull: false, defaultValue: 0 },
      restoreRevision: { type: DataTypes.BIGINT, allowNull: false, defaultValue: 0 },
      isSuspended: { type: DataTypes.BOOLEAN, allowNull: false, defaultValue: false },
      createdAt: { type: DataTypes.DATE, allowNull: false, defaultValue: DataTypes.NOW },
    },
    { sequelize, tableName: 'accounts' },
  );
}

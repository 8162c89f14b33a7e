import {
  DataTypes,
  Model,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';
import type { Profile } from '../schemas/profile.js';
import type { BigIntColumn, TimestampColumn } from './columnTypes.js';

export class ProfileModel extends Model<
  InferAttributes<ProfileModel>,
  InferCreationAttributes<ProfileModel>
> {
  declare accountId: string;
  declare id: string;
  declare revision: BigIntColumn;
  declare name: string;
  declare sex: Profile['sex'];
  declare birthDate: string;
  declare heightCm: number;
  declare activity: Profile['activity'];
  declare photoThumb: string | null;
  declare isOwner: boolean;
  declare createdAt: TimestampColumn;
}

export function initProfileModel(sequelize: Sequelize): void {
  ProfileModel.init(
    {
      accountId: { type: DataTypes.UUID, primaryKey: true },
      id: { type: DataTypes.UUID, primaryKey: true },
      revision: { type: DataTypes.BIGINT, allowNull: false },
      name: { type: DataTypes.TEXT, allowNull: false },
      sex: { type: DataTypes.TEXT, allowNull: false },
      birthDate: { type: DataTypes.DATEONLY, allowNull: false },
      heightCm: { type: DataTypes.DOUBLE, allowNull: false },
      activity: { type: DataTypes.TEXT, allowNull: false },
      photoThumb: DataTypes.TEXT,
      isOwner: { type: DataTypes.BOOLEAN, allowNull: false },
      createdAt: { type: DataTypes.DATE, allowNull: false },
    },
    { sequelize, tableName: 'profiles' },
  );
}

import {
  DataTypes,
  Model,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';
import type { Measurement } from '../schemas/measurement.js';
import type { BigIntColumn, TimestampColumn } from './columnTypes.js';

export class MeasurementModel extends Model<
  InferAttributes<MeasurementModel>,
  InferCreationAttributes<MeasurementModel>
> {
  declare accountId: string;
  declare id: string;
  declare revision: BigIntColumn;
  declare profileId: string;
  declare takenAt: TimestampColumn;
  declare utcOffsetMinutes: number;
  declare scaleId: string | null;
  declare source: Measurement['source'];
  declare weightKg: number;
  declare impedanceOhm: number | null;
  declare note: string | null;
  declare bmi: number | null;
  declare fatPct: number | null;
  declare musclePct: number | null;
  declare waterPct: number | null;
  declare boneKg: number | null;
  declare visceralFat: number | null;
  declare bmrKcal: number | null;
  declare proteinPct: number | null;
  declare subcutaneousFatPct: number | null;
  declare metabolicAge: number | null;
  declare fatMassKg: number | null;
  declare muscleKg: number | null;
  declare waterKg: number | null;
  declare leanMassKg: number | null;
  declare proteinKg: number | null;
}

export function initMeasurementModel(sequelize: Sequelize): void {
  MeasurementModel.init(
    {
      accountId: { type: DataTypes.UUID, primaryKey: true },
      id: { type: DataTypes.UUID, primaryKey: true },
      revision: { type: DataTypes.BIGINT, allowNull: false },
      profileId: { type: DataTypes.UUID, allowNull: false },
      takenAt: { type: DataTypes.DATE, allowNull: false },
      utcOffsetMinutes: { type: DataTypes.SMALLINT, allowNull: false },
      scaleId: DataTypes.TEXT,
      source: { type: DataTypes.TEXT, allowNull: false },
      weightKg: { type: DataTypes.DOUBLE, allowNull: false },
      impedanceOhm: DataTypes.DOUBLE,
      note: DataTypes.TEXT,
      bmi: DataTypes.DOUBLE,
      fatPct: DataTypes.DOUBLE,
      musclePct: DataTypes.DOUBLE,
      waterPct: DataTypes.DOUBLE,
      boneKg: DataTypes.DOUBLE,
      visceralFat: DataTypes.DOUBLE,
      bmrKcal: DataTypes.DOUBLE,
      proteinPct: DataTypes.DOUBLE,
      subcutaneousFatPct: DataTypes.DOUBLE,
      metabolicAge: DataTypes.DOUBLE,
      fatMassKg: DataTypes.DOUBLE,
      muscleKg: DataTypes.DOUBLE,
      waterKg: DataTypes.DOUBLE,
      leanMassKg: DataTypes.DOUBLE,
      proteinKg: DataTypes.DOUBLE,
    },
    { sequelize, tableName: 'measurements' },
  );
}

import type { ChartSeries } from '@/domain/statistics/chartGeometry';
import type { UnitFormatter } from '@/domain/units/createUnitFormatter';
import type { Measurement } from '@/types/measurement';
import type { Profile } from '@/types/profile';

export interface ReportSettings {
  formatter: UnitFormatter;
  uses24HourClock: boolean;
  /** `yyyy-MM-dd`. */
  today: string;
}

export interface ReportData extends ReportSettings {
  profile: Profile;
  /** Chronological and not empty. */
  measurements: readonly Measurement[];
  weightSeries: ChartSeries;
}

export type WeightUnit = 'kg' | 'lb' | 'st';

export type HeightUnit = 'cm' | 'ftIn';

export type Appearance = 'system' | 'light' | 'dark';

/** Settings of this phone; never synced. */
export interface DeviceSettings {
  weightUnit: WeightUnit;
  heightUnit: HeightUnit;
  appearance: Appearance;
}

export interface NotificationPrefs {
  reminderOn: boolean;
  /** Local time, `HH:mm`. */
  reminderTime: string;
  communityOn: boolean;
  goalOn: boolean;
}

export interface HealthLink {
  enabled: boolean;
  /** ISO 8601 timestamp in UTC. */
  lastWrittenAt: string | null;
}

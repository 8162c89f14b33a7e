// The names that `Database.subscribe` reports.

export const KEY_VALUES_TABLE = 'key_values';
export const PROFILES_TABLE = 'profiles';
export const MEASUREMENTS_TABLE = 'measurements';
export const UNASSIGNED_READINGS_TABLE = 'unassigned_readings';
export const GOALS_TABLE = 'goals';
export const PAIRED_SCALE_TABLE = 'paired_scale';
export const NOTIFICATION_PREFS_TABLE = 'notification_prefs';
export const HEALTH_LINK_TABLE = 'health_link';
export const OUTBOX_TABLE = 'outbox';

import { INDEX_KEYS } from '@/constants/metrics';
import type { Goal } from '@/types/goal';
import type { Measurement } from '@/types/measurement';
import type { HealthLink, NotificationPrefs } from '@/types/preferences';
import type { Profile } from '@/types/profile';

import {
  GOALS_TABLE,
  HEALTH_LINK_TABLE,
  MEASUREMENTS_TABLE,
  NOTIFICATION_PREFS_TABLE,
  PAIRED_SCALE_TABLE,
  PROFILES_TABLE,
} from './tableNames';

/** The row type of each synced table. The id of a single-row table is the table's name. */
export interface SyncedRows {
  [PROFILES_TABLE]: Profile;
  [MEASUREMENTS_TABLE]: Measurement;
  [GOALS_TABLE]: Goal;
  /** One field, so that a conflict never mixes the fields of two scales. */
  [PAIRED_SCALE_TABLE]: { id: string; scaleJson: string };
  [NOTIFICATION_PREFS_TABLE]: { id: string } & NotificationPrefs;
  [HEALTH_LINK_TABLE]: { id: string } & HealthLink;
}

export type SyncedTableName = keyof SyncedRows;

/** Profiles come first, because measurements and goals depend on them. */
export const SYNCED_TABLE_NAMES: readonly SyncedTableName[] = [
  PROFILES_TABLE,
  MEASUREMENTS_TABLE,
  GOALS_TABLE,
  PAIRED_SCALE_TABLE,
  NOTIFICATION_PREFS_TABLE,
  HEALTH_LINK_TABLE,
];

/** `revision` is that of the last server row seen, or 0 if there was none. */
export type StoredRow<Name extends SyncedTableName> = SyncedRows[Name] & { revision: number };

type FieldName<Name extends SyncedTableName> = keyof SyncedRows[Name] & string;

export const READING_FIELD_NAMES = [
  'id',
  'takenAt',
  'utcOffsetMinutes',
  'scaleId',
  'source',
  'weightKg',
  'impedanceOhm',
  'note',
] as const;

// prettier-ignore
export const FIELD_NAMES: { [Name in SyncedTableName]: readonly FieldName<Name>[] } = {
  [PROFILES_TABLE]: ['id', 'name', 'sex', 'birthDate', 'heightCm', 'activity', 'photoThumb', 'isOwner', 'createdAt'],
  [MEASUREMENTS_TABLE]: [...READING_FIELD_NAMES, 'profileId', ...INDEX_KEYS],
  [GOALS_TABLE]: ['id', 'profileId', 'startKg', 'targetKg', 'startDate', 'targetDate', 'reachedAt', 'createdAt'],
  [PAIRED_SCALE_TABLE]: ['id', 'scaleJson'],
  [NOTIFICATION_PREFS_TABLE]: ['id', 'reminderOn', 'reminderTime', 'communityOn', 'goalOn'],
  [HEALTH_LINK_TABLE]: ['id', 'enabled', 'lastWrittenAt'],
};

/** Fields that SQLite stores as 0 or 1. */
export const BOOLEAN_FIELD_NAMES: { [Name in SyncedTableName]?: readonly FieldName<Name>[] } = {
  [PROFILES_TABLE]: ['isOwner'],
  [NOTIFICATION_PREFS_TABLE]: ['reminderOn', 'communityOn', 'goalOn'],
  [HEALTH_LINK_TABLE]: ['enabled'],
};

/** Returns the fields of `changes` that `tableName` stores and that differ from `row`. */
export function getChangedFields<Name extends SyncedTableName>(
  tableName: Name,
  row: SyncedRows[Name],
  changes: Partial<SyncedRows[Name]>,
): Partial<SyncedRows[Name]> {
  const changedFields: Partial<SyncedRows[Name]> = {};
  for (const fieldName of FIELD_NAMES[tableName]) {
    const value = changes[fieldName];
    if (value !== undefined && value !== row[fieldName]) changedFields[fieldName] = value;
  }
  return changedFields;
}

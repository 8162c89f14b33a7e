import type { ApiSchemas } from '@/services/api/ApiSchemas';
import { serializeScale } from '@/services/database/pairedScale';
import type { StoredRow, SyncedTableName } from '@/services/database/syncedTables';
import {
  GOALS_TABLE,
  HEALTH_LINK_TABLE,
  MEASUREMENTS_TABLE,
  NOTIFICATION_PREFS_TABLE,
  PAIRED_SCALE_TABLE,
  PROFILES_TABLE,
} from '@/services/database/tableNames';
import type { Scale } from '@/types/scale';

export interface ServerRows {
  [PROFILES_TABLE]: ApiSchemas['Profile'];
  [MEASUREMENTS_TABLE]: ApiSchemas['Measurement'];
  [GOALS_TABLE]: ApiSchemas['Goal'];
  [PAIRED_SCALE_TABLE]: ApiSchemas['Scale'];
  [NOTIFICATION_PREFS_TABLE]: ApiSchemas['NotificationPrefs'];
  [HEALTH_LINK_TABLE]: ApiSchemas['HealthLink'];
}

export function toScaleRow(
  scale: Scale | null,
  revision: number,
): StoredRow<typeof PAIRED_SCALE_TABLE> {
  return { id: PAIRED_SCALE_TABLE, scaleJson: serializeScale(scale), revision };
}

const CONVERTERS: { [Name in SyncedTableName]: (row: ServerRows[Name]) => StoredRow<Name> } = {
  [PROFILES_TABLE]: (profile) => profile,
  [MEASUREMENTS_TABLE]: (measurement) => measurement,
  [GOALS_TABLE]: (goal) => goal,
  [PAIRED_SCALE_TABLE]: (scale) => toScaleRow(scale, scale.revision),
  [NOTIFICATION_PREFS_TABLE]: (prefs) => ({ ...prefs, id: NOTIFICATION_PREFS_TABLE }),
  [HEALTH_LINK_TABLE]: (healthLink) => ({ ...healthLink, id: HEALTH_LINK_TABLE }),
};

export function toStoredRow<Name extends SyncedTableName>(
  tableName: Name,
  serverRow: ServerRows[Name],
): StoredRow<Name> {
  return CONVERTERS[tableName](serverRow);
}

import {
  deleteScale,
  putHealthLink,
  putNotificationPrefs,
  putScale,
} from '@/services/api/accountSettings';
import type { HttpClient } from '@/services/api/createHttpClient';
import { deleteGoal, putGoal } from '@/services/api/goals';
import { deleteMeasurement, putMeasurement } from '@/services/api/measurements';
import { deleteProfile, putProfile } from '@/services/api/profiles';
import { parseScale } from '@/services/database/pairedScale';
import type { StoredRow, SyncedTableName } from '@/services/database/syncedTables';
import {
  GOALS_TABLE,
  HEALTH_LINK_TABLE,
  MEASUREMENTS_TABLE,
  NOTIFICATION_PREFS_TABLE,
  PAIRED_SCALE_TABLE,
  PROFILES_TABLE,
} from '@/services/database/tableNames';

import { toStoredRow } from './toStoredRow';

interface TableEndpoints<Name extends SyncedTableName> {
  putRow(client: HttpClient, row: StoredRow<Name>): Promise<StoredRow<Name>>;
  /** Absent for single-row tables. */
  deleteRow?(client: HttpClient, id: string): Promise<void>;
}

export function toRequestBody<Row extends { id: string; revision: number }>(
  row: Row,
): Omit<Row, 'id' | 'revision'> & { baseRevision: number } {
  const { id, revision, ...fields } = row;
  return { ...fields, baseRevision: revision };
}

export const TABLE_ENDPOINTS: { [Name in SyncedTableName]: TableEndpoints<Name> } = {
  [PROFILES_TABLE]: {
    putRow: (client, row) => putProfile(client, row.id, toRequestBody(row)),
    deleteRow: deleteProfile,
  },
  [MEASUREMENTS_TABLE]: {
    putRow: (client, row) => putMeasurement(client, row.id, toRequestBody(row)),
    deleteRow: deleteMeasurement,
  },
  [GOALS_TABLE]: {
    putRow: (client, row) => putGoal(client, row.id, toRequestBody(row)),
    deleteRow: deleteGoal,
  },
  [PAIRED_SCALE_TABLE]: {
    async putRow(client, row) {
      const scale = parseScale(row.scaleJson);
      if (scale === null) {
        await deleteScale(client);
        return row;
      }
      const savedScale = await putScale(client, { ...scale, baseRevision: row.revision });
      return toStoredRow(PAIRED_SCALE_TABLE, savedScale);
    },
  },
  [NOTIFICATION_PREFS_TABLE]: {
    putRow: async (client, row) =>
      toStoredRow(NOTIFICATION_PREFS_TABLE, await putNotificationPrefs(client, toRequestBody(row))),
  },
  [HEALTH_LINK_TABLE]: {
    putRow: async (client, row) =>
      toStoredRow(HEALTH_LINK_TABLE, await putHealthLink(client, toRequestBody(row))),
  },
};

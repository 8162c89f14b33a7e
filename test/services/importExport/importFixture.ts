import { randomUUID } from 'node:crypto';

import { assignPeople } from '@/domain/importExport/assignPeople';
import { MAX_PROFILE_COUNT } from '@/domain/profiles/profileLimits';
import type { Database } from '@/services/database/Database';
import { selectMeasurements } from '@/services/database/measurementQueries';
import { listProfiles } from '@/services/database/profiles';
import { importHistory } from '@/services/importExport/importHistory';
import { loadHistory } from '@/services/importExport/readHistoryFile';
import type { ProgressListener } from '@/services/importExport/runStepsAsync';

/** Imports `text` with the suggested assignments. */
export async function importText(database: Database, text: string, onProgress?: ProgressListener) {
  const history = await loadHistory(text, {});
  if (history.status !== 'prepared') throw new Error(`Expected rows, received ${history.status}`);
  const profiles = await database.read(listProfiles);
  const assignments = assignPeople(history.people, {
    profiles,
    selectedProfile: profiles[0],
    maxProfileCount: MAX_PROFILE_COUNT,
    targetIdsByPersonKey: {},
  });
  return importHistory(database, assignments, randomUUID, onProgress);
}

export function listMeasurements(database: Database) {
  return database.read((reader) => selectMeasurements(reader, 'TRUE', []));
}

export function buildHourlyCsv(rowCount: number) {
  const lines = Array.from(
    { length: rowCount },
    (_, index) => `${1_700_000_000 + index * 3600},80`,
  );
  return ['Timestamp,Weight (kg)', ...lines].join('\n');
}

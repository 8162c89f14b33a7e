import { createMeasurement } from '@/domain/bodyComposition/createMeasurement';
import { listChanges } from '@/services/api/changes';
import { listUnassignedReadings } from '@/services/database/unassignedReadings';

import type { NetworkedClient } from '../NetworkedClient';
import { readClientData } from '../readClientData';
import type { ExpectedState } from './ExpectedState';

function sortById(rows) {
  return [...rows].sort((first, second) => first.id.localeCompare(second.id));
}

async function readServerData(client: NetworkedClient) {
  const { items } = await listChanges(client.createDirectHttpClient(), '0');
  function listRows(entity) {
    const changes = items.filter((item) => item.entity === entity && item.row !== null);
    return changes.map(({ row: { revision, ...row } }) => row);
  }
  return {
    profiles: listRows('profile'),
    measurements: listRows('measurement'),
    goals: listRows('goal'),
    scale: listRows('scale')[0] ?? null,
    deletedIds: items.filter(({ row }) => row === null).map(({ id }) => id),
  };
}

async function assertClientEqualsServer(client: NetworkedClient, serverData) {
  const clientData = await readClientData(client);
  expect(client.syncStatus).toMatchObject({ pendingCount: 0, failedCount: 0 });
  expect(clientData.scale).toEqual(serverData.scale);
  for (const tableName of ['profiles', 'measurements', 'goals']) {
    const serverRows = serverData[tableName].map((row) => ({
      ...row,
      syncState: 'synced',
      syncError: null,
    }));
    expect(sortById(clientData[tableName])).toEqual(sortById(serverRows));
  }
}

function assertProfiles(serverData, { profiles }: ExpectedState) {
  expect(serverData.profiles.map(({ id }) => id).sort()).toEqual(
    profiles.listUndeletedIds().sort(),
  );
  for (const { id, name } of serverData.profiles) {
    expect(profiles.listAllowedValues(id, 'name')).toContain(name);
  }
}

function assertGoals(serverData, { goals }: ExpectedState) {
  for (const { id } of serverData.goals) expect(goals.listUndeletedIds()).toContain(id);
  for (const profile of serverData.profiles) {
    const createdGoals = [...goals.rows.values()].filter(
      ({ initialValues }) => initialValues[0].profileId === profile.id,
    );
    if (createdGoals.length === 0 || createdGoals.some(({ isDeleted }) => isDeleted)) continue;
    expect(serverData.goals.filter(({ profileId }) => profileId === profile.id)).toHaveLength(1);
  }
}

function assertMeasurements(serverData, expected: ExpectedState, unassignedIds: string[]) {
  const undeletedIds = expected.measurements.listUndeletedIds();
  for (const row of serverData.measurements) {
    expect(undeletedIds).toContain(row.id);
    const profile = serverData.profiles.find(({ id }) => id === row.profileId);
    expect(row).toEqual(createMeasurement(row, profile));
    expect(expected.measurements.listAllowedValues(row.id, 'impedanceOhm')).toContain(
      row.impedanceOhm,
    );
  }

  const serverIds = serverData.measurements.map(({ id }) => id);
  for (const id of undeletedIds) {
    if (expected.mayBeCascaded(id)) {
      expect([...serverIds, ...serverData.deletedIds, ...unassignedIds]).toContain(id);
      continue;
    }
    expect(serverIds).toContain(id);
    const row = serverData.measurements[serverIds.indexOf(id)];
    for (const fieldName of ['profileId', 'weightKg', 'note']) {
      expect(expected.measurements.listAllowedValues(id, fieldName)).toContain(row[fieldName]);
    }
  }
}

/** Checks that each client equals the server, and that the server has what users expect. */
export async function assertConvergence(clients: NetworkedClient[], expected: ExpectedState) {
  const serverData = await readServerData(clients[0]);
  const unassignedIds = [];
  for (const client of clients) {
    await assertClientEqualsServer(client, serverData);
    const readings = await client.read(listUnassignedReadings, new Date());
    unassignedIds.push(...readings.map(({ id }) => id));
  }
  assertProfiles(serverData, expected);
  assertGoals(serverData, expected);
  assertMeasurements(serverData, expected, unassignedIds);
}

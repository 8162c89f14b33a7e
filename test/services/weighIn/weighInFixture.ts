import { randomUUID } from 'node:crypto';

import type { Database } from '@/services/database/Database';
import { selectMeasurements } from '@/services/database/measurementQueries';
import { insertMeasurement } from '@/services/database/measurements';
import { setPairedScale } from '@/services/database/pairedScale';
import type { ScaleLink } from '@/services/device/ScaleLink';
import { WeighInController } from '@/services/weighIn/WeighInController';
import { INITIAL_WEIGH_IN_STATE } from '@/services/weighIn/WeighInState';
import type { Profile } from '@/types/profile';
import type { ScaleFrame } from '@/types/scale';

import { FakeScaleLink } from '../../../dev/fakes/FakeScaleLink';
import { buildMeasurement, buildProfile, buildScale } from '../../support/builders';
import { openTestDatabase } from '../../support/openTestDatabase';

export const START_TIME = '2026-05-04T07:10:00.000Z';
const SCALE = buildScale();

type FamilyMember = Profile & { lastWeightKg?: number };

afterEach(() => jest.useRealTimers());

export function buildMember(lastWeightKg?: number, overrides: Partial<Profile> = {}): FamilyMember {
  return { ...buildProfile(overrides), lastWeightKg };
}

export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Opens a database with `SCALE` paired, and sets the fake clock to `START_TIME`. */
export async function openPairedDatabase(members: FamilyMember[]) {
  jest.useRealTimers();
  const database = await openTestDatabase(members);
  await database.write(async (transaction) => {
    await setPairedScale(transaction, SCALE);
    for (const { lastWeightKg: weightKg, ...profile } of members) {
      if (weightKg === undefined) continue;
      const takenAt = '2026-05-01T07:00:00.000Z';
      await insertMeasurement(
        transaction,
        buildMeasurement(profile, { weightKg, takenAt, source: 'manual' }),
      );
    }
  });
  jest.useFakeTimers({ now: new Date(START_TIME) });
  return database;
}

export async function startController(
  database: Database,
  scaleLink: ScaleLink,
  selectedProfileId: string,
) {
  let state = INITIAL_WEIGH_IN_STATE;
  const callbacks = {
    onStateChange: jest.fn((nextState) => (state = nextState)),
    onMeasurementSaved: jest.fn(),
    onReadingUnassigned: jest.fn(),
    onError: jest.fn(),
  };
  const controller = new WeighInController({
    database,
    scaleLink,
    createUuid: randomUUID,
    getSelectedProfileId: () => selectedProfileId,
    ...callbacks,
  });
  await controller.start();
  return {
    ...callbacks,
    controller,
    getState: () => state,
    listScaleMeasurements: () =>
      database.read((reader) => selectMeasurements(reader, 'source = ?', ['scale'])),
  };
}

/** Starts a controller on a `FakeScaleLink`, with the first of `members` selected. */
export async function createWeighInFixture(members = [buildMember()]) {
  const database = await openPairedDatabase(members);
  const scaleLink = new FakeScaleLink();
  const fixture = {
    ...(await startController(database, scaleLink, members[0].id)),
    database,
    scaleLink,
    /** The default is a stable frame of 72.4 kg and 512 ohm. */
    async emitFrame(overrides: Partial<ScaleFrame> = {}) {
      scaleLink.emitFrame({ weightKg: 72.4, stable: true, impedanceOhm: 512, ...overrides });
      await advanceTime();
    },
    async stepOn(options?: Parameters<FakeScaleLink['stepOn']>[0]) {
      void scaleLink.stepOn(options);
      await advanceTime(10_000);
    },
    async restartController() {
      await fixture.controller.stop();
      Object.assign(fixture, await startController(database, scaleLink, members[0].id));
    },
  };
  return fixture;
}

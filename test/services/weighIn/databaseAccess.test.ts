import { selectMeasurements } from '@/services/database/measurementQueries';

import { advanceTime, createWeighInFixture, START_TIME, startController } from './weighInFixture';

function spyOnDatabaseAccess(database) {
  const spies = [jest.spyOn(database, 'read'), jest.spyOn(database, 'write')];
  return () => spies.flatMap((spy) => spy.mock.calls).length;
}

/** Makes each transaction fail after its statements have run, until the spy is restored. */
function failWrites(database) {
  const { write } = database;
  return jest.spyOn(database, 'write').mockImplementation((task) =>
    write(async (transaction) => {
      await task(transaction);
      throw new Error('database or disk is full');
    }),
  );
}

it('runs no SQL for unstable frames', async () => {
  const fixture = await createWeighInFixture();
  const getAccessCount = spyOnDatabaseAccess(fixture.database);
  await fixture.emitFrame({ stable: false });

  expect(getAccessCount()).toBe(0);
});

it('runs no SQL during the repeats', async () => {
  const fixture = await createWeighInFixture();
  await fixture.stepOn({ hasRealTiming: true });
  const getAccessCount = spyOnDatabaseAccess(fixture.database);
  await advanceTime(20 * 60_000);

  expect(getAccessCount()).toBe(0);
});

it('reports a failed write once', async () => {
  const fixture = await createWeighInFixture();
  failWrites(fixture.database);
  await fixture.stepOn();

  expect(fixture.onError.mock.calls).toEqual([[new Error('database or disk is full')]]);
});

it('saves the weigh-in with its late impedance when writes succeed again', async () => {
  const fixture = await createWeighInFixture();
  const writeSpy = failWrites(fixture.database);
  await fixture.emitFrame({ frameKey: 'A', impedanceOhm: null });
  await fixture.emitFrame({ frameKey: 'A' });
  writeSpy.mockRestore();
  await advanceTime(5000);

  expect(await fixture.listScaleMeasurements()).toMatchObject([
    { takenAt: START_TIME, impedanceOhm: 512 },
  ]);
});

it('offers a weigh-in after a restart if its write never succeeded', async () => {
  const fixture = await createWeighInFixture();
  const writeSpy = failWrites(fixture.database);
  await fixture.emitFrame({ frameKey: 'A' });
  await fixture.controller.stop();
  writeSpy.mockRestore();
  const restartedFixture = await startController(fixture.database, fixture.scaleLink, '');
  await fixture.emitFrame({ frameKey: 'A', isLoadRemoved: true });
  await advanceTime(2000);

  expect(restartedFixture.getState().offeredReading).toMatchObject({ weightKg: 72.4 });
});

it('commits the queued weigh-ins before a database operation that directly follows stop', async () => {
  const { controller, database, scaleLink } = await createWeighInFixture();
  scaleLink.emitFrame({ weightKg: 72.4, stable: true, impedanceOhm: 512 });
  scaleLink.emitFrame({ weightKg: 73.4, stable: true, impedanceOhm: 512 });

  void controller.stop();
  const measurements = await database.read((reader) =>
    selectMeasurements(reader, 'source = ?', ['scale']),
  );

  expect(measurements).toHaveLength(2);
});

import { BASE_INDEX_KEYS, INDEX_KEYS } from '@/constants/metrics';
import { deleteMeasurement } from '@/services/database/measurements';

import { advanceTime, createWeighInFixture } from './weighInFixture';

const REPEAT_DURATION_MS = 20 * 60_000;

it('saves one measurement with ten base indices for unstable frames and a stable frame', async () => {
  const fixture = await createWeighInFixture();
  await fixture.stepOn();

  const measurements = await fixture.listScaleMeasurements();
  expect(measurements).toMatchObject([{ weightKg: 72.4, impedanceOhm: 512, bmi: 23.6 }]);
  expect(BASE_INDEX_KEYS.filter((key) => measurements[0][key] !== null)).toHaveLength(10);
});

it('ignores a second stable reading within 30 s and 0.2 kg', async () => {
  const fixture = await createWeighInFixture();
  await fixture.stepOn();
  await fixture.stepOn({ weightKg: 72.5 });

  expect(await fixture.listScaleMeasurements()).toMatchObject([{ weightKg: 72.4 }]);
});

it('stores only weight and BMI without impedance', async () => {
  const fixture = await createWeighInFixture();
  await fixture.stepOn({ impedanceOhm: null });

  const [measurement] = await fixture.listScaleMeasurements();
  expect(INDEX_KEYS.filter((key) => measurement[key] !== null)).toEqual(['bmi']);
});

it('saves the weight before the impedance arrives', async () => {
  const fixture = await createWeighInFixture();
  await fixture.emitFrame({ frameKey: 'A', impedanceOhm: null, isImpedancePending: true });

  expect(fixture.onMeasurementSaved).toHaveBeenCalledWith(
    expect.objectContaining({ weightKg: 72.4, impedanceOhm: null }),
    expect.objectContaining({ isOwner: true }),
  );
});

it('saves one complete record for a replay, late impedance and 20 minutes of repeats', async () => {
  const fixture = await createWeighInFixture();
  await fixture.stepOn({ weightKg: 73, impedanceOhm: 498, hasRealTiming: true });
  await advanceTime(REPEAT_DURATION_MS);

  expect(await fixture.listScaleMeasurements()).toMatchObject([
    { weightKg: 73, impedanceOhm: 498, fatPct: expect.any(Number) },
  ]);
});

it('adds an impedance that arrives after a restart', async () => {
  const fixture = await createWeighInFixture();
  await fixture.emitFrame({ frameKey: 'A', impedanceOhm: null });
  await fixture.restartController();
  await fixture.emitFrame({ frameKey: 'A', isLoadRemoved: true });

  expect(await fixture.listScaleMeasurements()).toMatchObject([{ impedanceOhm: 512 }]);
});

it('saves a frame once that is repeated after 45 s and after a restart', async () => {
  const fixture = await createWeighInFixture();
  await fixture.emitFrame({ frameKey: 'A' });
  await advanceTime(45_000);
  await fixture.emitFrame({ frameKey: 'A' });
  await fixture.restartController();
  await fixture.emitFrame({ frameKey: 'A' });

  expect(await fixture.listScaleMeasurements()).toHaveLength(1);
});

it('does not restore a deleted record when its frame is repeated', async () => {
  const fixture = await createWeighInFixture();
  await fixture.emitFrame({ frameKey: 'A' });
  const [{ id }] = await fixture.listScaleMeasurements();
  await fixture.database.write((transaction) => deleteMeasurement(transaction, id));
  await advanceTime(45_000);
  await fixture.restartController();
  await fixture.emitFrame({ frameKey: 'A' });

  expect(await fixture.listScaleMeasurements()).toEqual([]);
});

it('ignores a stable weight under 10 kg that follows a weigh-in', async () => {
  const fixture = await createWeighInFixture();
  await fixture.emitFrame({ weightKg: 78.4 });
  await advanceTime(8000);
  await fixture.emitFrame({ weightKg: 4.2, impedanceOhm: null });

  expect(await fixture.listScaleMeasurements()).toHaveLength(1);
  expect(fixture.onReadingUnassigned).not.toHaveBeenCalled();
});

it('derives the same id on two phones', async () => {
  const ids = [];
  for (const phone of [await createWeighInFixture(), await createWeighInFixture()]) {
    await phone.emitFrame({ frameKey: 'A' });
    ids.push((await phone.listScaleMeasurements())[0].id);
  }

  expect(ids[0]).toBe(ids[1]);
});

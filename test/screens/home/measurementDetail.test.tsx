import { screen } from '@testing-library/react-native';

import type { Measurement } from '@/types/measurement';
import type { Profile } from '@/types/profile';

import { buildMeasurement } from '../../support/builders';
import { expectTextToDisappear } from '../../support/expectTextToDisappear';
import { TestApp } from '../../support/TestApp';
import { enterText, pressButton } from '../../support/userActions';
import { launchHome, syncMeasurements } from './homeActions';

let app: TestApp;
let priya: Profile;
let measurement: Measurement;

beforeEach(async () => {
  app = new TestApp();
  const daniel = app.addProfile({ name: 'Daniel', heightCm: 180 });
  priya = app.addProfile({ name: 'Priya', sex: 'female', heightCm: 165 });
  app.addMeasurement(daniel, { weightKg: 73, takenAt: '2026-05-03T07:00:00.000Z' });
  measurement = app.addMeasurement(daniel, { weightKg: 72 });
  await launchHome(app);
  await pressButton('Details');
  await screen.findByText('Detailed indices');
});

async function getServerMeasurement() {
  return (await syncMeasurements(app)).find(({ id }) => id === measurement.id);
}

async function saveNote(note: string) {
  await pressButton('Add a note');
  await enterText('Note', note);
  await pressButton('Save');
}

it('lists the five detailed indices before weight and the ten others', () => {
  const rows = screen.getAllByLabelText(/normal range/);

  expect(rows).toHaveLength(16);
  expect(rows[0]).toHaveAccessibleName(/^Fat weight/);
  expect(rows[5]).toHaveAccessibleName(/^Weight/);
});

it('gives an index its value, band, change and range', () => {
  expect(
    screen.getByLabelText('BMI, 22.2, Normal, change −0.3, normal range 18.5 to 24.9'),
  ).toBeOnTheScreen();
});

it('announces an unchanged index as "No change"', () => {
  expect(screen.getByLabelText(/^Bone mass, 3\.0 kg, Normal, No change, /)).toBeOnTheScreen();
});

it('explains BMR with its source and the daily energy need', async () => {
  await pressButton(/^BMR, 1,670 kcal.*normal range/);

  expect(await screen.findByText('Daily energy need: about 2,589 kcal')).toBeOnTheScreen();
  expect(screen.getByText(/Mifflin 1990/)).toBeOnTheScreen();
});

it('saves a note', async () => {
  await saveNote(' After a run ');

  expect(await getServerMeasurement()).toMatchObject({ note: 'After a run' });
  expect(await screen.findByText('After a run')).toBeOnTheScreen();
});

it('asks before an unsaved note is lost', async () => {
  await pressButton('Add a note');
  await enterText('Note', 'After a run');

  await pressButton('Close');

  expect(await screen.findByText('Discard this note?')).toBeOnTheScreen();
});

it('recalculates every index for the profile that it is moved to', async () => {
  await pressButton('More options');
  await pressButton('Move to another profile');
  await pressButton('Priya');

  expect(await screen.findByLabelText(/^BMI, 26\.4, High, normal range/)).toBeOnTheScreen();
  expect(await getServerMeasurement()).toMatchObject(
    buildMeasurement(priya, { id: measurement.id, weightKg: 72 }),
  );
});

describe('a confirmed deletion', () => {
  beforeEach(async () => {
    await pressButton('More options');
    await pressButton('Delete measurement');
    await pressButton('Delete');
  });

  it('returns to Home with the previous measurement', async () => {
    expect(await screen.findByText('73.0 kg')).toBeOnTheScreen();
  });

  it('deletes the measurement on the server', async () => {
    await screen.findByText('73.0 kg');

    expect(await getServerMeasurement()).toBeUndefined();
  });
});

it('shows the not-found state when another phone deletes the measurement', async () => {
  app.serverAccount.deleteRow('measurement', measurement.id);

  await app.syncNow();

  expect(await screen.findByText('This measurement is gone')).toBeOnTheScreen();
});

describe('a refused upload', () => {
  beforeEach(async () => {
    app.api.failNextRequest('PUT /measurements', 400, 'invalid_request');
    await saveNote('After a run');
  });

  it('is shown with its reason', async () => {
    expect(await screen.findByText(/A value wasn’t accepted/)).toBeOnTheScreen();
  });

  it('is sent again on Retry', async () => {
    await pressButton('Retry');

    await expectTextToDisappear('not synced');
    expect(await getServerMeasurement()).toMatchObject({ note: 'After a run' });
  });
});

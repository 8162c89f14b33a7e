import { screen } from '@testing-library/react-native';

import type { Measurement } from '@/types/measurement';
import type { Profile } from '@/types/profile';

import { TestApp } from '../../support/TestApp';
import { enterText, pressButton, selectOption } from '../../support/userActions';
import { emitWeighIn, launchHome, syncMeasurements } from './homeActions';

let app: TestApp;
let daniel: Profile;
let priya: Profile;

beforeEach(() => {
  app = new TestApp();
  daniel = app.addProfile({ name: 'Daniel' });
  priya = app.addProfile({ name: 'Priya' });
  app.addMeasurement(priya, { weightKg: 60 });
});

async function saveEntry() {
  await pressButton('Save');
  await screen.findByText('Weight saved');
  return (await syncMeasurements(app)).find(({ source }) => source === 'manual');
}

describe('a new entry', () => {
  beforeEach(async () => {
    app.addMeasurement(daniel);
    await launchHome(app);
    await pressButton('Enter a weight');
  });

  it.each(['68,5', '68.5'])('saves %s as 68.5 kg', async (text) => {
    await enterText('Weight (kg)', text);

    expect(await saveEntry()).toMatchObject({ profileId: daniel.id, weightKg: 68.5 });
  });

  it('is shown on Home', async () => {
    await enterText('Weight (kg)', '68,5');

    await saveEntry();

    expect(await screen.findByText('68.5 kg')).toBeOnTheScreen();
  });

  it('refuses a weight outside the range', async () => {
    await enterText('Weight (kg)', '685');

    await pressButton('Save');

    expect(await screen.findByText('Enter a weight between 3 and 250 kg.')).toBeOnTheScreen();
  });

  it('is saved to the profile that is chosen in the form', async () => {
    await enterText('Weight (kg)', '60.5');
    await pressButton('Profile, Daniel');
    await selectOption('Priya');

    expect(await saveEntry()).toMatchObject({ profileId: priya.id });
  });

  it('keeps its profile when someone else weighs in meanwhile', async () => {
    await enterText('Weight (kg)', '72');

    await emitWeighIn(app, 60.2);
    await screen.findByText('Saved to Priya');

    expect(await saveEntry()).toMatchObject({ profileId: daniel.id });
  });

  it('asks before a typed weight is lost', async () => {
    await enterText('Weight (kg)', '72');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('an existing entry', () => {
  let originalMeasurement: Measurement;

  beforeEach(async () => {
    originalMeasurement = app.addMeasurement(
      { ...daniel, heightCm: 170 },
      {
        source: 'manual',
        impedanceOhm: null,
        weightKg: 68.04,
        takenAt: '2026-05-04T07:10:33.000Z',
        utcOffsetMinutes: 330,
      },
    );
    await launchHome(app);
    await pressButton('Details');
    await pressButton('More options');
    await pressButton('Edit weight or time');
  });

  it('takes a new weight and keeps its time', async () => {
    await enterText('Weight (kg)', '72.4');

    expect(await saveEntry()).toMatchObject({
      id: originalMeasurement.id,
      takenAt: originalMeasurement.takenAt,
      weightKg: 72.4,
    });
  });

  it('keeps its exact weight, time and BMI when only the note changes', async () => {
    const { weightKg, takenAt, utcOffsetMinutes, bmi } = originalMeasurement;

    await enterText('Note (optional)', 'Hotel scale');

    expect(await saveEntry()).toMatchObject({
      weightKg,
      takenAt,
      utcOffsetMinutes,
      bmi,
      note: 'Hotel scale',
    });
  });
});

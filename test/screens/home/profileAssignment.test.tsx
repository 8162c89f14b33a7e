import { screen } from '@testing-library/react-native';

import type { Profile } from '@/types/profile';

import { FAKE_SCALES } from '../../../dev/fakes/FakeScaleLink';
import { installFakeClock } from '../../support/fakeClock';
import { TestApp } from '../../support/TestApp';
import { fillProfileForm, openTab, pressButton, selectOption } from '../../support/userActions';
import { emitWeighIn, launchHome, syncMeasurements } from './homeActions';

let app: TestApp;

beforeEach(() => {
  installFakeClock();
  app = new TestApp();
});

function addProfileWithWeight(name: string, weightKg: number) {
  const profile = app.addProfile({ name });
  app.addMeasurement(profile, { weightKg });
  return profile;
}

async function findMeasurement(weightKg: number) {
  return (await syncMeasurements(app)).find((measurement) => measurement.weightKg === weightKg);
}

it('shows the empty state to a new profile after setup and pairing', async () => {
  app.launch();
  await app.submitSignIn();
  await fillProfileForm({ height: '175' });
  await pressButton('Continue');

  await pressButton(FAKE_SCALES[0].model);

  expect(
    await screen.findByText('Step on the scale to take your first measurement.'),
  ).toBeOnTheScreen();
});

it('rates the BMI of a child by the band for that age', async () => {
  app.addProfile({ heightCm: 128, birthDate: '2018-01-01' });
  await launchHome(app);

  await emitWeighIn(app, 25.5);

  expect(await screen.findByLabelText('BMI, 15.6, Normal')).toBeOnTheScreen();
});

describe('with profiles of distinct weights', () => {
  let daniel: Profile;

  beforeEach(async () => {
    daniel = addProfileWithWeight('Daniel', 88);
    addProfileWithWeight('Priya', 81);
    await launchHome(app);
  });

  it('selects and names the matched profile', async () => {
    await emitWeighIn(app, 81.3);

    expect(await screen.findByText('Saved to Priya')).toBeOnTheScreen();
    expect(await screen.findByLabelText('Priya, switch profile')).toBeOnTheScreen();
  });

  it('moves a matched reading to a family member who is added from Change', async () => {
    await emitWeighIn(app, 81.3);
    await pressButton('Change');
    await pressButton('Add a family member');
    await fillProfileForm({ name: 'Sam' });
    await pressButton('Save');

    await pressButton('Sam');

    expect(await screen.findByText('Moved to Sam')).toBeOnTheScreen();
  });

  it('matches the next reading while a visitor’s stays unassigned', async () => {
    await emitWeighIn(app, 22);
    await pressButton('Decide later');

    await emitWeighIn(app, 88.2);

    expect(await findMeasurement(88.2)).toMatchObject({ profileId: daniel.id });
    expect(await findMeasurement(22)).toBeUndefined();
    expect(screen.getByText('Whose 22.0 kg is this?')).toBeOnTheScreen();
  });

  it('asks about two unmatched readings one after the other', async () => {
    await emitWeighIn(app, 22);
    await emitWeighIn(app, 45);
    await screen.findByRole('heading', { name: 'Whose 22.0 kg is this?' });

    await pressButton('Decide later');

    expect(
      await screen.findByRole('heading', { name: 'Whose 45.0 kg is this?' }),
    ).toBeOnTheScreen();
  });
});

describe('with a reading that matches two profiles', () => {
  let daniel: Profile;
  let priya: Profile;

  beforeEach(async () => {
    daniel = addProfileWithWeight('Daniel', 72);
    priya = addProfileWithWeight('Priya', 74);
    await launchHome(app);
    await emitWeighIn(app, 73.2);
    await screen.findByRole('heading', { name: 'Whose 73.2 kg is this?' });
  });

  it('lists the closest profile first', () => {
    const [firstRow, secondRow] = screen.getAllByText(/ kg on /);

    expect(firstRow).toHaveTextContent(/^74\.0 kg/);
    expect(secondRow).toHaveTextContent(/^72\.0 kg/);
  });

  it('saves the reading to the chosen profile', async () => {
    await pressButton('Priya');

    expect(await findMeasurement(73.2)).toMatchObject({ profileId: priya.id });
  });

  it('keeps the id and time when Change moves the measurement', async () => {
    await pressButton('Priya');
    await pressButton('Change');
    const { id, takenAt } = await findMeasurement(73.2);
    await screen.findByText('Move 73.2 kg to…');

    await pressButton('Daniel');

    expect(await findMeasurement(73.2)).toMatchObject({ id, takenAt, profileId: daniel.id });
  });

  it('keeps a postponed reading with its expiry across a restart', async () => {
    await pressButton('Decide later');

    await app.restart();
    await pressButton(/Expires tomorrow at/);

    expect(
      await screen.findByRole('heading', { name: 'Whose 73.2 kg is this?' }),
    ).toBeOnTheScreen();
  });

  it('discards the reading after a confirmation', async () => {
    await pressButton('Discard');
    await pressButton('Discard reading');

    expect(await findMeasurement(73.2)).toBeUndefined();
    expect(screen.queryByText('Whose 73.2 kg is this?')).toBeNull();
  });

  it('saves the reading to a new family member', async () => {
    await pressButton('Add a family member');
    await fillProfileForm({ name: 'Sam' });

    await pressButton('Save');
    await screen.findByLabelText('Sam, switch profile');

    const { profileId } = await findMeasurement(73.2);
    expect(app.serverAccount.findRow('profile', profileId).name).toBe('Sam');
  });
});

describe('the profile from which a reading is moved', () => {
  beforeEach(async () => {
    addProfileWithWeight('Daniel', 72);
    app.addGoal(addProfileWithWeight('Priya', 74), { startKg: 78, targetKg: 70 });
    await launchHome(app);
    await emitWeighIn(app, 73);
    await pressButton('Priya');
    await screen.findByText('3.0 kg to go');
    await pressButton('Change');
    await screen.findByText('Move 73.0 kg to…');
    await pressButton('Daniel');
    await pressButton('Daniel, switch profile');
    await selectOption(/^Priya/);
  });

  it('has its previous goal progress', async () => {
    expect(await screen.findByLabelText('Goal 70.0 kg, 50% done, 4.0 kg to go')).toBeOnTheScreen();
  });

  it('has its previous chart', async () => {
    await openTab('Stats');

    expect(await screen.findByLabelText('Min 74.0 kg')).toBeOnTheScreen();
  });
});

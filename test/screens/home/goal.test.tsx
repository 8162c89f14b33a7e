import { screen, waitFor } from '@testing-library/react-native';
import { Mutex } from 'async-mutex';

import * as goalStatusService from '@/services/goals/readGoalStatus';

import { addWeeklyLoss, addWeight, app, daniel, setWeightUnit } from '../../support/historyFixture';
import { enterText, openTab, pressButton } from '../../support/userActions';
import { emitWeighIn, launchHome } from './homeActions';

async function openGoal() {
  await launchHome(app);
  await pressButton(/^(Set a goal|Goal \d)/);
}

async function submitTarget(text: string) {
  await enterText('Target weight (kg)', text);
  await pressButton('Save goal');
}

async function syncGoals() {
  await app.syncNow();
  return app.serverAccount.listRows('goal');
}

/** Blocks goal queries. Resolves with the function that resumes them. */
function suspendGoalQueries() {
  const { readGoalStatus } = goalStatusService;
  const mutex = new Mutex();
  jest.spyOn(goalStatusService, 'readGoalStatus').mockImplementation(async (reader, profileId) => {
    await mutex.waitForUnlock();
    return readGoalStatus(reader, profileId);
  });
  return mutex.acquire();
}

afterEach(() => jest.restoreAllMocks());

it('shows 50% on Home after a reading halfway to the target', async () => {
  addWeight('2026-05-01T07:00', 80);
  await openGoal();
  await submitTarget('70');
  await screen.findByText('0%');
  await pressButton('Back');

  await emitWeighIn(app, 75);
  await pressButton(/^80.0 kg/);

  expect(await screen.findByText('50% · goal 70.0 kg')).toBeOnTheScreen();
});

it('keeps a typed target when another profile weighs in', async () => {
  addWeight('2026-05-01T07:00', 80);
  app.addMeasurement(app.addProfile({ name: 'Priya' }), { weightKg: 58 });
  await openGoal();
  await enterText('Target weight (kg)', '70');

  await emitWeighIn(app, 58.2);
  await screen.findByText('Saved to Priya');

  expect(screen.getByLabelText('Target weight (kg)')).toHaveDisplayValue('70');
});

it('asks for the start weight of a profile without a measurement', async () => {
  await openGoal();

  await enterText('Current weight (kg)', '58');
  await submitTarget('64');
  await screen.findByText('0%');

  expect(await syncGoals()).toMatchObject([{ startKg: 58, targetKg: 64, reachedAt: null }]);
});

it('shows the trend weight on Home', async () => {
  addWeeklyLoss();

  await launchHome(app);

  expect(await screen.findByText('Trend 72.7')).toBeOnTheScreen();
});

it('loads the goal again after a failed query', async () => {
  const readSpy = jest.spyOn(goalStatusService, 'readGoalStatus');
  readSpy.mockRejectedValue(new Error('I/O error'));
  await launchHome(app);
  await pressButton('Goal couldn’t be loaded');
  await screen.findByText('Something went wrong');
  readSpy.mockRestore();

  await pressButton('Try again');

  expect(await screen.findByText('Where do you want to be?')).toBeOnTheScreen();
});

describe.each(['Home', 'Report'])('opened just after a first weigh-in on %s', (tabName) => {
  let resumeGoalQueries: () => void;

  beforeEach(async () => {
    await launchHome(app);
    // Stats stays mounted and observes the same query as Home and Goal.
    await openTab('Stats');
    await screen.findByText('No measurements in this period.');
    await openTab(tabName);
    resumeGoalQueries = await suspendGoalQueries();
    await emitWeighIn(app, 72.4);
    await openTab('Home');
    await pressButton('Set a goal');
    await screen.findByRole('heading', { name: 'Goal' });
  });

  afterEach(() => resumeGoalQueries());

  it('does not show the status from before the weigh-in', () => {
    expect(screen.queryByText(/no measurement yet/)).not.toBeOnTheScreen();
  });

  it('starts the goal from the new weight', async () => {
    resumeGoalQueries();

    await submitTarget('70');

    expect(await screen.findByLabelText('Start 72.4 kg')).toBeOnTheScreen();
  });
});

describe('notification permission', () => {
  const getPermission = () => app.services.notificationService.store.getState().permission;

  beforeEach(async () => {
    addWeight('2026-05-01T07:00', 80);
    await openGoal();
  });

  it('is requested after a first goal is saved', async () => {
    expect(getPermission()).toBe('requestable');

    await submitTarget('70');

    await waitFor(() => expect(getPermission()).toBe('granted'));
  });

  it('is not requested while goal notifications are off', async () => {
    app.addNotificationPrefs({ goalOn: false });
    await app.syncNow();

    await submitTarget('70');
    await screen.findByText('0%');

    expect(getPermission()).toBe('requestable');
  });
});

describe('with a goal from 80 to 70 kg', () => {
  beforeEach(async () => {
    addWeeklyLoss();
    app.addGoal(daniel, { targetDate: '2026-09-01' });
    await openGoal();
  });

  it('shows the forecast date beside the target date', async () => {
    expect(await screen.findByLabelText('Forecast: 26 Jun 2026')).toBeOnTheScreen();
    expect(screen.getByLabelText('Target date: 1 Sep 2026')).toBeOnTheScreen();
  });

  it('keeps the forecast when another profile weighs in', async () => {
    app.addMeasurement(app.addProfile({ name: 'Priya' }), { weightKg: 58 });
    await app.syncNow();

    await emitWeighIn(app, 58.2);
    await screen.findByText('Saved to Priya');

    expect(screen.getByLabelText('Forecast: 26 Jun 2026')).toBeOnTheScreen();
  });

  it('follows the weight unit', async () => {
    await setWeightUnit('lb');

    expect(await screen.findByLabelText('Current 159.6 lb')).toBeOnTheScreen();
  });

  it('keeps the start when only the date changes', async () => {
    await pressButton('Clear the target date');
    await pressButton('Save goal');
    await screen.findByText('Goal saved');

    expect(await syncGoals()).toMatchObject([{ startKg: 80, targetDate: null }]);
  });

  it('refuses a target that equals the current weight', async () => {
    await submitTarget('72.4');

    expect(await screen.findByText(/^Choose a target above or below/)).toBeOnTheScreen();
  });

  it('saves an underweight target after a confirmation', async () => {
    await submitTarget('52');
    await screen.findByText(/BMI of 17.0/);

    await pressButton('Save anyway');

    expect(await screen.findByLabelText('Target 52.0 kg')).toBeOnTheScreen();
  });

  it('asks before it discards a typed target', async () => {
    await enterText('Target weight (kg)', '68');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('keeps a typed target when a measurement is pulled', async () => {
    await enterText('Target weight (kg)', '68');

    addWeight('2026-05-20T08:00', 72.1);
    await app.syncNow();

    await screen.findByLabelText('Current 72.1 kg');
    expect(screen.getByLabelText('Target weight (kg)')).toHaveDisplayValue('68');
  });

  it('marks a goal that was saved offline', async () => {
    await app.setOffline(true);

    await submitTarget('68');

    expect(await screen.findByText('not synced')).toBeOnTheScreen();
  });

  it('retries a goal that the server refused', async () => {
    app.api.failNextRequest('PUT /goals', 400, 'invalid_request');
    await submitTarget('68');

    await pressButton('Retry');

    expect(await syncGoals()).toMatchObject([{ targetKg: 68 }]);
  });

  it('removes the goal after a confirmation', async () => {
    await pressButton('Remove goal');
    await pressButton('Remove');
    await screen.findByText('Where do you want to be?');

    expect(await syncGoals()).toEqual([]);
  });

  it('announces a goal that a weigh-in reaches', async () => {
    await emitWeighIn(app, 69.9);

    expect(await screen.findByText('You did it, Daniel!')).toBeOnTheScreen();
  });

  it('uploads reachedAt after a weigh-in reaches the goal', async () => {
    await emitWeighIn(app, 69.9);
    await screen.findByText('You did it, Daniel!');

    expect(await syncGoals()).toMatchObject([{ reachedAt: expect.any(String) }]);
  });
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { toReadingTime } from '@/domain/time/localTime';
import type { Profile } from '@/types/profile';

import { advanceClock, installFakeClock } from '../../support/fakeClock';
import { FAMILY_CSV, WITHINGS_POUNDS_CSV } from '../../support/historyFiles';
import { TestApp } from '../../support/TestApp';
import { fillProfileForm, openTab, pressButton, selectOption } from '../../support/userActions';
import { emitWeighIn } from '../home/homeActions';

/** Exceeds the delays after which goal reconciliation and the health store worker start. */
const BACKGROUND_WORK_DELAY_MS = 5_000;

let app: TestApp;
let owner: Profile;

beforeEach(() => {
  installFakeClock();
  app = new TestApp();
  owner = app.addProfile({ name: 'Alex' });
});

async function openImportExport() {
  await app.launchSignedIn();
  await openTab('Me');
  await pressButton(/^Import and export/);
}

async function chooseFile(text: string, name = 'weight.csv') {
  app.services.fileService.setPickedText(text, { name });
  await openImportExport();
  await pressButton('Import history');
  await pressButton('Choose a file');
}

async function confirmImport() {
  await pressButton(/^Import \d/);
  await screen.findByText(/ added$/);
  await app.syncNow();
  return app.serverAccount.listRows('measurement');
}

async function pressButtonTwice(name: RegExp) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

/** Holds the database's mutex, like a long transaction. Returns the function that releases it. */
function lockDatabase() {
  let unlockDatabase!: () => void;
  const lock = new Promise<void>((resolve) => (unlockDatabase = resolve));
  void app.session.database.read(() => lock);
  return unlockDatabase;
}

async function waitForSharedFile() {
  const { sharedFiles } = app.services.fileService;
  await waitFor(() => expect(sharedFiles).toHaveLength(1));
  return sharedFiles[0];
}

it('imports with the unit and date order that the user chooses', async () => {
  await chooseFile('Date,Weight\n03/04/2025 12:00Z,160');

  await selectOption(/^Pounds/);
  await pressButton('Continue');
  await selectOption(/^Month first/);
  await pressButton('Continue');

  expect(await confirmImport()).toMatchObject([
    { takenAt: '2025-03-04T12:00:00.000Z', weightKg: 72.57 },
  ]);
});

it('imports stone in the notation that the user chooses', async () => {
  await chooseFile('Date,Weight (st)\n2025-03-04,12.9');

  await selectOption(/12 st 9 lb/);
  await pressButton('Continue');

  expect(await confirmImport()).toMatchObject([{ weightKg: 80.29 }]);
});

it('lists an unreadable row with its line and reason', async () => {
  await chooseFile('Date,Weight (kg)\n2025-02-28,80\n2025-02-30,80');

  await pressButton(/^Unreadable/);

  expect(await screen.findByText('Line 3')).toBeOnTheScreen();
  expect(
    screen.getByText('“2025-02-30” isn’t a valid date with a day, month and year.'),
  ).toBeOnTheScreen();
});

it('says that a file has nothing new after it was imported', async () => {
  await chooseFile(WITHINGS_POUNDS_CSV);
  await confirmImport();
  await pressButton('Done');

  await pressButton('Import history');
  await pressButton('Choose a file');

  expect(await screen.findByText('There is nothing new to import.')).toBeOnTheScreen();
});

it('disables the import until every person has a target', async () => {
  await chooseFile(FAMILY_CSV);
  await screen.findByText('Duplicates');

  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
});

it('imports a person into a profile that is added from the preview', async () => {
  await chooseFile(FAMILY_CSV);

  await pressButton(/^Mum/);
  await pressButton('Add profile');
  await fillProfileForm({ name: 'Mum' });
  await pressButton('Save');
  const measurements = await confirmImport();

  const addedProfile = app.serverAccount.listRows('profile').find(({ name }) => name === 'Mum');
  expect(measurements.filter(({ profileId }) => profileId === addedProfile.id)).toMatchObject([
    { weightKg: 61.2 },
  ]);
});

it('does not reach a goal with an imported weight', async () => {
  app.addGoal(owner, { targetKg: 70 });
  await chooseFile('Date,Weight (kg)\n2026-02-01,69');

  await confirmImport();
  await advanceClock(BACKGROUND_WORK_DELAY_MS);
  await app.syncNow();

  expect(app.serverAccount.listRows('goal')).toMatchObject([{ reachedAt: null }]);
});

it('writes no imported weight to a linked health store', async () => {
  app.addHealthLink();
  app.services.healthSink.store.setState({ status: 'granted' });
  // The row is later than the link, so only its source excludes it.
  await chooseFile('Date,Weight (kg)\n2026-05-20 12:10,69');

  await confirmImport();
  await advanceClock(BACKGROUND_WORK_DELAY_MS);

  expect(app.services.healthSink.store.getState().samples).toEqual([]);
});

it('keeps the result of an import after a double tap', async () => {
  await chooseFile(WITHINGS_POUNDS_CSV);

  await pressButtonTwice(/^Import \d/);

  expect(await screen.findByText(/ added$/)).toHaveTextContent('6 measurements added');
});

describe('a weigh-in during an import', () => {
  let unlockDatabase: () => void;

  beforeEach(async () => {
    app.addScale();
    await chooseFile('Date,Weight (kg)\n2025-02-28,72');
    await screen.findByText('Duplicates');
    unlockDatabase = lockDatabase();
    await pressButton(/^Import \d/);
    await screen.findByText('Importing');
    await emitWeighIn(app, 72.4);
  });

  afterEach(() => act(async () => unlockDatabase()));

  it('is described as pending, and not as saved', () => {
    expect(screen.getByText(/is saved as soon as this finishes/)).toBeOnTheScreen();
    expect(screen.queryByText('Saved 72.4 kg')).not.toBeOnTheScreen();
  });

  it('is saved when the import finishes', async () => {
    await act(async () => unlockDatabase());

    expect(await screen.findByText('Saved 72.4 kg')).toBeOnTheScreen();
  });
});

it('asks for a CSV when the file is a workbook', async () => {
  await chooseFile('', 'weight.xlsx');

  expect(await screen.findByText('Save this workbook as CSV first')).toBeOnTheScreen();
});

it('exports the whole family to one CSV', async () => {
  app.addMeasurement(owner);
  app.addMeasurement(app.addProfile({ name: 'Priya' }));
  await openImportExport();

  await pressButton(/^Profile/);
  await selectOption('Whole family');
  await pressButton(/^CSV file/);

  expect((await waitForSharedFile()).content).toMatch(/\nAlex,.*\r\nPriya,/);
});

it('shows an error when sharing fails', async () => {
  app.addMeasurement(owner);
  jest.spyOn(app.services.fileService, 'sharePdf').mockRejectedValue(new Error('Disk full'));
  await openImportExport();

  await pressButton(/^PDF report/);

  expect(await screen.findByText(/The file couldn’t be shared/)).toBeOnTheScreen();
});

it('shares the period of Report as a PDF', async () => {
  app.addMeasurement(owner, toReadingTime(new Date()));
  await app.launchSignedIn();
  await openTab('Report');

  await pressButton('Share report');
  await pressButton(/^PDF report/);

  expect((await waitForSharedFile()).content).toContain('72.4 kg');
});

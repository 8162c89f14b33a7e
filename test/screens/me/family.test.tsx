import { screen } from '@testing-library/react-native';

import { expectTextToDisappear } from '../../support/expectTextToDisappear';
import { TestApp } from '../../support/TestApp';
import { enterText, fillProfileForm, openTab, pressButton } from '../../support/userActions';

let app: TestApp;
let child: ReturnType<TestApp['addProfile']>;

beforeEach(() => {
  app = new TestApp();
  app.addMeasurement(app.addProfile({ name: 'Daniel' }));
  child = app.addProfile({ name: 'Mila', sex: 'female', birthDate: '2018-01-10', heightCm: 128 });
});

async function openFamily() {
  await app.launchSignedIn();
  await openTab('Me');
  await pressButton(/^Family/);
}

async function openChildProfile() {
  await openFamily();
  await pressButton(/^Mila/);
}

async function waitForFamilyAndSync() {
  await screen.findByRole('button', { name: 'Add profile' });
  await app.syncNow();
}

async function saveProfileAndSync() {
  await pressButton('Save');
  await waitForFamilyAndSync();
}

function addGuests(guestCount: number) {
  for (let guestNumber = 1; guestNumber <= guestCount; guestNumber += 1) {
    app.addProfile({ name: `Guest ${guestNumber}` });
  }
}

describe('the list', () => {
  it('shows the last weight of a profile', async () => {
    app.addMeasurement(child, { weightKg: 25.5, takenAt: '2026-05-02T07:00:00.000Z' });
    app.addMeasurement(child, { weightKg: 25.1, takenAt: '2026-05-01T07:00:00.000Z' });

    await openFamily();

    expect(await screen.findByRole('button', { name: /^Mila/ })).toHaveTextContent(/25\.5 kg/);
  });

  it('disables Add profile and shows the limit at 16 profiles', async () => {
    addGuests(14);

    await openFamily();

    expect(await screen.findByRole('button', { name: 'Add profile' })).toBeDisabled();
    expect(screen.getByText('Maximum 16 profiles.')).toBeOnTheScreen();
  });

  it('marks a profile that was edited offline as not synced', async () => {
    await openChildProfile();
    await app.setOffline(true);

    await enterText('Name', 'Milly');
    await saveProfileAndSync();

    expect(await screen.findByText('not synced')).toBeOnTheScreen();
  });

  it('uploads a refused profile again on Retry', async () => {
    await openChildProfile();
    app.api.failNextRequest('PUT /profiles', 400, 'invalid_request');
    await enterText('Name', 'Milly');
    await saveProfileAndSync();

    await pressButton('Retry');

    await expectTextToDisappear('not synced');
    expect(app.serverAccount.findRow('profile', child.id).name).toBe('Milly');
  });
});

describe('adding', () => {
  it('creates the sixteenth profile', async () => {
    addGuests(13);
    await openFamily();

    await pressButton('Add profile');
    await fillProfileForm({ name: 'Priya', sex: 'Female', height: '165' });
    await saveProfileAndSync();

    expect(app.serverAccount.listRows('profile')[15]).toMatchObject({
      name: 'Priya',
      heightCm: 165,
      isOwner: false,
    });
  });

  it('assigns an unassigned reading to the profile that was added for it', async () => {
    app.addScale();
    await app.launchSignedIn();
    await screen.findByText('Searching');
    await app.emitFrame({ weightKg: 50, stable: false, impedanceOhm: null });
    await app.emitFrame({ weightKg: 58.6, stable: true, impedanceOhm: 560 });

    await pressButton('Add a family member');
    await fillProfileForm({ name: 'Priya', sex: 'Female', height: '165' });
    await pressButton('Save');
    await screen.findByText('Saved to Priya');
    await app.syncNow();

    const newProfile = app.serverAccount.listRows('profile').at(-1);
    expect(app.serverAccount.listRows('measurement').at(-1)).toMatchObject({
      profileId: newProfile.id,
      weightKg: 58.6,
      bmi: 21.5,
    });
  });

  it('disables Save when another phone reaches the limit', async () => {
    await openFamily();
    await pressButton('Add profile');

    addGuests(14);
    await app.syncNow();

    expect(await screen.findByText('Maximum 16 profiles.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('editing', () => {
  it('keeps the BMI of earlier measurements when the height changes', async () => {
    const { id } = app.addMeasurement(child, { weightKg: 25.5 });
    await openChildProfile();

    await enterText('Height (cm)', '134');
    await saveProfileAndSync();

    expect(app.serverAccount.findRow('profile', child.id).heightCm).toBe(134);
    expect(app.serverAccount.findRow('measurement', id).bmi).toBe(15.6);
  });

  it('saves a new photo', async () => {
    await openChildProfile();

    await pressButton('Add a photo');
    await pressButton('Choose from gallery');
    await screen.findByRole('button', { name: 'Change photo' });
    await saveProfileAndSync();

    expect(app.serverAccount.findRow('profile', child.id).photoThumb).toBe('cGhvdG8=');
  });

  it('keeps a field that another phone changes while the form is open', async () => {
    await openChildProfile();
    app.serverAccount.saveRow('profile', child.id, { ...child, heightCm: 131 });
    await app.syncNow();

    await enterText('Name', 'Milly');
    await saveProfileAndSync();

    expect(app.serverAccount.findRow('profile', child.id)).toMatchObject({
      name: 'Milly',
      heightCm: 131,
    });
  });

  it('asks before discarding changes', async () => {
    await openChildProfile();
    await enterText('Name', 'Milly');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('returns to Family when another phone deletes the profile', async () => {
    await openChildProfile();
    await enterText('Name', 'Milly');

    app.serverAccount.deleteRow('profile', child.id);
    await app.syncNow();

    expect(await screen.findByText('Mila’s profile was deleted')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Add profile' })).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  it('counts the measurements in the confirmation', async () => {
    app.addMeasurement(child);
    app.addMeasurement(child);
    await openChildProfile();

    await pressButton('Delete profile');

    expect(await screen.findByText(/the profile and its 2 measurements/)).toBeOnTheScreen();
  });

  it('removes the profile and its measurements', async () => {
    const { id } = app.addMeasurement(child);
    await openChildProfile();

    await pressButton('Delete profile');
    await pressButton('Delete');
    await waitForFamilyAndSync();

    expect(app.serverAccount.findRow('profile', child.id)).toBeNull();
    expect(app.serverAccount.findRow('measurement', id)).toBeNull();
  });

  it('is not offered for the owner', async () => {
    await openFamily();

    await pressButton(/^Daniel/);

    await screen.findByLabelText('Name');
    expect(screen.queryByRole('button', { name: 'Delete profile' })).toBeNull();
  });
});

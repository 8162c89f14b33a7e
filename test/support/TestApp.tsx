import { randomUUID } from 'node:crypto';
import { setImmediate as flushPromises } from 'node:timers/promises';

import { act, render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { useModalQueueStore } from '@/store/modalQueueStore';
import { useSessionStore } from '@/store/sessionStore';
import { hideToast } from '@/store/toastStore';
import type { Goal } from '@/types/goal';
import type { Measurement } from '@/types/measurement';
import type { NotificationPrefs } from '@/types/preferences';
import type { Profile } from '@/types/profile';
import type { ScaleFrame } from '@/types/scale';

import { FakeHealthSink } from '../../dev/fakes/FakeHealthSink';
import { FakeNetwork } from '../../dev/fakes/FakeNetwork';
import { FakeNotificationService } from '../../dev/fakes/FakeNotificationService';
import { FakeScaleLink } from '../../dev/fakes/FakeScaleLink';
import { FakeApi } from '../fakeApi/FakeApi';
import { buildGoal, buildMeasurement, buildProfile, buildScale } from './builders';
import { FakeDatabaseProvider } from './FakeDatabaseProvider';
import { FakeFileService } from './FakeFileService';
import { FakePhotoPicker } from './FakePhotoPicker';
import { FakeTokenStore } from './FakeTokenStore';
import { openTestDatabase } from './openTestDatabase';
import { enterText, pressButton } from './userActions';

// Loading SQLite's WebAssembly takes real time, during which fake timers would expire a timeout.
beforeAll(() => openTestDatabase());

/** The whole app on one phone, with fake devices and a fake API. The `add…` methods seed the API. */
export class TestApp {
  readonly services;

  constructor(
    readonly api = new FakeApi(),
    readonly email = 'daniel@example.com',
  ) {
    const httpClient = api.createHttpClient();
    this.services = {
      httpClient,
      databaseProvider: new FakeDatabaseProvider(),
      tokenStore: new FakeTokenStore(),
      networkMonitor: new FakeNetwork(httpClient),
      scaleLink: new FakeScaleLink(),
      photoPicker: new FakePhotoPicker(),
      linkOpener: {
        openWebPage: jest.fn(async () => {}),
        composeEmail: jest.fn(async () => {}),
        openAppSettings: jest.fn(async () => {}),
      },
      healthSink: new FakeHealthSink(),
      notificationService: new FakeNotificationService(),
      fileService: new FakeFileService(),
      clearCaches: jest.fn(async () => {}),
      setNativeAppearance: jest.fn(),
      createUuid: randomUUID,
    };
  }

  get serverAccount() {
    return this.api.getAccount(this.email);
  }

  get session() {
    const state = useSessionStore.getState();
    if (state.status !== 'signedIn') throw new Error('The app is signed out');
    return state.session;
  }

  addProfile(overrides: Partial<Profile> = {}) {
    const profileCount = this.serverAccount.listRows('profile').length;
    const createdAt = new Date(Date.UTC(2026, 0, 1 + profileCount)).toISOString();
    const profile = buildProfile({ isOwner: profileCount === 0, createdAt, ...overrides });
    return this.serverAccount.saveRow('profile', profile.id, profile);
  }

  addMeasurement(profile: Profile, overrides: Partial<Measurement> = {}) {
    const measurement = buildMeasurement(profile, overrides);
    return this.serverAccount.saveRow('measurement', measurement.id, measurement);
  }

  addGoal(profile: Profile, overrides: Partial<Goal> = {}) {
    const goal = buildGoal(profile, overrides);
    return this.serverAccount.saveRow('goal', goal.id, goal);
  }

  addScale() {
    return this.serverAccount.saveRow('scale', this.serverAccount.id, buildScale());
  }

  addNotificationPrefs(overrides: Partial<NotificationPrefs>) {
    return this.serverAccount.saveRow('notificationPrefs', this.serverAccount.id, {
      reminderOn: false,
      reminderTime: '07:30',
      communityOn: true,
      goalOn: true,
      ...overrides,
    });
  }

  addHealthLink() {
    const healthLink = { enabled: true, lastWrittenAt: null };
    return this.serverAccount.saveRow('healthLink', this.serverAccount.id, healthLink);
  }

  launch() {
    hideToast();
    useModalQueueStore.setState({ modalIds: [] });
    render(<App services={this.services} />);
  }

  async restart() {
    screen.unmount();
    await flushPromises();
    this.launch();
  }

  async submitEmail(email = this.email) {
    await enterText('Email', email);
    await pressButton('Email me a code');
  }

  async requestCode(email = this.email) {
    await this.submitEmail(email);
    await screen.findByLabelText('Sign-in code');
  }

  async submitSignIn(email = this.email) {
    await this.requestCode(email);
    await enterText('Sign-in code', this.api.getLatestCode(email));
  }

  /** Requires a profile. Resolves when the tabs are visible. */
  async launchSignedIn() {
    this.launch();
    await this.submitSignIn();
    await screen.findByRole('button', { name: 'Home' });
  }

  async emitFrame(frame: ScaleFrame) {
    await act(async () => this.services.scaleLink.emitFrame(frame));
  }

  async setOffline(isOffline: boolean) {
    await act(async () => this.services.networkMonitor.setOffline(isOffline));
  }

  /** `pausedRequest` is the result of `api.pauseNextRequest`. */
  async resumeRequest(pausedRequest: Promise<() => void>) {
    await act(async () => {
      const resumeRequest = await pausedRequest;
      resumeRequest();
    });
  }

  async syncNow() {
    await act(() => this.session.syncWorker.requestSync());
  }
}

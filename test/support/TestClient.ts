import { startSignIn } from '@/services/api/auth';
import type { HttpClient } from '@/services/api/createHttpClient';
import type { Database, SqlReader, Transaction } from '@/services/database/Database';
import { selectMeasurements } from '@/services/database/measurementQueries';
import { openDeviceDatabase } from '@/services/database/openDeviceDatabase';
import { createSessionManager } from '@/services/session/createSessionManager';
import type { SessionManager, SessionState } from '@/services/session/SessionManager';
import type { SyncStatus } from '@/services/sync/SyncWorker';

import type { SignInCodeInbox } from './authenticateClient';
import { FakeDatabaseProvider } from './FakeDatabaseProvider';
import { FakeTokenStore } from './FakeTokenStore';

/** One installation of the app's data layer: the real session manager, sync worker and SQL. */
export class TestClient {
  readonly databaseProvider = new FakeDatabaseProvider();
  /** Everything that the session manager has reported, oldest first. */
  readonly reports: (SessionState | SyncStatus)[] = [];
  sessionManager: SessionManager;
  sessionState: SessionState;
  syncStatus: SyncStatus;
  onSessionChange?: (state: SessionState) => void;
  private deviceDatabase: Database;

  constructor(
    readonly httpClient: HttpClient,
    private readonly inbox: SignInCodeInbox,
    readonly tokenStore = new FakeTokenStore(),
  ) {}

  get session() {
    if (this.sessionState.status !== 'signedIn') throw new Error('The client is signed out');
    return this.sessionState.session;
  }

  async start() {
    this.deviceDatabase = await openDeviceDatabase(this.databaseProvider);
    this.sessionManager = createSessionManager({
      httpClient: this.httpClient,
      tokenStore: this.tokenStore,
      databaseProvider: this.databaseProvider,
      deviceDatabase: this.deviceDatabase,
      onSessionChange: (state) => {
        this.sessionState = state;
        this.reports.push(state);
        this.onSessionChange?.(state);
      },
      onSyncStatusChange: (status) => {
        this.syncStatus = status;
        this.reports.push(status);
      },
    });
    await this.sessionManager.restoreSession();
  }

  async stop() {
    await this.sessionManager.dispose();
    await this.deviceDatabase.close();
  }

  async restart() {
    await this.stop();
    await this.start();
  }

  async signIn(email: string) {
    await startSignIn(this.httpClient, email);
    await this.sessionManager.signIn(email, this.inbox.getLatestCode(email));
  }

  sync() {
    return this.session.syncWorker.requestSync();
  }

  /** Calls a storage function with a reader and `args`. */
  read<Args extends unknown[], Result>(
    query: (reader: SqlReader, ...args: Args) => Promise<Result>,
    ...args: Args
  ) {
    return this.session.database.read((reader) => query(reader, ...args));
  }

  /** Calls a storage function with a transaction and `args`. */
  write<Args extends unknown[], Result>(
    mutate: (transaction: Transaction, ...args: Args) => Promise<Result>,
    ...args: Args
  ) {
    return this.session.database.write((transaction) => mutate(transaction, ...args));
  }

  listMeasurements() {
    return this.read(selectMeasurements, 'TRUE', []);
  }
}

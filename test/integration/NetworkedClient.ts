import { revokeSession } from '@/services/api/auth';
import { createHttpClient } from '@/services/api/createHttpClient';

import type { TestBackend } from '../../dev/tools/testBackend';
import { TestClient } from '../support/TestClient';
import { FakeNetwork, type NetworkFault } from './FakeNetwork';

/** A `TestClient` that reaches the real server through a `FakeNetwork`. */
export class NetworkedClient extends TestClient {
  readonly network = new FakeNetwork();

  constructor(backend: TestBackend) {
    super(createHttpClient(backend.apiUrl), backend);
    this.httpClient.defaults.adapter = this.network.adapter;
  }

  /** Goes online, syncs through `faults`, and goes offline again. */
  async syncAndDisconnect(faults: NetworkFault[] = []) {
    this.network.isOnline = true;
    this.network.faults = [...faults];
    this.network.deliverDelayedResponses();
    void this.sync();
    await this.network.waitUntilIdle();
    this.network.faults = [];
    this.network.isOnline = false;
  }

  /** Goes online, signs in, and goes offline again before the first sync. */
  async signInAndDisconnect(email: string) {
    this.network.isOnline = true;
    this.onSessionChange = ({ status }) => {
      if (status === 'signedIn') this.network.isOnline = false;
    };
    await this.signIn(email);
    this.onSessionChange = undefined;
  }

  /** Returns a client with this session's token that bypasses `network`. */
  createDirectHttpClient() {
    const httpClient = createHttpClient(this.httpClient.defaults.baseURL);
    httpClient.defaults.headers.common.Authorization = `Bearer ${this.session.token}`;
    return httpClient;
  }

  /** Revokes the token on the server, and syncs so that the client receives a 401. */
  async expireSession() {
    await revokeSession(this.createDirectHttpClient());
    await this.syncAndDisconnect();
  }
}

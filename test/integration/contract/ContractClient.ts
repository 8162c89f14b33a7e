import type { HttpClient } from '@/services/api/createHttpClient';

import type { SignInCodeInbox } from '../../support/authenticateClient';
import { generateEmail } from '../backendFixture';

/** Sends raw requests to one implementation of the API. */
export class ContractClient {
  private token = 'none';

  constructor(
    private readonly httpClient: HttpClient,
    private readonly inbox: SignInCodeInbox,
  ) {}

  /** `endpoint` is a method and a path. Resolves for every status. */
  async sendRequest(endpoint: string, data?: object) {
    const [method, url] = endpoint.split(' ');
    const headers = { Authorization: `Bearer ${this.token}` };
    const response = await this.httpClient.request({
      method,
      url,
      data,
      headers,
      validateStatus: null,
    });
    return { status: response.status, body: response.data };
  }

  async signIn(email = generateEmail()) {
    await this.sendRequest('POST /auth/start', { email });
    const code = this.inbox.getLatestCode(email.trim().toLowerCase());
    const response = await this.sendRequest('POST /auth/verify', { email, code });
    this.token = response.body.token;
    return { email, code, response };
  }

  async listChanges(cursor = '0') {
    return (await this.sendRequest(`GET /changes?cursor=${cursor}`)).body;
  }
}

export function buildErrorResponse(status: number, code: string, extraFields = {}) {
  return { status, body: { error: { code, message: expect.any(String) }, ...extraFields } };
}

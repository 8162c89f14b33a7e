import { buildProfile, buildScale } from '../../support/builders';
import { generateEmail } from '../backendFixture';
import { buildErrorResponse, type ContractClient } from './ContractClient';

export function describeAccountContract(createClient: () => ContractClient) {
  describe('account', () => {
    let client: ContractClient;

    beforeEach(() => {
      client = createClient();
    });

    it('signs in with a trimmed, lowercased email address', async () => {
      const email = generateEmail();

      const { response } = await client.signIn(` ${email.toUpperCase()} `);

      expect(response.body).toEqual({
        token: expect.any(String),
        account: {
          id: expect.any(String),
          authSubject: email,
          createdAt: expect.any(String),
          pairedScaleId: null,
        },
      });
    });

    it('refuses an invalid email address', async () => {
      const response = await client.sendRequest('POST /auth/start', { email: 'alex' });

      expect(response).toEqual(buildErrorResponse(400, 'invalid_request'));
    });

    it('accepts a code only once', async () => {
      const { email, code } = await client.signIn();

      const response = await client.sendRequest('POST /auth/verify', { email, code });

      expect(response).toEqual(buildErrorResponse(400, 'invalid_code'));
    });

    it.each(['POST /auth/sign-out', 'DELETE /account'])(
      'revokes the token on %s',
      async (endpoint) => {
        await client.signIn();

        expect(await client.sendRequest(endpoint)).toMatchObject({ status: 204 });
        expect(await client.sendRequest('GET /account')).toEqual(
          buildErrorResponse(401, 'unauthorized'),
        );
      },
    );

    it("hides another account's changes", async () => {
      const profile = buildProfile();
      await client.signIn();
      await client.sendRequest(`PUT /profiles/${profile.id}`, profile);

      await client.signIn();

      expect(await client.listChanges()).toEqual({
        items: [],
        nextCursor: '0',
        hasMore: false,
        latestRevision: 0,
        isCursorLost: false,
      });
    });

    it.each([
      ['PUT /scale', buildScale()],
      [
        'PUT /notification-prefs',
        { reminderOn: true, reminderTime: '06:45', communityOn: false, goalOn: true },
      ],
      ['PUT /health-link', { enabled: true, lastWrittenAt: null }],
    ])('answers a stale %s with the current row', async (endpoint, row) => {
      await client.signIn();
      await client.sendRequest(endpoint, { ...row, baseRevision: 0 });

      const response = await client.sendRequest(endpoint, { ...row, baseRevision: 0 });

      const current = { ...row, revision: 1 };
      expect(response).toEqual(buildErrorResponse(412, 'revision_conflict', { current }));
    });

    it('pairs a scale again after unpairing', async () => {
      await client.signIn();
      await client.sendRequest('PUT /scale', buildScale());
      await client.sendRequest('DELETE /scale');

      const response = await client.sendRequest('PUT /scale', { ...buildScale(), baseRevision: 1 });

      expect(response).toEqual({ status: 200, body: { ...buildScale(), revision: 3 } });
    });
  });
}

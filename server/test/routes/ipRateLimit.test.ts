import { it } from 'vitest';
import { generateEmail } from '../support/fixtures.js';
import { startTestServer } from '../support/testServer.js';

const { anonymousClient } = await startTestServer(() => ({
  AUTH_IP_RATE_LIMIT: '1',
  TRUST_PROXY: '1',
}));

function startSignIn(forwardedFor: string) {
  return anonymousClient
    .post('/auth/start')
    .set('X-Forwarded-For', forwardedFor)
    .send({ email: generateEmail() });
}

it('returns 429 with Retry-After when an IP address exceeds AUTH_IP_RATE_LIMIT', async () => {
  await startSignIn('192.0.2.1').expect(204);

  await startSignIn('192.0.2.1').expect(429).expect('Retry-After', /^\d+$/);
});

it('counts each IPv4 address separately', async () => {
  await startSignIn('192.0.2.2').expect(204);

  await startSignIn('192.0.2.3').expect(204);
});

it('counts the addresses of one IPv6 /64 prefix together', async () => {
  await startSignIn('2001:db8::1').expect(204);

  await startSignIn('2001:db8::2').expect(429);
});

it('ignores forwarded addresses beyond TRUST_PROXY hops', async () => {
  await startSignIn('192.0.2.4').expect(204);

  await startSignIn('192.0.2.5, 192.0.2.4').expect(429);
});

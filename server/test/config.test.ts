import { expect, it } from 'vitest';
import { loadConfig } from '../src/config.js';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/kinscale',
  SMTP_URL: 'smtp://localhost:1025',
  MAIL_FROM: 'Kinscale <sign-in@kinscale.example>',
  AUTH_CODE_SECRET: 'x'.repeat(32),
};

it('listens on loopback and trusts no proxy by default', () => {
  expect(loadConfig(ENVIRONMENT)).toMatchObject({ HOST: '127.0.0.1', TRUST_PROXY: 0 });
});

it.each(Object.keys(ENVIRONMENT))('names %s if it is missing', (name) => {
  expect(() => loadConfig({ ...ENVIRONMENT, [name]: undefined })).toThrow(name);
});

it.each([
  ['DATABASE_URL', 'mysql://localhost/kinscale'],
  ['AUTH_CODE_SECRET', 'short'],
  ['PORT', '70000'],
  ['TRUST_PROXY', 'true'],
])('rejects %s=%s', (name, value) => {
  expect(() => loadConfig({ ...ENVIRONMENT, [name]: value })).toThrow(name);
});

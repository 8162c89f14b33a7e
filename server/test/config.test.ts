import { expect, it } from 'vitest';
import { loadConfig } from '../src/config.js';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/kinscale',
  SMTP_URL: 'smtp://localhost:1025',
  MAIL_FROM: 'Kinscale <sign-in@kinscale.example>',
  AUTH_CODE_SECRET: 'x'.repeat(32),
};

it('listens on loopback by default', () => {
  expect(loadConfig(ENVIRONMENT).HOST).toBe('127.0.0.1');
});

it('trusts no proxy by default', () => {
  expect(loadConfig(ENVIRONMENT).TRUST_PROXY).toBe(0);
});

it('requires EXPO_ACCESS_TOKEN in production', () => {
  expect(() => loadConfig({ ...ENVIRONMENT, NODE_ENV: 'production' })).toThrow('EXPO_ACCESS_TOKEN');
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

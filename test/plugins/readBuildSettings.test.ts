import { readBuildSettings } from '../../plugins/readBuildSettings';

const RELEASE_ENVIRONMENT = {
  EXPO_PUBLIC_API_URL: 'https://api.kinscale.example',
  EXPO_PUBLIC_SUPPORT_EMAIL: 'support@kinscale.example',
};
const DEVELOPMENT_ENVIRONMENT = {
  APP_VARIANT: 'development',
  EXPO_PUBLIC_API_URL: 'http://127.0.0.1:3001/api',
};

it('accepts a release without push credentials', () => {
  expect(readBuildSettings(RELEASE_ENVIRONMENT)).toEqual(RELEASE_ENVIRONMENT);
});

it.each([
  ['EXPO_PUBLIC_API_URL', undefined],
  ['EXPO_PUBLIC_API_URL', 'http://api.kinscale.example'],
  ['EXPO_PUBLIC_API_URL', 'api.kinscale.example'],
  ['EXPO_PUBLIC_API_URL', 'https://api.kinscale.example/'],
  ['EXPO_PUBLIC_SUPPORT_EMAIL', undefined],
  ['EXPO_PUBLIC_SUPPORT_EMAIL', 'support'],
  ['EXPO_PROJECT_ID', 'kinscale'],
])('refuses a release in which %s is %s', (name, value) => {
  expect(() => readBuildSettings({ ...RELEASE_ENVIRONMENT, [name]: value })).toThrow(
    `${name} must`,
  );
});

it('treats an empty variable as unset', () => {
  expect(readBuildSettings({ ...RELEASE_ENVIRONMENT, EXPO_PROJECT_ID: '' })).toEqual(
    RELEASE_ENVIRONMENT,
  );
});

it('accepts an HTTP address in the development variant', () => {
  expect(readBuildSettings(DEVELOPMENT_ENVIRONMENT).EXPO_PUBLIC_API_URL).toBe(
    'http://127.0.0.1:3001/api',
  );
});

it('requires no variable in the development variant', () => {
  expect(readBuildSettings({ APP_VARIANT: 'development' })).toEqual({});
});

it('applies the release rules to a production bundle of the development variant', () => {
  expect(() => readBuildSettings({ ...DEVELOPMENT_ENVIRONMENT, NODE_ENV: 'production' })).toThrow(
    'EXPO_PUBLIC_API_URL must be an HTTPS URL',
  );
});

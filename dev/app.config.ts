import type { ExpoConfig } from 'expo/config';

import { version } from '../package.json';

const config: ExpoConfig = {
  name: 'Kinscale',
  slug: 'kinscale',
  scheme: 'kinscale',
  version,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  web: { favicon: '../assets/icon.png' },
};

export default config;

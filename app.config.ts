import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'health.smartscale.kinscale';
const BRAND_COLOR = '#0B4F5C';

const config: ExpoConfig = {
  name: 'Kinscale',
  slug: 'kinscale',
  scheme: 'kinscale',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: BRAND_COLOR },
    ],
    [
      'react-native-ble-plx',
      {
        neverForLocation: true,
        bluetoothAlwaysPermission: 'Kinscale uses Bluetooth to receive readings from your scale.',
      },
    ],
  ],
};

export default config;

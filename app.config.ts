// Expo compiles only this file; tsx lets it import the TypeScript modules in plugins/.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { BLOCKED_PERMISSIONS } from './plugins/blockedPermissions';
import { readBuildSettings } from './plugins/readBuildSettings';
import { withPrivacyPolicyActivity } from './plugins/withPrivacyPolicyActivity';

const APPLICATION_ID = 'health.smartscale.kinscale';
const BRAND_COLOR = '#0B4F5C';

const settings = readBuildSettings(process.env);

const config: ExpoConfig = {
  name: 'Kinscale',
  slug: 'kinscale',
  scheme: 'kinscale',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    allowBackup: false,
    permissions: [
      'android.permission.health.WRITE_WEIGHT',
      'android.permission.health.WRITE_BODY_FAT',
    ],
    blockedPermissions: BLOCKED_PERMISSIONS,
    googleServicesFile: settings.GOOGLE_SERVICES_JSON,
  },
  extra: { eas: { projectId: settings.EXPO_PROJECT_ID } },
  plugins: [
    [
      'expo-build-properties',
      {
        // Health Connect's client library requires API level 26.
        android: { minSdkVersion: 26 },
        // An app built with the iOS 27 SDK terminates at launch without the scene lifecycle.
        ios: { enableSceneSupport: true },
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: BRAND_COLOR },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    // Its backup rules also exclude the databases from Android's device-to-device transfer.
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Kinscale uses the camera when you take a photo for a profile or a post.',
        photosPermission: 'Kinscale uses the photos that you choose for a profile or a post.',
        microphonePermission: false,
      },
    ],
    [
      'react-native-ble-plx',
      {
        neverForLocation: true,
        bluetoothAlwaysPermission: 'Kinscale uses Bluetooth to receive readings from your scale.',
      },
    ],
    [
      '@kingstinct/react-native-healthkit',
      {
        NSHealthUpdateUsageDescription:
          'Kinscale saves your weight and body fat to Health after each weigh-in.',
        NSHealthShareUsageDescription:
          'Kinscale only saves your weigh-ins to Health. It doesn’t read your health data.',
        background: false,
      },
    ],
  ],
};

export default withPrivacyPolicyActivity(config);

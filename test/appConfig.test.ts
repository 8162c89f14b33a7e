import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const PROJECT_ID = '0b9f6c1e-52f3-4d0a-9a55-3f1c2d4e5a6b';

/** Runs the config plugins without writing files. Reads neither `.env` nor the shell's settings. */
function introspectConfig(variables: Record<string, string>) {
  const args = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const output = execFileSync(process.execPath, args, {
    cwd: PROJECT_DIRECTORY,
    env: {
      PATH: process.env.PATH,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      ...variables,
    },
    encoding: 'utf8',
    stdio: 'pipe',
  });
  return JSON.parse(output);
}

const config = introspectConfig({
  EXPO_PUBLIC_API_URL: 'https://api.kinscale.example',
  EXPO_PUBLIC_SUPPORT_EMAIL: 'support@kinscale.example',
  EXPO_PROJECT_ID: PROJECT_ID,
  GOOGLE_SERVICES_JSON: './google-services.json',
});
const { android, ios } = config._internal.modResults;

it('refuses a build without an API address', () => {
  expect(() => introspectConfig({})).toThrow('EXPO_PUBLIC_API_URL must be an HTTPS URL');
});

it('uses one application id on both platforms', () => {
  expect(config.android.package).toBe('health.smartscale.kinscale');
  expect(config.ios.bundleIdentifier).toBe('health.smartscale.kinscale');
});

it('refers to an existing icon, adaptive icon, splash image and notification icon', () => {
  const assetPaths = [...new Set(JSON.stringify(config).match(/\.\/assets\/[\w.-]+/g))];

  expect(
    assetPaths.filter((assetPath) => existsSync(path.join(PROJECT_DIRECTORY, assetPath))),
  ).toHaveLength(4);
});

it('takes the push settings from the environment', () => {
  expect(config.extra.eas.projectId).toBe(PROJECT_ID);
  expect(config.android.googleServicesFile).toBe('./google-services.json');
});

describe('Android', () => {
  const { manifest } = android.manifest;
  const [application] = manifest.application;
  const permissions = [...manifest['uses-permission'], ...manifest['uses-permission-sdk-23']].map(
    (element) => element.$,
  );

  function findPermission(name: string) {
    return permissions.find(
      (permission) => permission['android:name'] === `android.permission.${name}`,
    );
  }

  function findIntentHandlers(action: string) {
    return [...application.activity, ...application['activity-alias']]
      .filter((element) => JSON.stringify(element['intent-filter']).includes(action))
      .map((element) => element.$);
  }

  it('declares only the permissions in use', () => {
    const names = permissions
      .filter((permission) => permission['tools:node'] !== 'remove')
      .map((permission) => permission['android:name'].replace('android.permission.', ''));

    expect(names.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'INTERNET',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
      'health.WRITE_BODY_FAT',
      'health.WRITE_WEIGHT',
    ]);
  });

  it.each(['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW', 'READ_EXTERNAL_STORAGE', 'USE_BIOMETRIC'])(
    'removes %s from the merged manifest',
    (name) => {
      expect(findPermission(name)['tools:node']).toBe('remove');
    },
  );

  it.each(['CAMERA', 'POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED'])(
    'does not remove %s, which a library declares',
    (name) => {
      expect(findPermission(name)).toBeUndefined();
    },
  );

  it('scans without location from API level 31', () => {
    expect(findPermission('BLUETOOTH_SCAN')['android:usesPermissionFlags']).toBe(
      'neverForLocation',
    );
    expect(findPermission('ACCESS_FINE_LOCATION')['android:maxSdkVersion']).toBe('30');
    expect(findPermission('ACCESS_COARSE_LOCATION')['android:maxSdkVersion']).toBe('30');
  });

  it('requires API level 26', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'android.minSdkVersion',
      value: '26',
    });
  });

  it('excludes the databases from backup and device transfer', () => {
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });

  it('opens the privacy policy for Health Connect on Android 13 and older', () => {
    expect(findIntentHandlers('androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE')).toEqual([
      { 'android:name': '.PrivacyPolicyActivity', 'android:exported': 'true' },
    ]);
  });

  it('opens the privacy policy for Health Connect on Android 14 and newer', () => {
    expect(findIntentHandlers('android.intent.action.VIEW_PERMISSION_USAGE')).toMatchObject([
      {
        'android:targetActivity': '.PrivacyPolicyActivity',
        'android:permission': 'android.permission.START_VIEW_PERMISSION_USAGE',
      },
    ]);
  });
});

describe('iOS', () => {
  it('has a specific usage text for each permission in use and no other', () => {
    const usageTexts = Object.entries(ios.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(usageTexts)).toEqual({
      NSBluetoothAlwaysUsageDescription: expect.stringContaining('readings from your scale'),
      NSCameraUsageDescription: expect.stringContaining('for a profile or a post'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('for a profile or a post'),
      NSHealthUpdateUsageDescription: expect.stringContaining('weight and body fat'),
      NSHealthShareUsageDescription: expect.stringContaining('doesn’t read'),
      // A build phase of expo-dev-launcher deletes this key from release builds.
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    });
  });

  it('has only the push and HealthKit entitlements', () => {
    expect(Object.keys(ios.entitlements).sort()).toEqual([
      'aps-environment',
      'com.apple.developer.healthkit',
    ]);
  });

  it('adopts the scene lifecycle', () => {
    expect(ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
    });
  });

  it('has no background mode', () => {
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });

  it('allows cleartext traffic on the local network only', () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });
});

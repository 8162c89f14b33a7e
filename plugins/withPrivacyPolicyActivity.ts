import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';

import { PRIVACY_POLICY } from '../src/constants/legal/privacyPolicy';
import { ACTIVITY_CLASS_NAME, renderActivityFiles } from './privacyPolicyActivityFiles';

const ACTIVITY_NAME = `.${ACTIVITY_CLASS_NAME}`;

/** Health Connect starts this activity on Android 13 and older. */
const ACTIVITY = {
  $: { 'android:name': ACTIVITY_NAME, 'android:exported': 'true' as const },
  'intent-filter': [
    { action: [{ $: { 'android:name': 'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE' } }] },
  ],
};

/** Health Connect starts this alias on Android 14 and newer. */
const ACTIVITY_ALIAS = {
  $: {
    'android:name': '.ViewPermissionUsageActivity',
    'android:exported': 'true' as const,
    'android:targetActivity': ACTIVITY_NAME,
    'android:permission': 'android.permission.START_VIEW_PERMISSION_USAGE',
  },
  'intent-filter': [
    {
      action: [{ $: { 'android:name': 'android.intent.action.VIEW_PERMISSION_USAGE' } }],
      category: [{ $: { 'android:name': 'android.intent.category.HEALTH_PERMISSIONS' } }],
    },
  ],
};

/** Replaces an element of the same name, because prebuild also runs on an existing project. */
function upsertElement<Element extends { $?: { 'android:name': string } }>(
  elements: Element[] | undefined,
  element: Element,
): Element[] {
  const name = element.$?.['android:name'];
  return [...(elements ?? []).filter((other) => other.$?.['android:name'] !== name), element];
}

const withManifestEntries: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    // Android requires an alias to follow its target activity in the manifest.
    application.activity = upsertElement(application.activity, ACTIVITY);
    application['activity-alias'] = upsertElement(application['activity-alias'], ACTIVITY_ALIAS);
    return modConfig;
  });

const withActivityFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const packageName = modConfig.android?.package;
      if (!packageName) throw new Error('android.package must be set in app.config.ts');

      const files = renderActivityFiles(packageName, PRIVACY_POLICY);
      for (const [relativePath, content] of Object.entries(files)) {
        const filePath = path.join(
          modConfig.modRequest.platformProjectRoot,
          'app/src/main',
          relativePath,
        );
        await mkdir(path.dirname(filePath), { recursive: true });
        await writeFile(filePath, content);
      }
      return modConfig;
    },
  ]);

/**
 * Shows the app's privacy policy for the link in Health Connect's permission dialog. Replaces the
 * plugin of react-native-health-connect, whose only effect is to point that link at MainActivity.
 */
export const withPrivacyPolicyActivity: ConfigPlugin = (config) =>
  withActivityFiles(withManifestEntries(config));

import { mkdir, readdir, readFile, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PROJECT_DIRECTORY, runExpo } from './expoCli';
import { runScript } from './runScript';

const PLATFORMS = ['android', 'ios'] as const;
const MAX_BUNDLE_BYTES = 5_000_000;
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|test|e2e|bench)\//;
const APP_SOURCE_PATTERN = /^\/?src\/App\.tsx$/;
/** Importing the other platform's health library could crash the app at launch. */
const FORBIDDEN_PACKAGES = {
  android: 'react-native-healthkit',
  ios: 'react-native-health-connect',
};

async function checkBundle(platform: (typeof PLATFORMS)[number]): Promise<void> {
  const bundleDirectory = path.join(PROJECT_DIRECTORY, 'dist/_expo/static/js', platform);
  const bundleName = (await readdir(bundleDirectory)).find((name) => name.endsWith('.hbc'));
  if (bundleName === undefined) throw new Error(`${bundleDirectory} contains no Hermes bundle`);

  const bundlePath = path.join(bundleDirectory, bundleName);
  const { sources } = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  // Guards against a change of path format, which would make the next check pass trivially.
  if (!sources.some((source) => APP_SOURCE_PATTERN.test(source))) {
    throw new Error(`The ${platform} source map does not list src/App.tsx`);
  }
  const forbiddenSources = sources.filter(
    (source) =>
      FORBIDDEN_SOURCE_PATTERN.test(source) || source.includes(FORBIDDEN_PACKAGES[platform]),
  );
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  const { size: sizeBytes } = await stat(bundlePath);
  if (sizeBytes > MAX_BUNDLE_BYTES) {
    throw new Error(
      `The ${platform} bundle must have at most ${MAX_BUNDLE_BYTES} bytes, received ${sizeBytes}`,
    );
  }
  console.log(`${platform}: ${sizeBytes} bytes, no development code`);
}

runScript(async () => {
  // Metro caches inlined variables in TMPDIR, where a later release build could reuse the examples.
  const cacheDirectory = path.join(tmpdir(), 'kinscale-bundle-check');
  await mkdir(cacheDirectory, { recursive: true });

  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  await runExpo(PROJECT_DIRECTORY, ['export', ...platformArgs, '--source-maps'], {
    TMPDIR: cacheDirectory,
    EXPO_PUBLIC_API_URL: 'https://api.kinscale.example',
    EXPO_PUBLIC_SUPPORT_EMAIL: 'support@kinscale.example',
  });
  for (const platform of PLATFORMS) await checkBundle(platform);
});

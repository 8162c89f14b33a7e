import { readFile, stat } from 'node:fs/promises';

import {
  exportProductionBundles,
  findBundlePath,
  MAX_BUNDLE_BYTES,
  PLATFORMS,
  type Platform,
} from './productionBundles';
import { runScript } from './runScript';

const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|test|e2e|bench)\//;
const APP_SOURCE_PATTERN = /^\/?src\/App\.tsx$/;
/** Importing the other platform's health library could crash the app at launch. */
const FORBIDDEN_PACKAGES = {
  android: 'react-native-healthkit',
  ios: 'react-native-health-connect',
};

async function checkBundle(platform: Platform): Promise<void> {
  const bundlePath = await findBundlePath(platform);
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
  await exportProductionBundles();
  for (const platform of PLATFORMS) await checkBundle(platform);
});

import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { PROJECT_DIRECTORY, runExpo } from './expoCli';
import { runScript } from './runScript';

const PLATFORMS = ['android', 'ios'];
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|test|e2e|bench)\//;
const APP_SOURCE_PATTERN = /^\/?src\/App\.tsx$/;

async function checkBundle(platform: string): Promise<void> {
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
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  console.log(`${platform}: ${(await stat(bundlePath)).size} bytes, no development code`);
}

runScript(async () => {
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  await runExpo(PROJECT_DIRECTORY, ['export', ...platformArgs, '--source-maps'], {
    EXPO_PUBLIC_API_URL: 'https://api.kinscale.example',
    EXPO_PUBLIC_SUPPORT_EMAIL: 'support@kinscale.example',
  });
  for (const platform of PLATFORMS) await checkBundle(platform);
});

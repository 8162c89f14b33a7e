import { mkdir, readdir } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { DEV_SUPPORT_EMAIL } from '../supportEmail';
import { PROJECT_DIRECTORY, runExpo } from './expoCli';

export const PLATFORMS = ['android', 'ios'] as const;
export const MAX_BUNDLE_BYTES = 5_000_000;

export type Platform = (typeof PLATFORMS)[number];

/** Builds the Hermes bundle and source map of the production entry for each platform. */
export async function exportProductionBundles(): Promise<void> {
  // Metro caches inlined variables in TMPDIR, where a later release build could reuse the examples.
  const cacheDirectory = path.join(tmpdir(), 'kinscale-bundle-check');
  await mkdir(cacheDirectory, { recursive: true });

  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  await runExpo(PROJECT_DIRECTORY, ['export', ...platformArgs, '--source-maps'], {
    TMPDIR: cacheDirectory,
    EXPO_PUBLIC_API_URL: 'https://api.kinscale.example',
    EXPO_PUBLIC_SUPPORT_EMAIL: DEV_SUPPORT_EMAIL,
  });
}

export async function findBundlePath(platform: Platform): Promise<string> {
  const bundleDirectory = path.join(PROJECT_DIRECTORY, 'dist/_expo/static/js', platform);
  const bundleName = (await readdir(bundleDirectory)).find((name) => name.endsWith('.hbc'));
  if (bundleName === undefined) throw new Error(`${bundleDirectory} contains no Hermes bundle`);
  return path.join(bundleDirectory, bundleName);
}

import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromiumPath(): string {
  const paths = COMMAND_NAMES.map((name) => which.sync(name, { nothrow: true }));
  const chromiumPath = process.env.CHROMIUM_PATH ?? paths.find((path) => path !== null);
  if (!chromiumPath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return chromiumPath;
}

export function getChromiumLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromiumPath(),
    // Resolves no host name, so the browser connects to loopback only.
    args: [
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      '--disable-gpu',
    ],
  };
}

import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const DEV_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev');

type Environment = Record<string, string>;

/** Starts the Expo CLI without telemetry and without requests to Expo's servers. */
export function spawnExpo(
  workingDirectory: string,
  args: string[],
  env: Environment = {},
): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: workingDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    stdio: 'inherit',
  });
}

export async function runExpo(
  workingDirectory: string,
  args: string[],
  env?: Environment,
): Promise<void> {
  const child = spawnExpo(workingDirectory, args, env);
  await once(child, 'exit');
  if (child.exitCode !== 0)
    throw new Error(`expo ${args.join(' ')} exited with code ${child.exitCode}`);
}

/** Builds the dev entry for the browser and returns the output directory. */
export async function exportDevEntry(): Promise<string> {
  await runExpo(DEV_DIRECTORY, ['export', '--platform', 'web']);
  return path.join(DEV_DIRECTORY, 'dist');
}

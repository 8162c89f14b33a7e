import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Sequelize } from 'sequelize';
import { afterAll } from 'vitest';
import { runCommand } from '../../src/cli/operator/runCommand.js';

/** Runs operator commands in a temporary directory that exists until the test file ends. */
export async function setUpOperator(database: Sequelize) {
  const workingDirectory = await mkdtemp(path.join(tmpdir(), 'kinscale-operator-'));
  afterAll(() => rm(workingDirectory, { recursive: true }));
  return {
    workingDirectory,
    runOperator: (...commandLine: string[]) =>
      runCommand({ database, workingDirectory }, commandLine),
  };
}

import { ConnectionError } from 'sequelize';
import { CommandError } from './operator/commandError.js';

/** Prints an expected failure without a stack trace and sets the exit code. Rethrows any other. */
export function reportFailure(error: unknown): void {
  if (error instanceof ConnectionError) {
    console.error(`Cannot connect to PostgreSQL at DATABASE_URL: ${error.message || error.name}`);
  } else if (error instanceof CommandError) {
    console.error(error.message);
  } else {
    throw error;
  }
  process.exitCode = 1;
}

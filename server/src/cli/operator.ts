import { loadDatabaseUrl } from '../config.js';
import { createDatabase } from '../database.js';
import { runCommand } from './operator/runCommand.js';
import { reportFailure } from './reportFailure.js';

const database = createDatabase(loadDatabaseUrl(process.env));
// npm runs a script in the package's directory and stores the caller's directory in INIT_CWD.
const workingDirectory = process.env.INIT_CWD ?? process.cwd();

try {
  console.log(await runCommand({ database, workingDirectory }, process.argv.slice(2)));
} catch (error) {
  reportFailure(error);
} finally {
  await database.close();
}

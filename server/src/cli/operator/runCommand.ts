import { idSchema } from '../../schemas/common.js';
import { CommandError } from './commandError.js';
import { COMMANDS, type CommandContext } from './commands.js';

const USAGE = [
  'Usage: npm run operator -- COMMAND',
  ...COMMANDS.map(({ name, parameter = '' }) => `  ${name} ${parameter}`.trimEnd()),
].join('\n');

function parseId(parameter: string, argument: string): string {
  const { data: id } = idSchema.safeParse(argument);
  if (!id) throw new CommandError(`${parameter} must be a UUID, received "${argument}".`);
  return id;
}

/** Returns the text to print, or throws `CommandError`. */
export async function runCommand(
  context: CommandContext,
  [name, ...commandArguments]: string[],
): Promise<string> {
  const command = COMMANDS.find((candidate) => candidate.name === name);
  const expectedArgumentCount = command?.parameter ? 1 : 0;
  if (!command || commandArguments.length !== expectedArgumentCount) throw new CommandError(USAGE);

  const { parameter } = command;
  const [argument = ''] = commandArguments;
  const isId = parameter === 'POST_ID' || parameter === 'ACCOUNT_ID';
  return command.run(context, isId ? parseId(parameter, argument) : argument);
}

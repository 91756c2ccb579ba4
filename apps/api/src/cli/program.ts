import { Command, InvalidArgumentError, Option } from 'commander';
import type { OperatorCommand } from '../core/operator-command';
import { Refusal } from '../core/refusal';
import { SettingsError } from '../core/settings';
import { OPERATOR_COMMANDS } from './commands';
import { Failure } from './failure';
import { DEFAULT_DATA_DIR } from './local/data-folder';
import { runLocal } from './local/run-local';
import { runOperatorCommand } from './run-operator-command';
import { runServe } from './serve/run-serve';

const DEFAULT_PORT = 3000;

export async function runProgram(argv: string[]): Promise<void> {
  const program = new Command('vpr').description('The Verified Powerlifting Rankings server.');

  program
    .command('local')
    .description('run on this computer, with the database and videos in a folder')
    .option('--data <dir>', 'the data folder', DEFAULT_DATA_DIR)
    .addOption(portOption())
    .option('--host <host>', 'the address to listen on', '127.0.0.1')
    .option('--empty', 'start a new folder without sample data')
    .action(runLocal);

  program
    .command('serve')
    .description('run in production, on the PostgreSQL of DATABASE_URL')
    .addOption(portOption())
    .addOption(new Option('--host <host>', 'the address to listen on').default('0.0.0.0'))
    .action(runServe);

  for (const command of OPERATOR_COMMANDS) addOperatorCommand(program, command);

  try {
    await program.parseAsync(argv);
  } catch (error) {
    const isPlain = [Failure, Refusal, SettingsError].some((kind) => error instanceof kind);
    if (!isPlain) throw error;
    program.error((error as Error).message);
  }
}

function portOption(): Option {
  return new Option('--port <port>', 'the port to listen on')
    .env('PORT')
    .default(DEFAULT_PORT)
    .argParser((typed) => {
      if (/^\d+$/.test(typed) && Number(typed) <= 65_535) return Number(typed);
      throw new InvalidArgumentError('A port is a whole number up to 65535.');
    });
}

function addOperatorCommand(program: Command, definition: OperatorCommand): void {
  const command = definition.name
    .split(' ')
    .reduce(
      (parent, word) =>
        parent.commands.find((child) => child.name() === word) ?? parent.command(word),
      program,
    );
  if (command.parent && command.parent !== program) {
    command.parent.summary(command.parent.commands.map((child) => child.name()).join(', '));
  }
  if (definition.args) command.arguments(definition.args);
  for (const { flags, description, required = false } of definition.options ?? []) {
    command.addOption(new Option(flags, description).makeOptionMandatory(required));
  }
  command
    .description(definition.description)
    .option('--data <dir>', `a local data folder (default: DATABASE_URL, else ${DEFAULT_DATA_DIR})`)
    .action(async () => {
      const input = { args: command.args, options: command.opts() };
      console.log(await runOperatorCommand(definition, input));
    });
}

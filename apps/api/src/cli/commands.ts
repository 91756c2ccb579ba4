import type { OperatorCommand } from '../core/operator-command';
import { accountCommands } from '../modules/accounts/accounts.commands';
import { judgingCommands } from '../modules/judging/judging.commands';
import { clockCommand } from './local/clock-command';

export const OPERATOR_COMMANDS: OperatorCommand[] = [
  // In the order that `vpr --help` lists them.
  ...accountCommands,
  ...judgingCommands,
  clockCommand,
];

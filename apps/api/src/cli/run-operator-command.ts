import type { CommandInput, OperatorCommand } from '../core/operator-command';
import { sendCommand } from './local/control';
import { DataFolder, DEFAULT_DATA_DIR } from './local/data-folder';
import { FolderInUse } from './local/folder-lock';
import { withLocalApp } from './local/local-app';
import { withProductionData } from './serve/production-app';

export async function runOperatorCommand(
  command: OperatorCommand,
  input: CommandInput,
): Promise<string> {
  const { data } = input.options;
  if (!data && process.env.DATABASE_URL) {
    return withProductionData((app) => command.run(app, input));
  }
  const folder = DataFolder.existing(data ?? DEFAULT_DATA_DIR);
  try {
    return await withLocalApp(folder, (app) => command.run(app, input));
  } catch (error) {
    if (!(error instanceof FolderInUse) || !error.holder) throw error;
    return sendCommand(error.holder, { name: command.name, input });
  }
}

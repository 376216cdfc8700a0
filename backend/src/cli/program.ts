import { Command } from 'commander';
import { registerAfterRestoreCommand } from './after-restore-command';
import { registerEldatCommands } from './eldat-commands';
import { registerJobCommands } from './job-commands';
import { registerMasterDataCommands } from './master-data-commands';
import { registerMigrateCommand } from './migrate-command';
import { registerPeopleCommands } from './people-commands';

export function createProgram(): Command {
  const program = new Command('npm run hub --')
    .description("The operator's commands for a Stammweg hub.")
    .showHelpAfterError('Add --help to see the usage.');
  registerMigrateCommand(program);
  registerMasterDataCommands(program);
  registerPeopleCommands(program);
  registerEldatCommands(program);
  registerJobCommands(program);
  registerAfterRestoreCommand(program);
  return program;
}

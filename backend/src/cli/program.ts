import { Command } from 'commander';
import { registerAfterRestoreCommand } from './after-restore-command';
import { registerMigrateCommand } from './migrate-command';

export function createProgram(): Command {
  const program = new Command('npm run hub --')
    .description("The operator's commands for a Stammweg hub.")
    .showHelpAfterError('Add --help to see the usage.');
  registerMigrateCommand(program);
  registerAfterRestoreCommand(program);
  return program;
}

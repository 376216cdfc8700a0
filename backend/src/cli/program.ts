import { Command } from 'commander';
import { registerMigrateCommand } from './migrate-command';

export function createProgram(): Command {
  const program = new Command('npm run hub --')
    .description("The operator's commands for a Stammweg hub.")
    .showHelpAfterError('Add --help to see the usage.');
  registerMigrateCommand(program);
  return program;
}

import type { Command } from 'commander';
import { OperatorError } from '../common/errors';
import {
  changeEmail,
  deactivateUser,
  inviteNewUsers,
  inviteUsers,
  reactivateUser,
} from '../people/access-service';
import { erasePersonalData, exportPersonalData } from '../people/personal-data-service';
import { runWithDatabase } from './with-database';
import { writeOutput } from './write-output';

function registerAccessCommands(program: Command): void {
  program
    .command('invite')
    .description('e-mail a code with which a user sets their password')
    .argument('[emails...]', 'the users to invite')
    .option('--all', 'invite every user who has neither a password nor a valid or queued invitation', false)
    .action(async (emails: string[], { all }: { all: boolean }) => {
      const hasEmails = emails.length > 0;
      if (all === hasEmails) throw new OperatorError('Give either e-mail addresses or --all.');
      const invited = await runWithDatabase((database) =>
        all ? inviteNewUsers(database) : inviteUsers(database, emails),
      );
      for (const email of invited) console.log(email);
      console.log(`Invitations queued: ${invited.length}. The running hub sends them.`);
    });

  program
    .command('deactivate <email>')
    .description("end a user's access at their next request")
    .action(async (email: string) => {
      await runWithDatabase((database) => deactivateUser(database, email));
      console.log(`Deactivated ${email}.`);
    });

  program
    .command('reactivate <email>')
    .description('let a deactivated user sign in again')
    .action(async (email: string) => {
      await runWithDatabase((database) => reactivateUser(database, email));
      console.log(`Reactivated ${email}.`);
    });

  program
    .command('change-email <email> <new-email>')
    .description('change the address with which a user signs in')
    .action(async (email: string, newEmail: string) => {
      await runWithDatabase((database) => changeEmail(database, email, newEmail));
      console.log(`Changed ${email} to ${newEmail}.`);
    });
}

function registerPersonalDataCommands(program: Command): void {
  program
    .command('export-person <email> [file]')
    .description("write a user's personal data as JSON")
    .action(async (email: string, file: string | undefined) => {
      const data = await runWithDatabase((database) => exportPersonalData(database, email));
      await writeOutput(file, `${JSON.stringify(data, null, 2)}\n`);
    });

  program
    .command('erase-person <email>')
    .description("anonymise a user's account and records for good")
    .option('--confirm', 'confirm that this cannot be undone', false)
    .action(async (email: string, { confirm }: { confirm: boolean }) => {
      if (!confirm) throw new OperatorError(`Erasing ${email} cannot be undone. Add --confirm to proceed.`);
      const orderCount = await runWithDatabase((database, settings) =>
        erasePersonalData({ database, settings }, email),
      );
      console.log(`Erased ${email}. Orders anonymised: ${orderCount}. Issued documents stay as they are.`);
    });
}

export function registerPeopleCommands(program: Command): void {
  registerAccessCommands(program);
  registerPersonalDataCommands(program);
}

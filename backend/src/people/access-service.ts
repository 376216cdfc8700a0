import { emailSchema } from '@stammweg/domain';
import { findAccount } from '../auth/account-repository';
import { deleteSignInCodes } from '../auth/sign-in-code-repository';
import { queueSignInCodes, sendSignInCodeJob } from '../auth/sign-in-code-service';
import type { Database, Transaction } from '../common/database';
import { OperatorError } from '../common/errors';
import { lockMasterClock } from '../master/master-clock-repository';
import { saveMasterData } from '../master/master-save-service';
import { findUserRecord, listUninvitedEmails, type UserRecord } from './person-repository';

function parseEmail(text: string): string {
  const result = emailSchema.safeParse(text);
  if (!result.success) throw new OperatorError(`${text} is not an e-mail address.`);
  return result.data;
}

export async function requireUser(database: Database, email: string): Promise<UserRecord> {
  const user = await findUserRecord(database, parseEmail(email));
  if (!user) throw new OperatorError(`No user has the e-mail address ${email}.`);
  return user;
}

/** Runs `update` in a transaction that holds the master clock, so that `user` cannot change meanwhile. */
export function runWithLockedUser<Result>(
  database: Database,
  email: string,
  update: (transaction: Transaction, user: UserRecord) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async (transaction) => {
    await lockMasterClock(transaction);
    // Saving the hash again could undo a concurrent password change.
    const { passwordHash, ...user } = await requireUser(transaction, email);
    return update(transaction, user);
  });
}

/** Returns the invited addresses. Invites nobody if one of `emails` is unknown or deactivated. */
export async function inviteUsers(database: Database, emails: string[]): Promise<string[]> {
  const addresses = [...new Set(emails.map(parseEmail))];
  for (const email of addresses) {
    await requireUser(database, email);
    if (!(await findAccount(database, email))?.isActive) throw new OperatorError(`${email} is deactivated.`);
  }
  await queueSignInCodes(database, 'invitation', addresses);
  return addresses;
}

export async function inviteNewUsers(database: Database): Promise<string[]> {
  return inviteUsers(database, await listUninvitedEmails(database, sendSignInCodeJob.name));
}

/** Keeps the sessions, so that the user's devices are told of the deactivation and wipe their orders. */
export function deactivateUser(database: Database, email: string): Promise<void> {
  return runWithLockedUser(database, email, async (transaction, user) => {
    await deleteSignInCodes(transaction, user.id);
    await saveMasterData(transaction, { users: [{ ...user, active: false }] });
  });
}

export function reactivateUser(database: Database, email: string): Promise<void> {
  return runWithLockedUser(database, email, async (transaction, user) => {
    await saveMasterData(transaction, { users: [{ ...user, active: true }] });
  });
}

export function changeEmail(database: Database, email: string, newEmail: string): Promise<void> {
  const address = parseEmail(newEmail);
  return runWithLockedUser(database, email, async (transaction, user) => {
    if (await findUserRecord(transaction, address)) throw new OperatorError(`${address} is already in use.`);
    await deleteSignInCodes(transaction, user.id);
    await saveMasterData(transaction, { users: [{ ...user, email: address }] });
  });
}

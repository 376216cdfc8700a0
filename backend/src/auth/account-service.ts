import type { PasswordChangeRequest, PreferencesRequest, SignInRequest, User } from '@stammweg/domain';
import type { Database, Transaction } from '../common/database';
import { HubError } from '../common/errors';
import { limitFailedAttempts } from '../common/rate-limit';
import { findAccount, updateAccount, type Account } from './account-repository';
import { listPasswordFailureLimits } from './auth-rate-limits';
import type { Caller } from './caller';
import { hashPassword, verifyPassword } from './passwords';
import { deleteUserSessions } from './session-repository';
import { deleteSignInCodes } from './sign-in-code-repository';

/** Returns the account if the password is correct. */
export function verifyCredentials(
  database: Database,
  { email, password }: SignInRequest,
  clientAddress: string,
): Promise<Account | undefined> {
  return limitFailedAttempts(database, listPasswordFailureLimits(email, clientAddress), async () => {
    const account = await findAccount(database, email);
    const isCorrect = await verifyPassword(account?.passwordHash ?? null, password);
    return isCorrect ? account : undefined;
  });
}

/** Sets the password, and invalidates the user's sign-in codes and all sessions but `keptSessionId`. */
export async function replaceCredentials(
  transaction: Transaction,
  userId: string,
  passwordHash: string | null,
  keptSessionId?: string,
): Promise<void> {
  await deleteSignInCodes(transaction, userId);
  await updateAccount(transaction, userId, { passwordHash });
  await deleteUserSessions(transaction, userId, keptSessionId);
}

export async function changePassword(
  database: Database,
  { user, sessionId }: Caller,
  request: PasswordChangeRequest,
  clientAddress: string,
): Promise<void> {
  const credentials = { email: user.email, password: request.currentPassword };
  if (!(await verifyCredentials(database, credentials, clientAddress))) {
    // A 401 would make the app refresh its tokens and then sign out.
    throw new HubError('invalidCredentials', { status: 403, field: 'currentPassword' });
  }
  const passwordHash = await hashPassword(request.newPassword);
  await database.transaction((transaction) =>
    replaceCredentials(transaction, user.id, passwordHash, sessionId),
  );
}

export async function savePreferences(
  database: Database,
  user: User,
  preferences: PreferencesRequest,
): Promise<User> {
  await updateAccount(database, user.id, preferences);
  return { ...user, ...preferences };
}

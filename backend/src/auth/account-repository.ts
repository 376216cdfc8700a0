import type { Language, PreferencesRequest } from '@stammweg/domain';
import type { Database } from '../common/database';

export interface Account {
  id: string;
  email: string;
  name: string;
  language: Language;
  /** Null until the user has redeemed an invitation. */
  passwordHash: string | null;
  /** False if the user or the organisation is deactivated. */
  isActive: boolean;
}

export function findAccount(database: Database, email: string): Promise<Account | undefined> {
  return database('users')
    .join('organisations', 'organisations.id', 'users.orgId')
    .where('users.email', email)
    .first(
      'users.id',
      'users.email',
      'users.name',
      'users.language',
      'users.passwordHash',
      database.raw('users.active and organisations.active as is_active'),
    );
}

export async function updateAccount(
  database: Database,
  userId: string,
  fields: PreferencesRequest & { passwordHash?: string | null },
): Promise<void> {
  if (Object.keys(fields).length > 0) await database('users').where('id', userId).update(fields);
}

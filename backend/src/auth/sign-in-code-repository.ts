import { queryRows, type Database, type Transaction } from '../common/database';

export type CodePurpose = 'invitation' | 'reset';

/** Replaces the user's previous code of the same purpose. */
export async function upsertSignInCode(
  database: Database,
  code: { userId: string; purpose: CodePurpose; codeHash: string; expiresAt: Date },
): Promise<void> {
  await database('signInCodes')
    .insert({ ...code, attemptCount: 0 })
    .onConflict(['userId', 'purpose'])
    .merge();
}

/** Counts an attempt on each valid code of the user, and returns whether `codeHash` matches one. */
export async function recordCodeAttempt(
  transaction: Transaction,
  attempt: { email: string; codeHash: string; maxAttempts: number },
): Promise<boolean> {
  const codes = await queryRows<{ isMatch: boolean }>(
    transaction,
    `update sign_in_codes set attempt_count = attempt_count + 1
     where user_id = (select id from users where email = :email)
       and attempt_count < :maxAttempts and expires_at > now()
     returning code_hash = :codeHash as is_match`,
    attempt,
  );
  return codes.some(({ isMatch }) => isMatch);
}

export async function deleteSignInCodes(database: Database, userId: string): Promise<void> {
  await database('signInCodes').where({ userId }).delete();
}

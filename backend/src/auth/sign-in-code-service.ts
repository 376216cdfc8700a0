import { createHmac, randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH, type RedeemCodeRequest, type SessionResponse } from '@stammweg/domain';
import { add } from 'date-fns/add';
import type { Database } from '../common/database';
import { HubError } from '../common/errors';
import type { HubContext } from '../common/hub-context';
import { enqueueJobs, type JobDefinition } from '../common/jobs';
import { consumeRateLimits, limitFailedAttempts } from '../common/rate-limit';
import type { HubSettings } from '../common/settings';
import { MAX_MAIL_ATTEMPTS, sendMail } from '../mail/mail-service';
import { findAccount, type Account } from './account-repository';
import { replaceCredentials } from './account-service';
import { listCodeFailureLimits, listCodeRequestLimits } from './auth-rate-limits';
import { hashPassword } from './passwords';
import { openSession } from './session-service';
import { CODE_LIFETIMES, composeCodeMail } from './sign-in-code-mail';
import { recordCodeAttempt, upsertSignInCode, type CodePurpose } from './sign-in-code-repository';

const MAX_CODE_ATTEMPTS = 5;

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

/** Keyed, because a code is short enough to be recovered from a plain hash in a database dump. */
function hashCode(settings: HubSettings, email: string, code: string): string {
  const digits = code.replace(/[\s-]/g, '');
  return createHmac('sha256', settings.tokenSecret).update(`code:${email}:${digits}`).digest('hex');
}

/** The job generates the code itself, so that it is never stored in clear and is valid from its delivery. */
export const sendSignInCodeJob: JobDefinition<{ email: string; purpose: CodePurpose }> = {
  name: 'sendSignInCode',
  maxAttempts: MAX_MAIL_ATTEMPTS,
  async run(context, { email, purpose }) {
    const { database, settings } = context;
    const account = await findAccount(database, email);
    if (!account?.isActive) return;
    const code = generateCode();
    await upsertSignInCode(database, {
      userId: account.id,
      purpose,
      codeHash: hashCode(settings, email, code),
      expiresAt: add(new Date(), CODE_LIFETIMES[purpose]),
    });
    await sendMail(context, composeCodeMail(account, purpose, code));
  },
};

export function queueSignInCodes(database: Database, purpose: CodePurpose, emails: string[]): Promise<void> {
  const requests = emails.map((email) => ({ payload: { email, purpose }, flags: [email] }));
  return enqueueJobs(database, sendSignInCodeJob, requests);
}

/** Does not look the address up, so neither the response nor its timing reveals whether it exists. */
export async function requestResetCode(
  database: Database,
  email: string,
  clientAddress: string,
): Promise<void> {
  await consumeRateLimits(database, listCodeRequestLimits(email, clientAddress));
  await queueSignInCodes(database, 'reset', [email]);
}

/** Returns undefined for a wrong code instead of throwing, so that the attempt is committed. */
function setPasswordWithCode(
  { database, settings }: HubContext,
  { email, code, password }: RedeemCodeRequest,
): Promise<Account | undefined> {
  const attempt = { email, codeHash: hashCode(settings, email, code), maxAttempts: MAX_CODE_ATTEMPTS };
  return database.transaction(async (transaction) => {
    if (!(await recordCodeAttempt(transaction, attempt))) return undefined;
    const account = await findAccount(transaction, email);
    if (!account?.isActive) return undefined;
    await replaceCredentials(transaction, account.id, await hashPassword(password));
    return account;
  });
}

export async function redeemCode(
  context: HubContext,
  request: RedeemCodeRequest,
  clientAddress: string,
): Promise<SessionResponse> {
  const limits = listCodeFailureLimits(request.email, clientAddress);
  const account = await limitFailedAttempts(context.database, limits, () =>
    setPasswordWithCode(context, request),
  );
  if (!account) throw new HubError('invalidCode', { field: 'code' });
  return openSession(context, account.id, request.deviceId);
}

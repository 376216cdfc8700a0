import { randomUUID } from 'node:crypto';
import type { SessionResponse, SignInRequest, User } from '@stammweg/domain';
import { addDays } from 'date-fns/addDays';
import type { Database } from '../common/database';
import { HubError } from '../common/errors';
import type { HubContext } from '../common/hub-context';
import { verifyCredentials } from './account-service';
import type { Caller } from './caller';
import { deleteSession, extendSession, findSession, insertSession } from './session-repository';
import type { TokenClaims } from './tokens';

/** Counted from the last refresh. */
const SESSION_LIFETIME_DAYS = 90;

function calculateSessionExpiry(): Date {
  return addDays(new Date(), SESSION_LIFETIME_DAYS);
}

export async function loadCaller(database: Database, sessionId: string): Promise<Caller> {
  const session = await findSession(database, sessionId);
  if (session && !session.isAccountActive) throw new HubError('accountDeactivated');
  if (!session || session.isExpired) throw new HubError('unauthenticated');
  return session.caller;
}

function issueTokens(
  { tokens }: Pick<HubContext, 'tokens'>,
  user: User,
  claims: TokenClaims,
): SessionResponse {
  return { accessToken: tokens.access.sign(claims), refreshToken: tokens.refresh.sign(claims), user };
}

export async function authenticateCaller(context: HubContext, accessToken: string): Promise<Caller> {
  const { sessionId } = context.tokens.access.verify(accessToken);
  return loadCaller(context.database, sessionId);
}

export async function openSession(
  context: Pick<HubContext, 'database' | 'tokens'>,
  userId: string,
  deviceId: string = randomUUID(),
): Promise<SessionResponse> {
  const id = randomUUID();
  await insertSession(context.database, { id, userId, deviceId, expiresAt: calculateSessionExpiry() });
  const { user } = await loadCaller(context.database, id);
  return issueTokens(context, user, { sessionId: id, generation: 1 });
}

export async function signIn(
  context: HubContext,
  request: SignInRequest,
  clientAddress: string,
): Promise<SessionResponse> {
  const account = await verifyCredentials(context.database, request, clientAddress);
  if (!account) throw new HubError('invalidCredentials');
  if (!account.isActive) throw new HubError('accountDeactivated');
  return openSession(context, account.id, request.deviceId);
}

/** A refresh token stays valid until its successor is used, so a lost response signs nobody out. */
export async function refreshSession(context: HubContext, refreshToken: string): Promise<SessionResponse> {
  const { sessionId, generation } = context.tokens.refresh.verify(refreshToken);
  const { user } = await loadCaller(context.database, sessionId);
  const isCurrent = await extendSession(context.database, sessionId, generation, calculateSessionExpiry());
  if (!isCurrent) throw new HubError('unauthenticated');
  return issueTokens(context, user, { sessionId, generation: generation + 1 });
}

export async function signOut(context: HubContext, refreshToken: string): Promise<void> {
  const { sessionId } = context.tokens.refresh.verify(refreshToken);
  await deleteSession(context.database, sessionId);
}

import type { User } from '@stammweg/domain';
import { deleteCachedData } from '../../db/cached-data';
import { readState, requireUser, writeState, type StoredSession } from '../../db/device-state';
import { countOutboxEntries } from '../../db/outbox';
import type { SqlSession } from '../../db/sql-session';
import { projectOutbox } from '../outbox/projection';
import { readPendingPreferences } from './preferences';

/** Returns the stored session, with the user's pending preferences applied. */
export async function readSession(sql: SqlSession): Promise<StoredSession | null> {
  const session = await readState(sql, 'session');
  return session && { ...session, user: { ...session.user, ...(await readPendingPreferences(sql)) } };
}

export async function ensureDeviceId(sql: SqlSession, createId: () => string): Promise<string> {
  const storedId = await readState(sql, 'deviceId');
  if (storedId !== null) return storedId;
  const deviceId = createId();
  await writeState(sql, 'deviceId', deviceId);
  return deviceId;
}

/** Keeps the cursor aside: without it the device would not notice that the hub has lost work that it had sent. */
async function discardCache(sql: SqlSession): Promise<void> {
  const cursor = await readState(sql, 'cursor');
  if (cursor !== null) await writeState(sql, 'previousCursor', cursor);
  await deleteCachedData(sql);
}

/** Replaces another user's cached data with this user's own unsent work. */
export async function storeSignIn(sql: SqlSession, user: User): Promise<void> {
  const previousSession = await readState(sql, 'session');
  if (previousSession?.user.id !== user.id) await discardCache(sql);
  await writeState(sql, 'session', { user, isSignedIn: true });
  await projectOutbox(sql, user);
}

export async function storeSignOut(
  sql: SqlSession,
  { deletesCache }: { deletesCache: boolean },
): Promise<void> {
  const session = await readState(sql, 'session');
  if (session) await writeState(sql, 'session', { ...session, isSignedIn: false });
  if (deletesCache) await discardCache(sql);
}

export async function clearCacheUnlessPending(sql: SqlSession): Promise<'cleared' | 'blocked'> {
  const user = await requireUser(sql);
  if ((await countOutboxEntries(sql, { userId: user.id, states: ['queued', 'failed'] })) > 0)
    return 'blocked';
  await discardCache(sql);
  await projectOutbox(sql, user);
  return 'cleared';
}

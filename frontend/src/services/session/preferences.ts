import type { PreferencesRequest } from '@stammweg/domain';
import { readState, requireUser, writeState } from '../../db/device-state';
import type { SqlSession } from '../../db/sql-session';

export async function readPendingPreferences(sql: SqlSession): Promise<PreferencesRequest | undefined> {
  const session = await readState(sql, 'session');
  const preferencesByUser = await readState(sql, 'pendingPreferences');
  return session ? preferencesByUser?.[session.user.id] : undefined;
}

export async function queuePreferences(sql: SqlSession, preferences: PreferencesRequest): Promise<void> {
  const { id } = await requireUser(sql);
  const preferencesByUser = await readState(sql, 'pendingPreferences');
  await writeState(sql, 'pendingPreferences', {
    ...preferencesByUser,
    [id]: { ...preferencesByUser?.[id], ...preferences },
  });
}

/** Preferences that the user changed again while `sentPreferences` were in flight stay pending. */
export async function confirmPreferences(
  sql: SqlSession,
  sentPreferences: PreferencesRequest,
): Promise<void> {
  const user = await requireUser(sql);
  await writeState(sql, 'session', { user: { ...user, ...sentPreferences }, isSignedIn: true });
  const { [user.id]: pendingPreferences, ...otherPreferences } =
    (await readState(sql, 'pendingPreferences')) ?? {};
  if (JSON.stringify(pendingPreferences) === JSON.stringify(sentPreferences)) {
    await writeState(sql, 'pendingPreferences', otherPreferences);
  }
}

import type { User } from '@stammweg/domain';
import { queryRows, type Database } from '../common/database';
import { createBatchedQuery } from '../common/query-batching';
import type { Caller } from './caller';

export interface StoredSession {
  caller: Caller;
  isAccountActive: boolean;
  isExpired: boolean;
}

type SessionRow = User & Omit<Caller, 'user'> & Omit<StoredSession, 'caller'>;

function toStoredSession(row: SessionRow): StoredSession {
  const { sessionId, deviceId, partnerOrgIds, isAccountActive, isExpired, ...user } = row;
  return { caller: { user, partnerOrgIds, sessionId, deviceId }, isAccountActive, isExpired };
}

export const findSession = createBatchedQuery<string, StoredSession | undefined>(
  async (database, sessionIds) => {
    const rows = await queryRows<SessionRow>(
      database,
      `select users.id, users.email, users.name, users.phone, users.org_id, users.roles,
            hauliers.id as haulier_id, users.language, users.email_notifications,
            sessions.id as session_id, sessions.device_id,
            users.active and organisations.active as is_account_active,
            sessions.expires_at <= now() as is_expired,
            array(
              select partners.id
              from partnerships join organisations partners on partners.id = partnerships.partner_org_id
              where partnerships.org_id = users.org_id and partnerships.active and partners.active
              order by partners.id
            ) as partner_org_ids
     from sessions
     join users on users.id = sessions.user_id
     join organisations on organisations.id = users.org_id
     left join hauliers on hauliers.org_id = users.org_id
     where sessions.id = any(:sessionIds)`,
      { sessionIds },
    );
    const sessionsById = new Map(rows.map((row) => [row.sessionId, toStoredSession(row)]));
    return sessionIds.map((sessionId) => sessionsById.get(sessionId));
  },
);

export async function insertSession(
  database: Database,
  session: { id: string; userId: string; deviceId: string; expiresAt: Date },
): Promise<void> {
  await database('sessions').insert(session);
}

/** Returns false if a refresh token newer than `generation` has been used. */
export async function extendSession(
  database: Database,
  sessionId: string,
  generation: number,
  expiresAt: Date,
): Promise<boolean> {
  const rowCount = await database('sessions')
    .where('id', sessionId)
    .where('usedGeneration', '<=', generation)
    .update({ usedGeneration: generation, expiresAt });
  return rowCount > 0;
}

export async function deleteSession(database: Database, sessionId: string): Promise<void> {
  await database('sessions').where('id', sessionId).delete();
}

/** Returns the number of deleted sessions. */
export function deleteUserSessions(
  database: Database,
  userId: string,
  keptSessionId?: string,
): Promise<number> {
  const sessions = database('sessions').where({ userId });
  return (keptSessionId ? sessions.whereNot('id', keptSessionId) : sessions).delete();
}

export async function deleteSessionsExpiredBefore(database: Database, cutoff: Date): Promise<void> {
  await database('sessions').where('expiresAt', '<', cutoff).delete();
}

export async function deleteSessionsOfInactiveUsers(database: Database, userIds: string[]): Promise<void> {
  await queryRows(
    database,
    'delete from sessions using users where users.id = user_id and not users.active and user_id = any(:userIds)',
    { userIds },
  );
}

import type { ExchangeResponse, PreferencesRequest, ReservationRequest, User } from '@stammweg/domain';
import { IN_LIST, type ChangeTopic, type SqlSession } from './sql-session';

export interface StoredSession {
  /** The user whom the cached orders and master data belong to, also after a sign-out. */
  user: User;
  isSignedIn: boolean;
}

interface DeviceState {
  deviceId: string;
  session: StoredSession;
  /** Preferences that have not reached the hub, by user id. */
  pendingPreferences: Record<string, PreferencesRequest>;
  /** A reservation whose response has not arrived. */
  pendingReservation: ReservationRequest;
  cursor: string;
  /** The cursor of a deleted cache, kept until the hub has said whether it was restored since. */
  previousCursor: string;
  /** When a pull last reached the end of the feed. Unset until the first pull has. */
  lastSyncAt: string;
  masterStamp: string;
  partnerOrgIds: string[];
  exchange: ExchangeResponse;
  exchangeCheckedAt: string;
}
type StateKey = keyof DeviceState;

const TOPIC_BY_KEY: Record<StateKey, ChangeTopic> = {
  deviceId: 'session',
  session: 'session',
  pendingPreferences: 'session',
  pendingReservation: 'deliveryNumbers',
  cursor: 'syncState',
  previousCursor: 'syncState',
  lastSyncAt: 'syncState',
  masterStamp: 'syncState',
  partnerOrgIds: 'master',
  exchange: 'exchange',
  exchangeCheckedAt: 'exchange',
};

export async function readState<Key extends StateKey>(
  sql: SqlSession,
  key: Key,
): Promise<DeviceState[Key] | null> {
  const [value] = await sql.selectCachedJson<DeviceState[Key]>(
    TOPIC_BY_KEY[key],
    'SELECT data FROM device_state WHERE key = ?',
    [key],
  );
  return value ?? null;
}

export async function writeState<Key extends StateKey>(
  sql: SqlSession,
  key: Key,
  value: DeviceState[Key],
): Promise<void> {
  await sql.runStatement('REPLACE INTO device_state (key, data) VALUES (?, ?)', [key, JSON.stringify(value)]);
  sql.markChanged(TOPIC_BY_KEY[key]);
}

export async function deleteState(sql: SqlSession, keys: readonly StateKey[]): Promise<void> {
  await sql.runStatement(`DELETE FROM device_state WHERE key ${IN_LIST}`, [keys]);
  for (const key of keys) sql.markChanged(TOPIC_BY_KEY[key]);
}

export async function requireUser(sql: SqlSession): Promise<User> {
  const session = await readState(sql, 'session');
  if (!session?.isSignedIn) throw new Error('No user is signed in');
  return session.user;
}

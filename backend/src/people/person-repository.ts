import { queryRows, type Database, type Transaction } from '../common/database';
import type { MasterRecordTypes } from '../master/master-records';

export type UserRecord = MasterRecordTypes['users'];

/** The order children that carry `user_id` and `user_name`. */
const AUTHORED_TABLES = [
  'statusEvents',
  'notes',
  'photos',
  'dailyFeedback',
  'harvestReports',
  'loads',
  'documentTransmissions',
];

export function findUserRecord(database: Database, email: string): Promise<UserRecord | undefined> {
  return database('users').where({ email, erasedAt: null }).first();
}

/** Returns the active users who have no password, no valid invitation and no queued job named `jobName`. */
export async function listUninvitedEmails(database: Database, jobName: string): Promise<string[]> {
  const rows = await queryRows<{ email: string }>(
    database,
    `select email from users join organisations on organisations.id = users.org_id
     where users.active and organisations.active and password_hash is null
       and not exists (
         select from sign_in_codes where user_id = users.id and purpose = 'invitation' and expires_at > now()
       )
       and not exists (
         select from graphile_worker.jobs
         where task_identifier = :jobName and attempts < max_attempts
           and flags @> jsonb_build_object(users.email, true)
       )
     order by email`,
    { jobName },
  );
  return rows.map(({ email }) => email);
}

/** Returns the orders that name the user as creator, forester or author of a child. */
export function listOrderIdsNamingUser(database: Database, userId: string): Promise<string[]> {
  const childQueries = AUTHORED_TABLES.map((table) => database(table).where({ userId }).select('orderId'));
  return database('orders')
    .where('creatorId', userId)
    .orWhere('foresterId', userId)
    .union(childQueries)
    .pluck('id');
}

/** Returns the user's rows by table. */
export async function listPersonalRecords(
  database: Database,
  userId: string,
): Promise<Record<string, object[]>> {
  const records: Record<string, object[]> = {
    sessions: await database('sessions').where({ userId }).select('deviceId', 'createdAt', 'expiresAt'),
    createdOrders: await database('orders')
      .where('creatorId', userId)
      .select('id', 'number', 'createdAt', 'serviceDescription')
      .orderBy('number'),
    assignedOrders: await database('orders')
      .where('foresterId', userId)
      .select('id', 'number')
      .orderBy('number'),
    reservedDeliveryNumbers: await database('reservedDeliveryNumbers').where({ userId }).orderBy('value'),
  };
  for (const table of AUTHORED_TABLES) {
    records[table] = await database(table).where({ userId }).orderBy(['orderId', 'sortIndex']);
  }
  return records;
}

export function listLocationsOfForester(
  database: Database,
  userId: string,
): Promise<MasterRecordTypes['locations'][]> {
  return database('locations').where('defaultForesterId', userId);
}

export async function markUserErased(transaction: Transaction, userId: string): Promise<void> {
  await transaction('users').where('id', userId).update({ erasedAt: new Date(), passwordHash: null });
}

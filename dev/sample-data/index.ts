import { hashPassword } from '@stammweg/backend/src/auth/passwords';
import type { Database } from '@stammweg/backend/src/common/database';
import { saveMasterData } from '@stammweg/backend/src/master/master-save-service';
import type { RunningHub } from '@stammweg/backend/src/start-hub';
import { SAMPLE_ARTICLES } from './articles';
import { createSampleFellingOrder } from './felling-orders';
import { SAMPLE_LOCATIONS } from './locations';
import { FELLING_PLANS } from './order-plans';
import { SAMPLE_HAULIERS, SAMPLE_ORGANISATIONS, SAMPLE_PARTNERSHIPS, SAMPLE_USERS } from './organisations';
import { SampleSessions } from './sample-sessions';

async function saveSampleMasterData(database: Database): Promise<void> {
  const users = await Promise.all(
    SAMPLE_USERS.map(async ({ password, ...user }) => ({
      ...user,
      active: true,
      passwordHash: await hashPassword(password),
    })),
  );
  await database.transaction((transaction) =>
    saveMasterData(transaction, {
      organisations: SAMPLE_ORGANISATIONS,
      partnerships: SAMPLE_PARTNERSHIPS,
      hauliers: SAMPLE_HAULIERS,
      users,
      articles: SAMPLE_ARTICLES,
      locations: SAMPLE_LOCATIONS,
    }),
  );
}

/** The hub stamps its automatic steps with the time of loading. Each gets the time of its cause. */
async function backdateAutomaticEvents(database: Database): Promise<void> {
  await database.raw(`
    update status_events as automatic set at = (
      select max(cause.at) from status_events as cause join orders on orders.id = cause.order_id
      where cause.user_id is not null and (
        (orders.id = automatic.order_id and cause.sort_index < automatic.sort_index)
        or (automatic.action = 'close' and orders.source_order_id = automatic.order_id and cause.action = 'deliver')
      )
    ) where automatic.user_id is null`);
}

/** Loads the sample region into a hub that has no organisation yet, and otherwise does nothing. */
export async function loadSampleData(hub: Pick<RunningHub, 'url' | 'context'>): Promise<void> {
  const { database } = hub.context;
  if (await database('organisations').first('id')) return;

  await saveSampleMasterData(database);
  const sessions = await SampleSessions.signIn(hub.url);
  for (const plan of FELLING_PLANS) await createSampleFellingOrder(sessions, plan);
  await backdateAutomaticEvents(database);
}

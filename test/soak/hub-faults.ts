import { setTimeout as delay } from 'node:timers/promises';
import type { SeededRandom } from './seeded-random';
import type { SoakContext } from './soak-context';

interface HubFault {
  name: string;
  inject: (context: SoakContext, random: SeededRandom) => Promise<unknown>;
}

const DEACTIVATION_MS = 1_000;

/** Items that arrive meanwhile are rejected. An ended partnership resets the devices of both partners. */
async function deactivateMasterRecords({ cluster, regions }: SoakContext, random: SeededRandom) {
  const { locations, hauliers, partnerships } = random.pickItem(regions);
  const [orgId, partnerOrgId] = random.pickItem(partnerships);
  const endsPartnership = random.drawBoolean(0.4);
  const saveRecords = (active: boolean) =>
    cluster.saveMasterData({
      locations: [{ ...locations.site, active }],
      hauliers: [{ ...hauliers.a, active }],
      partnerships: endsPartnership ? [{ orgId, partnerOrgId, active }] : [],
    });
  await saveRecords(false);
  await delay(DEACTIVATION_MS);
  await saveRecords(true);
}

async function expireSessions({ cluster, regions }: SoakContext, random: SeededRandom) {
  const user = random.pickItem(Object.values(random.pickItem(regions).users));
  await cluster
    .database('sessions')
    .where('userId', user.id)
    .update({ expiresAt: new Date(0) });
}

/** Injected in turn. */
export const HUB_FAULTS: HubFault[] = [
  { name: 'sessions expired', inject: expireSessions },
  { name: 'database connections cut', inject: ({ cluster }) => cluster.cutDatabaseConnections() },
  { name: 'master records deactivated', inject: deactivateMasterRecords },
  { name: 'hub processes killed', inject: ({ cluster }) => cluster.killAndReplaceProcess() },
];

import { setTimeout as delay } from 'node:timers/promises';
import { listOrders } from '@stammweg/backend/src/orders/order-repository';
import { saveScenarioData } from '../support/scenario';
import { buildScenarioData } from '../support/scenario-data';
import { createJpeg } from '../support/test-jpeg';
import { ChangeLedger } from './change-ledger';
import { checkDevices } from './device-check';
import { checkEffects } from './effect-check';
import { checkDocuments, checkHoldBacks, checkNumbers, checkPostings } from './hub-check';
import { startHubCluster } from './hub-cluster';
import { HUB_FAULTS } from './hub-faults';
import { SeededRandom } from './seeded-random';
import { SimulatedUser } from './simulated-user';
import type { SoakContext } from './soak-context';
import { Tally } from './tally';
import { performRandomAction } from './user-actions';

interface SoakOptions {
  seed: number;
  actionCount: number;
  /** Each region has 11 devices. */
  regionCount: number;
  onProgress?: (performedCount: number) => void;
}

/** Leaves two of the run's ten minutes for draining and checking. */
const ACTION_PHASE_TIMEOUT_MS = 8 * 60_000;
const MAX_ACTIONS_PER_HUB_FAULT = 250;
/** Keeps a user who has nothing to do from using up the processor. */
const IDLE_DELAY_MS = 250;
const MAX_DRAIN_ROUND_COUNT = 20;

/** An expired session ends in the background, so it can end between a status check and the next query. */
function isSessionExpiryError(error: unknown) {
  return error instanceof Error && error.message === 'No user is signed in';
}

/** Returns whether the user did something. */
async function performStep(actor: SimulatedUser, allActors: readonly SimulatedUser[]) {
  actor.injectDeviceFaults();
  try {
    const hasActed = (await actor.resumeWork()) && (await performRandomAction(actor, allActors));
    if (!hasActed) await delay(IDLE_DELAY_MS);
    if (actor.random.drawBoolean(0.2)) await actor.device.syncNow();
    return hasActed;
  } catch (error) {
    if (actor.isAppKilled || isSessionExpiryError(error)) return false;
    throw error;
  }
}

/** Lets all users act concurrently while faults are injected, and returns the count of actions. */
async function performActions(
  context: SoakContext,
  actors: SimulatedUser[],
  { actionCount, onProgress }: SoakOptions,
) {
  const deadline = Date.now() + ACTION_PHASE_TIMEOUT_MS;
  let performedCount = 0;
  const isRunning = () => context.injectsFaults && performedCount < actionCount && Date.now() < deadline;

  async function runUser(actor: SimulatedUser) {
    while (isRunning()) {
      if (!(await performStep(actor, actors))) continue;
      performedCount += 1;
      onProgress?.(performedCount);
    }
  }

  async function injectHubFaults() {
    const random = new SeededRandom(context.seed, 'hub');
    const actionsPerFault = Math.min(MAX_ACTIONS_PER_HUB_FAULT, actionCount / (HUB_FAULTS.length + 2));
    for (let faultIndex = 0; isRunning(); faultIndex++) {
      while (isRunning() && performedCount < (faultIndex + 1) * actionsPerFault) await delay(20);
      const { name, inject } = HUB_FAULTS[faultIndex % HUB_FAULTS.length];
      await inject(context, random);
      context.faultCounts.addCount(name);
    }
  }

  context.injectsFaults = true;
  const tasks = [injectHubFaults(), ...actors.map(runUser)];
  try {
    await Promise.all(tasks);
  } finally {
    context.injectsFaults = false;
    await Promise.allSettled(tasks);
  }
  return performedCount;
}

/** Deletes the user's drafts and discards each failed item that the app lists. Returns the count of those items. */
async function discardUnsentWork(actor: SimulatedUser) {
  const { commands, failedItems, queries } = actor.device.services;
  const items = await queries.listFailedItems();
  for (const { id } of items) await actor.recordWithdrawals(() => failedItems.discardFailedItem(id));
  for (const { id, isDeletable } of await queries.listOrderRows({ statuses: ['draft'] })) {
    if (isDeletable) await actor.recordWithdrawals(() => commands.deleteDraft(id));
  }
  return items.length;
}

/** Reconnects and syncs the device. Returns whether it has nothing left to send. */
async function drainDevice(actor: SimulatedUser) {
  const { device } = actor;
  device.hasSignal = true;
  device.foregroundState.setValue(false);
  try {
    await actor.resumeWork();
    await device.syncNow();
    if (device.getSession().status !== 'signedIn' || device.getSyncStatus().lastFailure) return false;
    return (await discardUnsentWork(actor)) === 0 && device.getSyncStatus().pendingCount === 0;
  } catch (error) {
    if (isSessionExpiryError(error)) return false;
    throw error;
  }
}

/** Syncs every device until a whole round changes nothing on the hub, and returns the hub's orders. */
async function drainDevices({ cluster: { database } }: SoakContext, actors: SimulatedUser[]) {
  const loadHubOrders = async () => listOrders(database, await database('orders').pluck('id'));
  const sumVersions = (aggregates: typeof orders) =>
    aggregates.reduce((sum, { order }) => sum + order.version, 0);
  let orders = await loadHubOrders();
  for (let roundCount = 0; roundCount < MAX_DRAIN_ROUND_COUNT; roundCount++) {
    const previousOrders = orders;
    const areDrained = await Promise.all(actors.map(drainDevice));
    orders = await loadHubOrders();
    if (areDrained.every(Boolean) && sumVersions(orders) === sumVersions(previousOrders)) break;
  }
  return orders;
}

async function listConflictAlerts(actors: SimulatedUser[]) {
  const keys = new Set<string>();
  for (const { device, user } of actors) {
    const alerts = await device.services.queries.listAlerts();
    for (const { kind, orderId } of alerts) if (kind === 'conflict') keys.add(`${user.id} ${orderId}`);
  }
  return keys;
}

function createActors(context: SoakContext) {
  // The client and the dispatcher each work on two devices.
  const assignments = context.regions.flatMap((region) =>
    [...Object.values(region.users), region.users.client, region.users.dispatcher].map((user) => ({
      region,
      user,
    })),
  );
  return assignments.map(({ region, user }, index) => new SimulatedUser(context, region, user, index));
}

export async function runSoak(options: SoakOptions) {
  const cluster = await startHubCluster();
  const context: SoakContext = {
    seed: options.seed,
    cluster,
    regions: Array.from({ length: options.regionCount }, (_item, index) => buildScenarioData(String(index))),
    ledger: new ChangeLedger(),
    faultCounts: new Tally(),
    injectsFaults: false,
    jpeg: await createJpeg(),
  };
  const actors = createActors(context);
  try {
    for (const region of context.regions) await saveScenarioData(cluster, region);
    await Promise.all(actors.map((actor) => actor.device.startApp().then(() => drainDevice(actor))));

    const performedCount = await performActions(context, actors, options);
    const orders = await drainDevices(context, actors);
    const ordersById = new Map(orders.map((aggregate) => [aggregate.order.id, aggregate]));
    const checks = [
      {
        counts: new Tally([
          ['devices', actors.length],
          ['actions', performedCount],
        ]),
        breaches:
          performedCount < options.actionCount
            ? [`Only ${performedCount} actions ran before the timeout`]
            : [],
      },
      checkEffects(context.ledger, ordersById, await listConflictAlerts(actors)),
      await checkDevices(actors, orders),
      checkPostings(ordersById, context.ledger),
      checkHoldBacks(ordersById),
      checkNumbers(orders),
      await checkDocuments(cluster.database, orders),
    ];
    return {
      faultCounts: context.faultCounts,
      counts: new Tally(checks.flatMap(({ counts }) => [...counts])),
      breaches: checks.flatMap(({ breaches }) => breaches),
    };
  } finally {
    for (const { device } of actors) device.dispose();
    await cluster.stopCluster();
  }
}

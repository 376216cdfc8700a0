import { randomUUID } from 'node:crypto';
import {
  buildCopyChange,
  canCreateOrders,
  canUseExchange,
  listAvailableActions,
  type Change,
} from '@stammweg/domain';
import { buildFellingDraft } from '../support/change-builders';
import { buildTransportRequest, ORDER_ACTION_GENERATORS } from './order-actions';
import type { SimulatedUser } from './simulated-user';

// Each action returns whether the user found something to do.

/** Users mostly act on their latest few orders, so that they often act on the same one. */
const RECENT_ORDER_COUNTS = [4, 10, 40];

/** Recency is the sequence of arrival on the device, because the clocks are wrong. */
async function pickRecentOrder({ device, random, user }: SimulatedUser) {
  const query = `SELECT id, sync_state FROM order_rows
    WHERE NOT is_container AND (status NOT IN ('closed', 'cancelled') OR needs_review) ORDER BY rowid DESC LIMIT ?`;
  const row = random.pickItem(device.database.all(query, random.pickItem(RECENT_ORDER_COUNTS)));
  const [aggregate] = row ? await device.services.queries.listVisibleOrders([String(row.id)]) : [];
  return (
    aggregate && {
      aggregate,
      availableActions: listAvailableActions(aggregate, user),
      isUnsent: row.sync_state === 'local',
    }
  );
}

async function changeOrder(actor: SimulatedUser) {
  const detail = await pickRecentOrder(actor);
  const generator = actor.random.pickWeighted(
    ORDER_ACTION_GENERATORS.filter(({ action }) => detail?.availableActions.includes(action)),
  );
  if (!detail || !generator) return false;
  const changes = generator.buildChanges(detail.aggregate, actor);
  if (!(await actor.submitChanges(changes))) return false;

  const [change] = changes;
  const isMergedIntoCreation =
    change?.kind === 'amendOrder' &&
    actor.device.database.get(
      "SELECT 1 FROM outbox WHERE subject_id = ? AND kind = 'createOrder' AND item ->> '$.payload.fields.serviceDescription' = ?",
      [change.orderId, change.fields.serviceDescription!],
    );
  if (isMergedIntoCreation) actor.context.ledger.recordChanges('withdrawn', actor.user.id, changes);
  return true;
}

async function createOrder(actor: SimulatedUser) {
  const { device, random, region } = actor;
  const { queries } = device.services;
  const storedLocation = random.drawBoolean(0.95)
    ? random.pickItem(await queries.listLocations())
    : undefined;
  const locationId = storedLocation?.id ?? randomUUID();
  const fields = {
    kind: 'harvestSite' as const,
    name: actor.createMarker(),
    lat: 49,
    lng: 13,
    forestDistrict: '',
    defaultForesterId: null,
  };
  const pinChanges: Change[] = storedLocation ? [] : [{ kind: 'createLocation', locationId, fields }];
  if (random.drawBoolean(0.3)) {
    return actor.submitChanges([
      ...pinChanges,
      ...buildTransportRequest(actor, { locationId, destinationId: locationId }),
    ]);
  }
  const foresterId = random.pickItem(await queries.listForesters())?.id ?? null;
  const draft = buildFellingDraft(region, { locationId, foresterId, quantity: random.drawQuantity(50, 300) });
  const sendChanges: Change[] = random.drawBoolean(0.85)
    ? [{ kind: 'sendFellingOrder', orderId: draft.orderId }]
    : [];
  return actor.submitChanges([...pinChanges, draft, ...sendChanges]);
}

async function requestReadyPile(actor: SimulatedUser) {
  const readyPile = actor.random.pickItem(await actor.device.services.queries.listReadyPiles({ limit: 5 }));
  if (!readyPile) return false;
  const { locationId, orderId, pile } = readyPile;
  return actor.submitChanges(
    buildTransportRequest(actor, { locationId, source: { type: 'order', orderId, pileId: pile.id } }),
  );
}

async function takePhoto(actor: SimulatedUser) {
  const detail = await pickRecentOrder(actor);
  if (!detail?.availableActions.includes('addPhoto')) return false;
  const orderId = detail.aggregate.order.id;
  // The latitude identifies the photo, whose id and time the device chooses.
  const position = { lat: actor.context.ledger.takeMarkerNumber() / 100_000, lng: 13 };
  const change: Change = { kind: 'addPhoto', orderId, photoId: '', takenAt: '', position };
  return actor.submitChanges([change], () => actor.device.addPhoto(orderId, actor.context.jpeg, position));
}

async function viewPhoto(actor: SimulatedUser) {
  const photo = actor.random.pickItem((await pickRecentOrder(actor))?.aggregate.photos ?? []);
  return photo !== undefined && actor.device.services.photos.loadPhotoUri(photo).then(Boolean, () => false);
}

/** About half of the other hauliers accept the same posting at the same moment. */
async function acceptPosting(actor: SimulatedUser, allActors: readonly SimulatedUser[]) {
  const { device, random } = actor;
  const { exchange, queries } = device.services;
  if (!(await exchange.refreshPostings()).ok) return false;
  const posting = random.pickItem((await queries.readCachedExchange()).postings);
  if (!posting) return false;
  const rivals = allActors.filter(
    (other) => other !== actor && canUseExchange(other.user) && random.drawBoolean(),
  );
  // A rival's app may have been killed, which makes its call reject.
  await Promise.allSettled(
    [actor, ...rivals].map((haulier) => haulier.device.services.exchange.acceptPosting(posting.id)),
  );
  return true;
}

async function reserveNumbers({ device, random }: SimulatedUser) {
  return (await device.services.reserveDeliveryNumbers(random.drawInteger(1, 6))).ok;
}

async function copyOrDeleteOrder(actor: SimulatedUser) {
  const detail = await pickRecentOrder(actor);
  if (!detail?.availableActions.includes('copy')) return false;
  if (!detail.isUnsent) return actor.submitChanges([buildCopyChange(detail.aggregate, randomUUID)]);
  await actor.recordWithdrawals(() => actor.device.services.commands.deleteDraft(detail.aggregate.order.id));
  return true;
}

async function resolveFailedItem(actor: SimulatedUser) {
  const { failedItems, queries } = actor.device.services;
  const item = actor.random.pickItem(await queries.listFailedItems());
  if (!item) return false;
  if (actor.random.drawBoolean()) await failedItems.retryFailedItem(item.id);
  else await actor.recordWithdrawals(() => failedItems.discardFailedItem(item.id));
  return true;
}

async function clearCache({ device }: SimulatedUser) {
  return (await device.services.sessionCommands.clearCache()) === 'cleared';
}

async function signOut({ device }: SimulatedUser) {
  await device.services.sessionCommands.signOut();
  return true;
}

const USER_ACTIONS = [
  { weight: 70, perform: changeOrder },
  { weight: 9, perform: createOrder, isPermitted: canCreateOrders },
  { weight: 14, perform: requestReadyPile, isPermitted: canCreateOrders },
  { weight: 4, perform: takePhoto },
  { weight: 4, perform: viewPhoto },
  { weight: 6, perform: acceptPosting, isPermitted: canUseExchange },
  { weight: 3, perform: reserveNumbers, isPermitted: canCreateOrders },
  { weight: 3, perform: copyOrDeleteOrder, isPermitted: canCreateOrders },
  { weight: 8, perform: resolveFailedItem },
  { weight: 0.2, perform: clearCache },
  { weight: 0.2, perform: signOut },
];

export async function performRandomAction(actor: SimulatedUser, allActors: readonly SimulatedUser[]) {
  const actions = USER_ACTIONS.filter(({ isPermitted }) => isPermitted?.(actor.user) ?? true);
  return actor.random.pickWeighted(actions)!.perform(actor, allActors);
}

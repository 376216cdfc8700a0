import { isDeepStrictEqual } from 'node:util';
import { filterOrderForReader, type OrderAggregate, type User } from '@stammweg/domain';
import type { SimulatedUser } from './simulated-user';
import { Tally } from './tally';

// Visibility and pile balances are stated again here, so that a defect in the domain's rules cannot hide itself.

function maySeeOrder({ order }: OrderAggregate, user: User) {
  const isForester = order.foresterId === user.id && order.status !== 'draft';
  const isHaulier = order.haulierId !== null && order.haulierId === user.haulierId;
  return order.orgId === user.orgId || isForester || isHaulier || order.sharedWithOrgIds.includes(user.orgId);
}

function hasOtherHaulierRecord(
  { order, events, notes, photos, loads, documents }: OrderAggregate,
  user: User,
) {
  const records = [order, ...events, ...notes, ...photos, ...loads, ...documents];
  return (
    user.haulierId !== null &&
    records.some(({ haulierId }) => haulierId !== null && haulierId !== user.haulierId)
  );
}

function sumHundredths(records: readonly { quantity: number }[]) {
  return records.reduce((sum, { quantity }) => sum + Math.round(quantity * 100), 0);
}

function calculateExpectedBalance(
  source: OrderAggregate,
  pile: { id: string; quantity: number },
  hubOrders: OrderAggregate[],
) {
  const transports = hubOrders.filter(({ order }) => order.sourcePileId === pile.id);
  const openTransports = transports.filter(
    ({ order }) => !order.isContainer && !['delivered', 'closed', 'cancelled'].includes(order.status),
  );
  const requested = openTransports.reduce(
    (sum, { order, loads }) => sum + Math.max(0, sumHundredths([order]) - sumHundredths(loads)),
    0,
  );
  const hauled = sumHundredths(transports.flatMap(({ loads }) => loads));
  const writtenOff = sumHundredths(source.writeOffs.filter(({ pileId }) => pileId === pile.id));
  const remaining = sumHundredths([pile]) - requested - hauled - writtenOff;
  return {
    reported: pile.quantity,
    requested: requested / 100,
    hauled: hauled / 100,
    writtenOff: writtenOff / 100,
    remaining: remaining / 100,
  };
}

async function checkPiles({ device, user }: SimulatedUser, hubOrders: OrderAggregate[], counts: Tally) {
  const shownPiles = await device.services.queries.listReadyPiles({ includeExhausted: true });
  const balances = new Map(shownPiles.map(({ pile, balance }) => [pile.id, balance]));
  const breaches = [];
  for (const source of hubOrders) {
    const { order, report } = source;
    if (
      order.orgId !== user.orgId ||
      order.isContainer ||
      !report?.readyForPickup ||
      !['harvested', 'closed'].includes(order.status)
    )
      continue;
    for (const pile of report.lines) {
      if (!isDeepStrictEqual(balances.get(pile.id), calculateExpectedBalance(source, pile, hubOrders)))
        breaches.push(`pile ${pile.id} does not add up`);
      balances.delete(pile.id);
      counts.addCount('pile balances checked');
    }
  }
  return [...breaches, ...[...balances.keys()].map((pileId) => `pile ${pileId} is listed but not released`)];
}

async function checkOrders({ device, user }: SimulatedUser, hubOrders: OrderAggregate[], counts: Tally) {
  const shownOrders = await device.services.queries.listVisibleOrders(await device.listOrderIds());
  const shownById = new Map(shownOrders.map((aggregate) => [aggregate.order.id, aggregate]));
  const storedIds = new Set(
    device.database
      .all('SELECT id FROM confirmed_orders UNION SELECT id FROM projected_orders')
      .map(({ id }) => id),
  );
  const breaches = [];
  for (const hubOrder of hubOrders.filter((aggregate) => maySeeOrder(aggregate, user))) {
    const { id } = hubOrder.order;
    const shownOrder = shownById.get(id);
    const expectedOrder = JSON.parse(JSON.stringify(filterOrderForReader(hubOrder, user)));
    if (!shownOrder) breaches.push(`order ${id} is missing`);
    else if (!isDeepStrictEqual(shownOrder, expectedOrder))
      breaches.push(`order ${id} differs from the hub's`);
    else if (hasOtherHaulierRecord(shownOrder, user)) breaches.push(`order ${id} reveals another haulier`);
    storedIds.delete(id);
    counts.addCount('order copies compared with the hub');
  }
  const strayFiles = device
    .listDocumentUris()
    .filter((uri) => !shownOrders.some(({ order }) => uri.includes(order.id)));
  return [
    ...breaches,
    ...[...storedIds].map((id) => `order ${id} is stored but may not be seen`),
    ...strayFiles.map((uri) => `file ${uri} belongs to no visible order`),
  ];
}

/** Checks that each device has sent everything, and holds exactly what its user may see. */
export async function checkDevices(actors: readonly SimulatedUser[], hubOrders: OrderAggregate[]) {
  const counts = new Tally();
  const breaches = [];
  for (const [index, actor] of actors.entries()) {
    const unsettledEntries = actor.listOutboxEntries(['held', 'queued', 'failed', 'acknowledged']);
    counts.addCount('queues drained', Number(unsettledEntries.length === 0));
    const deviceBreaches = [
      ...unsettledEntries.map(({ state, change }) => `${change.kind} is still ${state}`),
      ...(await checkOrders(actor, hubOrders, counts)),
      ...(await checkPiles(actor, hubOrders, counts)),
    ];
    breaches.push(...deviceBreaches.map((breach) => `Device ${index} (${actor.user.name}): ${breach}`));
  }
  return { counts, breaches };
}

import type { HubSession } from '@stammweg/dev/sample-data/hub-session';
import { buildAmendChange, type Change, type OrderType } from '@stammweg/domain';
import {
  buildFellingDraft,
  buildHaulierTarget,
  buildTransportDraft,
  type TransportOverrides,
} from '../../support/change-builders';
import { connectScenario, saveScenarioData } from '../../support/scenario';
import { buildHaulier, buildOrganisation, buildScenarioData, buildUser } from '../../support/scenario-data';
import type { TestHub } from '../../support/test-hub';

/** Every way in which a signed-in user can stand to an order. */
export const RELATIONS = [
  'owner',
  'forester',
  'formerForester',
  'haulier',
  'formerHaulier',
  /** A user of the assigned haulage firm without the haulier role. */
  'haulierColleague',
  'shared',
  'sharedHaulier',
  'unshared',
  'exchangeViewer',
  'stranger',
] as const;
export type Relation = (typeof RELATIONS)[number];

export const READERS_BY_TYPE: Record<OrderType, Relation[]> = {
  felling: ['owner', 'forester', 'shared', 'sharedHaulier'],
  transport: ['owner', 'haulier', 'shared', 'sharedHaulier'],
};

function buildRegionData() {
  const data = buildScenarioData();
  const sharedHaulier = buildOrganisation('Ziegler Holzlogistik', 'haulier');
  const exchangeViewer = buildOrganisation('Vogl Transporte', 'haulier');
  const unshared = buildOrganisation('Ullrich Furniere', 'timberBuyer');
  data.partnerships.push(
    [data.organisations.owner.id, sharedHaulier.id],
    [data.organisations.owner.id, unshared.id],
  );
  return {
    ...data,
    organisations: { ...data.organisations, sharedHaulier, exchangeViewer, unshared },
    hauliers: { ...data.hauliers, shared: buildHaulier(sharedHaulier), viewer: buildHaulier(exchangeViewer) },
    users: {
      ...data.users,
      haulierColleague: buildUser('Berta Kasse', data.organisations.haulierB, ['forester']),
      sharedHaulier: buildUser('Zenzi Ziegler', sharedHaulier, ['haulier']),
      exchangeViewer: buildUser('Valentin Vogl', exchangeViewer, ['haulier']),
      unshared: buildUser('Ulla Ullrich', unshared, ['client', 'dispatcher', 'forester']),
    },
  };
}

export async function createRegion(hub: TestHub) {
  const data = buildRegionData();
  await saveScenarioData(hub, data);
  const { getSession } = connectScenario(hub.url, data);
  const { dispatcher, otherForester, driverA, driverB, partner } = data.users;
  const users = {
    ...data.users,
    owner: dispatcher,
    formerForester: otherForester,
    haulier: driverB,
    formerHaulier: driverA,
    shared: partner,
  };
  const sessions = {} as Record<Relation, HubSession>;
  for (const relation of RELATIONS) sessions[relation] = await getSession(users[relation]);

  /** Shares the order with three partners, and withdraws it from `unshared`. */
  async function shareOrder(orderId: string) {
    const orgIds = [users.shared.orgId, users.sharedHaulier.orgId];
    await sessions.owner.fetchBody(`/orders/${orderId}/share`, { orgIds: [...orgIds, users.unshared.orgId] });
    await sessions.owner.fetchBody(`/orders/${orderId}/share`, { orgIds });
  }

  /** Creates an order that is with the former forester or haulier, and the change that takes it from them. */
  async function createAssignedOrder(type: OrderType, overrides: TransportOverrides = {}) {
    const { owner } = sessions;
    const isFelling = type === 'felling';
    const draft = isFelling
      ? buildFellingDraft(data, { foresterId: otherForester.id, ...overrides })
      : buildTransportDraft(data, overrides);
    const { orderId } = draft;
    const assignment = {
      kind: 'dispatchTransport',
      orderId,
      target: buildHaulierTarget(data.hauliers.a),
    } as const;
    await owner.applyChanges([draft, isFelling ? { kind: 'sendFellingOrder', orderId } : assignment]);
    await shareOrder(orderId);
    const reassignment: Change = isFelling
      ? buildAmendChange(owner.getOrder(orderId), { foresterId: users.forester.id })!
      : { ...assignment, target: buildHaulierTarget(data.hauliers.b) };
    return { orderId, reassignment };
  }

  return { ...data, sessions, createAssignedOrder };
}

export type Region = Awaited<ReturnType<typeof createRegion>>;

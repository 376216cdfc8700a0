import { hashPassword } from '@stammweg/backend/src/auth/passwords';
import { HubSession } from '@stammweg/dev/sample-data/hub-session';
import type { Change, ReportInput, TransportTarget, User } from '@stammweg/domain';
import {
  buildDeliveredLoad,
  buildFellingDraft,
  buildHarvestReport,
  buildHaulierTarget,
  buildTransportDraft,
  type OrderOverrides,
  type TransportOverrides,
} from './change-builders';
import { buildScenarioData, SCENARIO_PASSWORD, type ScenarioData } from './scenario-data';
import type { TestHub } from './test-hub';

let sharedPasswordHash: Promise<string> | undefined;
let scenarioCount = 0;

export async function saveScenarioData(hub: Pick<TestHub, 'saveMasterData'>, data: ScenarioData) {
  const passwordHash = await (sharedPasswordHash ??= hashPassword(SCENARIO_PASSWORD));
  await hub.saveMasterData({
    organisations: Object.values(data.organisations),
    partnerships: data.partnerships.map(([orgId, partnerOrgId]) => ({ orgId, partnerOrgId, active: true })),
    hauliers: Object.values(data.hauliers),
    users: Object.values(data.users).map((user) => ({ ...user, active: true, passwordHash })),
    articles: Object.values(data.articles),
    locations: Object.values(data.locations),
  });
}

/** Adds to `data` the means to act as its users over HTTP, on a hub that already holds it. */
export function connectScenario(hubUrl: string, data: ScenarioData) {
  const { users } = data;
  const sessions = new Map<string, Promise<HubSession>>();

  /** Signs in again, as on another device. */
  function createSession(user: User) {
    return HubSession.signIn(hubUrl, { email: user.email, password: SCENARIO_PASSWORD });
  }

  function getSession(user: User) {
    if (!sessions.has(user.id)) sessions.set(user.id, createSession(user));
    return sessions.get(user.id)!;
  }

  async function applyChanges(user: User, ...changes: Change[]) {
    await (await getSession(user)).applyChanges(changes);
  }

  async function pullOrder(orderId: string, user = users.dispatcher) {
    return (await getSession(user)).pullOrder(orderId);
  }

  /** Creates a received felling order of 100 fm, and returns its id. */
  async function createFellingOrder(overrides: OrderOverrides = {}) {
    const draft = buildFellingDraft(data, overrides);
    await applyChanges(users.client, draft, { kind: 'sendFellingOrder', orderId: draft.orderId });
    return draft.orderId;
  }

  async function createHarvestedOrder(report: Partial<ReportInput> = {}) {
    const orderId = await createFellingOrder();
    const change = buildHarvestReport(orderId, report);
    await applyChanges(users.forester, change);
    const [pile] = change.report.lines;
    return { orderId, pile, source: { type: 'order' as const, orderId, pileId: pile.id } };
  }

  /** Creates a transport of 100 fm, by default assigned to haulier A, and returns its id. */
  async function createTransport({
    target = buildHaulierTarget(data.hauliers.a),
    ...overrides
  }: TransportOverrides & { target?: TransportTarget } = {}) {
    const draft = buildTransportDraft(data, overrides);
    await applyChanges(users.dispatcher, draft, {
      kind: 'dispatchTransport',
      orderId: draft.orderId,
      target,
    });
    return draft.orderId;
  }

  async function createAcceptedTransport(overrides: TransportOverrides = {}) {
    const orderId = await createTransport(overrides);
    await applyChanges(users.driverA, { kind: 'acceptAssignment', orderId });
    return orderId;
  }

  async function createDeliveredTransport(overrides: TransportOverrides = {}) {
    const { order } = await pullOrder(await createAcceptedTransport(overrides));
    const { quantity, unit } = order;
    await applyChanges(users.driverA, ...buildDeliveredLoad(order, { quantity, unit, isLast: true }));
    return order.id;
  }

  return {
    ...data,
    hubUrl,
    password: SCENARIO_PASSWORD,
    createSession,
    getSession,
    applyChanges,
    pullOrder,
    createFellingOrder,
    createHarvestedOrder,
    createTransport,
    createAcceptedTransport,
    createDeliveredTransport,
  };
}

export type Scenario = ReturnType<typeof connectScenario>;

/** Creates organisations and users of their own on `hub`. The exchange and the haulier list are hub-wide. */
export async function createScenario(hub: Pick<TestHub, 'url' | 'saveMasterData'>) {
  const data = buildScenarioData(String(++scenarioCount).padStart(3, '0'));
  await saveScenarioData(hub, data);
  return connectScenario(hub.url, data);
}

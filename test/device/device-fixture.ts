import { randomUUID } from 'node:crypto';
import type { OutboxItem, User } from '@stammweg/domain';
import type { AxiosResponse, InternalAxiosRequestConfig } from 'axios';
import { afterAll, beforeAll, beforeEach, onTestFinished } from 'vitest';
import {
  buildFellingDraft,
  buildHaulierTarget,
  buildTransportDraft,
  type OrderOverrides,
  type TransportOverrides,
} from '../support/change-builders';
import { createScenario, type Scenario } from '../support/scenario';
import { startTestDevice, type TestDevice, type TestDeviceOptions } from '../support/test-device';
import { startHubProcess, startTestHub, type TestHub } from '../support/test-hub';

/** The hub of the current test file, and the scenario of the current test. */
export let hub: TestHub;
export let scenario: Scenario;

/** With `usesHubProcess` the devices talk to a child process, whose timers a test cannot fake. */
export function setUpHub({ usesHubProcess = false } = {}) {
  let hubProcess: Awaited<ReturnType<typeof startHubProcess>> | undefined;
  beforeAll(async () => {
    hub = await startTestHub();
    if (usesHubProcess) hubProcess = await startHubProcess(hub.environment);
  });
  beforeEach(async () => {
    scenario = await createScenario({ ...hub, url: hubProcess?.url ?? hub.url });
  });
  afterAll(async () => {
    await hubProcess?.stop();
    await hub.stop();
  });
}

export async function startDevice(user: User, options?: TestDeviceOptions) {
  const device = await startTestDevice(scenario, user, options);
  onTestFinished(() => device.dispose());
  return device;
}

export async function startOfflineDevice(user: User) {
  const device = await startDevice(user);
  device.goOffline();
  return device;
}

export async function sendFellingOrder(device: TestDevice, overrides?: OrderOverrides) {
  const draft = buildFellingDraft(scenario, overrides);
  await device.submitChanges(draft, { kind: 'sendFellingOrder', orderId: draft.orderId });
  return draft.orderId;
}

export function buildMapPin() {
  const fields = {
    kind: 'harvestSite' as const,
    name: 'Windwurf',
    lat: 49,
    lng: 13,
    forestDistrict: '',
    defaultForesterId: null,
  };
  return { kind: 'createLocation' as const, locationId: randomUUID(), fields };
}

export function buildDispatch(orderId: string, haulier = scenario.hauliers.a) {
  return { kind: 'dispatchTransport' as const, orderId, target: buildHaulierTarget(haulier) };
}

export async function sendTransport(device: TestDevice, overrides?: TransportOverrides) {
  const draft = buildTransportDraft(scenario, overrides);
  await device.submitChanges(draft, buildDispatch(draft.orderId));
  return draft.orderId;
}

/** Returns the ids of the orders that the hub holds for the scenario's owner. */
export async function listHubOrderIds() {
  const session = await scenario.getSession(scenario.users.dispatcher);
  await session.sync();
  return [...session.orders.keys()];
}

export function buildResponse(
  config: InternalAxiosRequestConfig,
  status: number,
  data: unknown,
): AxiosResponse {
  return { status, statusText: '', headers: {}, config, data };
}

export function listSentItems(request: InternalAxiosRequestConfig): OutboxItem[] {
  return request.url === '/sync' ? JSON.parse(request.data).items : [];
}

/** Returns a list that collects the device's requests from now on. */
export function recordRequests(device: TestDevice) {
  const requests: InternalAxiosRequestConfig[] = [];
  device.interceptRequest = (request, sendToHub) => {
    requests.push(request);
    return sendToHub(request);
  };
  return requests;
}

/** The hub processes the next request to `url`, but its response never arrives. */
export function dropNextResponse(device: TestDevice, url: string) {
  device.interceptRequest = async (request, sendToHub) => {
    const response = await sendToHub(request);
    if (request.url !== url) return response;
    device.interceptRequest = null;
    throw new Error('socket hang up');
  };
}

/** Runs `action` after the hub has processed the next sync request, and before the device gets its response. */
export function runDuringNextSync(device: TestDevice, action: () => Promise<unknown>) {
  device.interceptRequest = async (request, sendToHub) => {
    device.interceptRequest = null;
    const response = await sendToHub(request);
    await action();
    return response;
  };
}

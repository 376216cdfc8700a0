import { randomUUID } from 'node:crypto';
import {
  buildOutboxItem,
  isOrderChange,
  type Change,
  type OrderAggregate,
  type OutboxItem,
  type SessionResponse,
  type SignInRequest,
  type SyncItemResult,
  type SyncResponse,
  type User,
} from '@stammweg/domain';

export interface HubResponse<Body> {
  status: number;
  body: Body;
}

/** Sends JSON to the hub. An empty response gives a null `body`. */
export async function sendHubRequest<Body>(
  url: string,
  options: { body?: unknown; accessToken?: string } = {},
): Promise<HubResponse<Body>> {
  const { body, accessToken } = options;
  const response = await fetch(url, {
    method: body === undefined ? 'GET' : 'POST',
    headers: {
      'content-type': 'application/json',
      ...(accessToken && { authorization: `Bearer ${accessToken}` }),
    },
    body: JSON.stringify(body),
  });
  return { status: response.status, body: JSON.parse((await response.text()) || 'null') as Body };
}

/** A signed-in user who talks to the hub's routes directly, and remembers the orders that sync returns. */
export class HubSession {
  readonly hubUrl: string;
  readonly user: User;
  readonly accessToken: string;
  readonly refreshToken: string;
  readonly orders = new Map<string, OrderAggregate>();
  cursor: string | null = null;

  constructor(hubUrl: string, session: SessionResponse) {
    this.hubUrl = hubUrl;
    this.user = session.user;
    this.accessToken = session.accessToken;
    this.refreshToken = session.refreshToken;
  }

  static async signIn(hubUrl: string, { email, password, deviceId }: SignInRequest): Promise<HubSession> {
    const { status, body } = await sendHubRequest<SessionResponse>(`${hubUrl}/auth/login`, {
      body: { email, password, deviceId },
    });
    if (status !== 200) throw new Error(`POST /auth/login for ${email} returned ${status}`);
    return new HubSession(hubUrl, body);
  }

  /** Sends a GET, or a POST if there is a `body`. */
  sendRequest<Body>(path: string, body?: unknown): Promise<HubResponse<Body>> {
    return sendHubRequest<Body>(this.hubUrl + path, { body, accessToken: this.accessToken });
  }

  /** As `sendRequest`, but throws unless the status is 200. */
  async fetchBody<Body>(path: string, requestBody?: unknown): Promise<Body> {
    const { status, body } = await this.sendRequest<Body>(path, requestBody);
    if (status !== 200) throw new Error(`${path} returned ${status}: ${JSON.stringify(body)}`);
    return body;
  }

  /** Sends `items`, pulls every page, and returns the first response. */
  async sync(items: readonly unknown[] = []): Promise<SyncResponse> {
    const page = await this.fetchBody<SyncResponse>('/sync', { cursor: this.cursor, items });
    if (page.reset) this.orders.clear();
    for (const aggregate of page.orders) this.orders.set(aggregate.order.id, aggregate);
    for (const orderId of page.removedOrderIds) this.orders.delete(orderId);
    this.cursor = page.cursor;
    if (page.remainingCount > 0) await this.sync();
    return page;
  }

  /** Builds an item on the version that this session last pulled. */
  buildItem(change: Change, createdAt = new Date()): OutboxItem {
    const version = isOrderChange(change) ? this.orders.get(change.orderId)?.order.version : undefined;
    return buildOutboxItem(change, {
      id: randomUUID(),
      version: version ?? 0,
      createdAt: createdAt.toISOString(),
    });
  }

  /** Sends `changes` without pulling first, as a device does that has been offline. */
  async submitChanges(changes: readonly Change[], createdAt?: Date): Promise<SyncItemResult[]> {
    const { results } = await this.sync(changes.map((change) => this.buildItem(change, createdAt)));
    return results;
  }

  /** Pulls, then sends `changes`, and throws unless every result is `ok`. */
  async applyChanges(changes: readonly Change[], createdAt?: Date): Promise<void> {
    await this.sync();
    const results = await this.submitChanges(changes, createdAt);
    const failedIndex = results.findIndex((result) => result.status !== 'ok');
    if (failedIndex !== -1) {
      throw new Error(`${changes[failedIndex]?.kind} returned ${JSON.stringify(results[failedIndex])}`);
    }
  }

  /** Returns the order as last pulled. */
  getOrder(orderId: string): OrderAggregate {
    const aggregate = this.orders.get(orderId);
    if (!aggregate) throw new Error(`Session of ${this.user.email} has not pulled order ${orderId}`);
    return aggregate;
  }

  async pullOrder(orderId: string): Promise<OrderAggregate> {
    await this.sync();
    return this.getOrder(orderId);
  }
}

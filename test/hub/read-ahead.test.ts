import { ReadAhead } from '@stammweg/backend/src/sync/read-ahead';
import type { HubSession } from '@stammweg/dev/sample-data/hub-session';
import { LIMITS, type OutboxItem, type SyncResponse } from '@stammweg/domain';
import { describe, expect, onTestFinished, vi } from 'vitest';
import { buildItem, buildNote } from '../support/change-builders';
import type { TestHub } from '../support/test-hub';
import { createHubTest } from './hub-fixture';

const test = createHubTest();

describe('a prefetched page', () => {
  function createReadAhead() {
    const loadPage = vi.fn(async ({ position }: { position: number }) => `page ${position}`);
    return { loadPage, readAhead: new ReadAhead(loadPage) };
  }

  test('answers a read with the same input', async () => {
    const { loadPage, readAhead } = createReadAhead();
    readAhead.prefetchPage('stream', { position: 1 });
    await readAhead.readPage('stream', { position: 1 });
    expect(loadPage).toHaveBeenCalledOnce();
  });

  test('that failed to load is loaded again', async () => {
    const { loadPage, readAhead } = createReadAhead();
    loadPage.mockRejectedValueOnce(new Error('Connection terminated'));
    readAhead.prefetchPage('stream', { position: 1 });
    expect(await readAhead.readPage('stream', { position: 1 })).toBe('page 1');
  });

  test('exists for at most two streams', () => {
    const { loadPage, readAhead } = createReadAhead();
    for (const streamId of ['a', 'b', 'c']) readAhead.prefetchPage(streamId, { position: 1 });
    expect(loadPage).toHaveBeenCalledTimes(2);
  });

  test('is released after the request timeout', async () => {
    vi.useFakeTimers({ toFake: ['setTimeout'] });
    onTestFinished(() => void vi.useRealTimers());
    const { loadPage, readAhead } = createReadAhead();
    readAhead.prefetchPage('stream', { position: 1 });
    vi.advanceTimersByTime(LIMITS.requestTimeoutMs);
    await readAhead.readPage('stream', { position: 1 });
    expect(loadPage).toHaveBeenCalledTimes(2);
  });
});

describe('the second page of a pull', () => {
  function pullPage(session: HubSession, cursor: string | null, items: OutboxItem[] = []) {
    return session.fetchBody<SyncResponse>('/sync', { cursor, items, pageSize: 1 });
  }

  /** Returns the cursor, once the hub has read the second page. */
  async function pullFirstPage({ context }: TestHub, session: HubSession) {
    const { cursor } = await pullPage(session, null);
    await context.runningRequests.waitUntilSettled();
    return cursor;
  }

  test('lacks an order whose share ended after the first', async ({ hub, scenario, client, partner }) => {
    const orderIds = [await scenario.createFellingOrder(), await scenario.createFellingOrder()];
    for (const orderId of orderIds) {
      await client.fetchBody(`/orders/${orderId}/share`, { orgIds: [partner.user.orgId] });
    }
    const cursor = await pullFirstPage(hub, partner);
    await client.fetchBody(`/orders/${orderIds[0]}/share`, { orgIds: [] });

    expect((await pullPage(partner, cursor)).orders).toEqual([]);
  });

  test('shows the change that its own request pushes', async ({ hub, scenario, client }) => {
    const olderOrderId = await scenario.createFellingOrder();
    await scenario.createFellingOrder();
    const cursor = await pullFirstPage(hub, client);

    const { orders } = await pullPage(client, cursor, [buildItem(buildNote(olderOrderId))]);
    expect(orders).toMatchObject([{ notes: [{ orderId: olderOrderId }] }]);
  });
});

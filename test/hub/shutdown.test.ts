import { request } from 'node:http';
import { setTimeout as delay } from 'node:timers/promises';
import type { RunningHub } from '@stammweg/backend/src/start-hub';
import type { HubSession } from '@stammweg/dev/sample-data/hub-session';
import { describe, expect, vi } from 'vitest';
import { buildPhotoForm, sendRawRequest } from '../support/raw-http';
import { createHubTest, POLL_OPTIONS, startSecondHub, waitForBlockedQueries } from './hub-fixture';

const test = createHubTest();

describe('a shutdown during a read-ahead', () => {
  /** Long enough for a shutdown that did not wait to close the database. */
  const LOCK_DURATION_MS = 300;

  test('lets the read finish before it closes the database', async ({ hub, scenario, client, blocker }) => {
    const orderId = await scenario.createFellingOrder();
    const secondHub = await startSecondHub(hub);
    const { readAhead } = secondHub.context;
    const readPage = vi.spyOn(readAhead, 'readPage');
    await sendRawRequest({ hubUrl: secondHub.url, accessToken: client.accessToken }, '/sync', {
      cursor: null,
      items: [],
    });
    const [streamId, pullRequest] = readPage.mock.calls[0];
    await blocker.raw('lock table notes');
    readAhead.prefetchPage(streamId, pullRequest);
    await waitForBlockedQueries(hub, 1);

    await Promise.all([secondHub.stop(), delay(LOCK_DURATION_MS).then(() => blocker.commit())]);

    expect(await readAhead.takePage(streamId)?.page).toMatchObject({ orders: [{ order: { id: orderId } }] });
  });
});

describe('a shutdown has no handler to wait for after an upload was dropped', () => {
  /** Sends the first half of a photo upload, and leaves the connection open. */
  async function startUpload({ url }: RunningHub, { accessToken }: HubSession, orderId: string) {
    const encodedForm = new Response(await buildPhotoForm(orderId));
    const body = Buffer.from(await encodedForm.arrayBuffer());
    const upload = request(`${url}/photos`, {
      method: 'POST',
      headers: {
        ...Object.fromEntries(encodedForm.headers),
        authorization: `Bearer ${accessToken}`,
        'content-length': body.length,
      },
    });
    // `destroy` emits a "socket hang up" error.
    upload.on('error', () => undefined).write(body.subarray(0, body.length / 2));
    return upload;
  }

  test('in its body', async ({ hub, scenario, client }) => {
    const secondHub = await startSecondHub(hub);
    const trackHandler = vi.spyOn(secondHub.context.runningRequests, 'trackHandler');
    const upload = await startUpload(secondHub, client, await scenario.createFellingOrder());
    await vi.waitFor(() => expect(trackHandler).toHaveBeenCalled(), POLL_OPTIONS);
    // The upload has passed its authentication by the time that a later request is answered.
    await sendRawRequest({ hubUrl: secondHub.url, accessToken: client.accessToken }, '/master');

    upload.destroy();
    await secondHub.stop();

    expect(trackHandler.mock.settledResults[0].type).not.toBe('incomplete');
  });

  test('during its authentication', async ({ hub, scenario, client, blocker }) => {
    const orderId = await scenario.createFellingOrder();
    const secondHub = await startSecondHub(hub);
    const trackHandler = vi.spyOn(secondHub.context.runningRequests, 'trackHandler');
    const logInfo = vi.spyOn(secondHub.context.logger, 'info');
    await blocker.raw('lock table sessions');
    const upload = await startUpload(secondHub, client, orderId);
    await waitForBlockedQueries(hub, 1);

    upload.destroy();
    await vi.waitFor(
      () => expect(logInfo).toHaveBeenCalledWith(expect.anything(), 'request aborted'),
      POLL_OPTIONS,
    );
    await blocker.commit();
    await secondHub.stop();

    expect(trackHandler.mock.settledResults[0].type).not.toBe('incomplete');
  });
});

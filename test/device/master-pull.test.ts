import type { SyncResponse } from '@stammweg/domain';
import type { HubClient } from '@stammweg/frontend/src/api/hub-client';
import { MasterPull } from '@stammweg/frontend/src/services/sync/master-pull';
import { describe, expect, test, vi } from 'vitest';

const OLD_STAMP = '2027-01-04T08:00:00.000Z';
const NEW_STAMP = '2027-01-04T09:00:00.000Z';
const PAGE = { reset: null, masterStamp: NEW_STAMP } as SyncResponse;

/** Later requests are answered with `NEW_STAMP`. */
function startFirstPull(firstResponse: Promise<{ stamp: string }>) {
  const fetchMasterData = vi.fn().mockReturnValueOnce(firstResponse).mockResolvedValue({ stamp: NEW_STAMP });
  const hub = { fetchMasterData } as unknown as HubClient;
  const masterPull = new MasterPull(hub, null, new AbortController().signal);
  masterPull.prefetchIfMissing();
  return { fetchMasterData, masterPull };
}

describe('prefetched master data', () => {
  test('serves all pages of the pull', async () => {
    const { fetchMasterData, masterPull } = startFirstPull(Promise.resolve({ stamp: NEW_STAMP }));
    await masterPull.fetchForPage(PAGE);
    await masterPull.fetchForPage(PAGE);
    expect(fetchMasterData).toHaveBeenCalledOnce();
  });

  test('is fetched again if the page is newer', async () => {
    const { masterPull } = startFirstPull(Promise.resolve({ stamp: OLD_STAMP }));
    expect(await masterPull.fetchForPage(PAGE)).toEqual({ stamp: NEW_STAMP });
  });

  test('is fetched again if its request failed', async () => {
    const { masterPull } = startFirstPull(Promise.reject(new Error('Network Error')));
    expect(await masterPull.fetchForPage(PAGE)).toEqual({ stamp: NEW_STAMP });
  });
});

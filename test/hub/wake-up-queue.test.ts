import { performance } from 'node:perf_hooks';
import { MIN_RELEASE_COUNT, WakeUpQueue } from '@stammweg/backend/src/sync/wake-up-queue';
import { afterEach, expect, test, vi } from 'vitest';

const POLL_COUNT = 5;

afterEach(() => void vi.restoreAllMocks());

function queuePolls(idleMs: number) {
  vi.spyOn(performance, 'eventLoopUtilization').mockReturnValue({ idle: idleMs, active: 0, utilization: 0 });
  const queue = new WakeUpQueue();
  const releasedIndexes: number[] = [];
  const releases = Array.from({ length: POLL_COUNT }, (_, index) =>
    queue.waitForRelease().then(() => releasedIndexes.push(index)),
  );
  return { releases, releasedIndexes };
}

test('an idle process releases the waiting polls together', async () => {
  const { releases, releasedIndexes } = queuePolls(10);
  await releases[0];
  expect(releasedIndexes).toHaveLength(POLL_COUNT);
});

test('a busy process releases only a few polls at a time', async () => {
  const { releases, releasedIndexes } = queuePolls(0);
  await releases[0];
  expect(releasedIndexes).toHaveLength(MIN_RELEASE_COUNT);
});

test('a busy process still releases every poll, in sequence', async () => {
  const { releases, releasedIndexes } = queuePolls(0);
  await Promise.all(releases);
  expect(releasedIndexes).toEqual([0, 1, 2, 3, 4]);
});

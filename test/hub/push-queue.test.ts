import { PushQueue } from '@stammweg/backend/src/sync/push-queue';
import { expect, test } from 'vitest';

/** A group hangs if it starts with the push `hanging`, and fails if it starts with `failing`. */
function createQueue(groups: string[][] = []) {
  return new PushQueue<string, string>(async (names) => {
    groups.push(names);
    if (names[0] === 'hanging') await new Promise(() => undefined);
    if (names[0] === 'failing') throw new Error('Connection lost');
    return new Map(names.map((name) => [name, 'written']));
  });
}

/** Enqueues a push per entry of `keysByName` in one turn, and returns the groups that were written. */
async function listGroups(keysByName: Record<string, string[]>) {
  const groups: string[][] = [];
  const queue = createQueue(groups);
  await Promise.all(Object.entries(keysByName).map(([name, keys]) => queue.enqueuePush(name, keys)));
  return groups;
}

test('the pushes that arrive during a write share the next one', async () => {
  expect(await listGroups({ a: ['1'], b: ['2'], c: ['3'] })).toEqual([['a'], ['b', 'c']]);
});

test('pushes with a common key are written one after the other', async () => {
  const groups = await listGroups({ a: ['1'], b: ['2'], c: ['2', '3'], d: ['3'] });
  expect(groups).toEqual([['a'], ['b'], ['c'], ['d']]);
});

test('a write that hangs does not hold up the next', async () => {
  const queue = createQueue();
  void queue.enqueuePush('hanging', ['1']);
  expect(await queue.enqueuePush('next', ['2'])).toBe('written');
});

test('a push with a key of a write that hangs is left to its caller', async () => {
  const queue = createQueue();
  void queue.enqueuePush('hanging', ['1']);
  expect(await queue.enqueuePush('next', ['1'])).toBeUndefined();
});

test('a write that fails rejects only its own pushes', async () => {
  const queue = createQueue();
  const results = await Promise.allSettled([
    queue.enqueuePush('failing', ['1']),
    queue.enqueuePush('next', ['2']),
  ]);
  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});

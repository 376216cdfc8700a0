import { PushQueue } from '@stammweg/backend/src/sync/push-queue';
import { expect, test } from 'vitest';

/** Enqueues a push per entry of `keysByName` in one turn, and returns the groups that were written. */
async function listGroups(keysByName: Record<string, string[]>) {
  const groups: string[][] = [];
  const queue = new PushQueue<string, string>(async (names) => {
    groups.push(names);
    return (name) => name;
  });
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
  const queue = new PushQueue<string, string>(([name]) =>
    name === 'hanging' ? new Promise(() => undefined) : Promise.resolve(() => 'written'),
  );
  void queue.enqueuePush('hanging', ['1']);
  expect(await queue.enqueuePush('next', ['2'])).toBe('written');
});

test('a write that fails rejects only its own pushes', async () => {
  const queue = new PushQueue<string, string>(([name]) =>
    name === 'failing' ? Promise.reject(new Error('Connection lost')) : Promise.resolve(() => 'written'),
  );
  const results = await Promise.allSettled([
    queue.enqueuePush('failing', ['1']),
    queue.enqueuePush('next', ['2']),
  ]);
  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});

import { runWithIdleTimeout } from '@stammweg/frontend/src/api/idle-timeout';
import { expect, test } from 'vitest';

test('a task that fails has its signal aborted', async () => {
  let taskSignal: AbortSignal | undefined;
  const options = { timeoutMs: 1_000, createTimeoutError: () => new Error('Timeout') };
  const result = runWithIdleTimeout(options, async ({ signal }) => {
    taskSignal = signal;
    throw new Error('Request failed');
  });

  await expect(result).rejects.toThrow('Request failed');
  expect(taskSignal?.aborted).toBe(true);
});

import type { Page } from '@playwright/test';
import { getButton, pressButton } from './support/controls';
import { fillFellingOrder } from './support/felling-actions';
import { expect, test } from './support/fixtures';
import { getOrderOverview } from './support/order-actions';

/** Queues the messages to SQLite's worker, and returns the function that sends them. */
async function pauseDatabase(page: Page) {
  const resumeHandle = await page.evaluateHandle(() => {
    const { postMessage } = Worker.prototype;
    const queuedCalls: (() => void)[] = [];
    Worker.prototype.postMessage = function (message: unknown) {
      queuedCalls.push(() => postMessage.call(this, message));
    };
    return () => {
      Worker.prototype.postMessage = postMessage;
      queuedCalls.forEach((sendMessage) => sendMessage());
    };
  });
  return () => resumeHandle.evaluate((resumeDatabase) => resumeDatabase());
}

test('a slow save shows a spinner in its button', async ({ scenario, openApp }) => {
  const page = await openApp(scenario.users.client);
  await fillFellingOrder(page);
  const resumeDatabase = await pauseDatabase(page);

  await pressButton(page, 'Save');

  await expect(getButton(page, 'Save').getByRole('progressbar', { includeHidden: true })).toBeVisible();
  await resumeDatabase();
});

test('a slow save that ends closes the dialog that Back opened meanwhile', async ({ scenario, openApp }) => {
  const page = await openApp(scenario.users.client);
  await fillFellingOrder(page);
  const resumeDatabase = await pauseDatabase(page);
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
  await page.getByRole('dialog').waitFor();

  await resumeDatabase();

  await expect(getOrderOverview(page)).toContainText('Draft');
  await expect(page.getByRole('dialog')).toBeHidden();
});

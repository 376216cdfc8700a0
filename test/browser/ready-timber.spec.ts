import { buildPile } from '../support/change-builders';
import { openTab, waitUntilStable } from './support/app-actions';
import { getShownText } from './support/controls';
import { expect, test } from './support/fixtures';
import { getOrderOverview, openOrder } from './support/order-actions';

test('clearing the search shows the piles from the first', async ({ scenario, openApp }) => {
  await scenario.createHarvestedOrder({
    lines: Array.from({ length: 9 }, (_, index) => buildPile({ number: `P${index + 1}` })),
  });
  const page = await openApp(scenario.users.dispatcher, { size: 'landscape' });
  await openTab(page, 'Timber');
  await page.getByRole('searchbox').fill('P9');
  await expect(page.getByTestId('pile-card')).toHaveCount(1);

  await page.getByRole('searchbox').clear();
  await getShownText(page, '9 piles').first().waitFor();
  await waitUntilStable(page);

  await expect(page.getByTestId('pile-card').filter({ hasText: 'Pile P1' })).toBeInViewport();
});

test("a harvested order's overview gives the reported quantity beside the plan", async ({
  scenario,
  openApp,
}) => {
  await scenario.createHarvestedOrder({ lines: [buildPile({ quantity: 125.25 })] });
  const page = await openApp(scenario.users.client);

  await openOrder(page, 'Müllerschlag');

  await expect(getOrderOverview(page)).toContainText(/100 fm.*Reported125\.25 fm/);
});

import type { Page } from '@playwright/test';
import { openTab } from '../../browser/support/app-actions';
import type { CatalogueScreen } from '../catalogue-screen';

async function openBoard(page: Page) {
  await openTab(page, 'Dispatch');
  await page.getByTestId('board-card').first().waitFor();
}

async function selectReadyTimber(page: Page) {
  await openBoard(page);
  await page.getByTestId('queue-header-readyTimber').getByRole('checkbox').click();
  await page.getByTestId('bulk-action-bar').waitFor();
}

async function openPlanner(page: Page) {
  await openTab(page, 'Planner');
  await page.getByTestId('planner-order').first().waitFor();
}

export const DISPATCH_SCREENS: CatalogueScreen[] = [
  { name: 'dispatch-board', user: 'dispatcher', open: openBoard },
  { name: 'dispatch-selection', user: 'dispatcher', open: selectReadyTimber },
  {
    name: 'dispatch-detail',
    user: 'dispatcher',
    sizes: ['landscape'],
    async open(page) {
      await openBoard(page);
      await page.getByTestId('queue-awaiting').getByRole('button').first().click();
      await page.getByTestId('order-overview').waitFor();
    },
  },
  {
    name: 'dispatch-bulk-assign',
    user: 'dispatcher',
    async open(page, { t }) {
      await selectReadyTimber(page);
      await page.getByRole('button', { name: t('dispatch.bulk.action.assign'), exact: true }).click();
      await page.getByText(t('dispatch.bulk.suggested')).first().waitFor();
    },
  },
  { name: 'planner-week', user: 'dispatcher', open: openPlanner },
  {
    name: 'planner-move',
    user: 'dispatcher',
    async open(page, { t }) {
      await openPlanner(page);
      const postedOrder = page
        .getByTestId('planner-order')
        .filter({ hasText: t('common.status.posted') })
        .first();
      // The agenda's card has a move button as its last control, and the grid's bar is one itself.
      await postedOrder.or(postedOrder.getByRole('button')).last().click();
      await page.getByRole('dialog').waitFor();
    },
  },
];

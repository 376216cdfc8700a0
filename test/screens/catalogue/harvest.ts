import type { Page } from '@playwright/test';
import { pressButton } from '../../browser/support/controls';
import { openOrder } from '../../browser/support/order-actions';
import type { CatalogueScreen, ScreenContext } from '../catalogue-screen';

async function openReportForm(page: Page, { t }: ScreenContext) {
  await openOrder(page, 'Müllerschlag');
  await pressButton(page, t('orders.detail.actions'));
  await pressButton(page, t('felling.action.reportHarvest'));
  await page.getByTestId('pile-editor').waitFor();
}

async function openCompletionStep(page: Page, context: ScreenContext) {
  await openReportForm(page, context);
  await pressButton(page, context.t('common.button.next'));
  await page.getByRole('switch').waitFor();
}

export const HARVEST_SCREENS: CatalogueScreen[] = [
  { name: 'harvest-piles', user: 'forester', open: openReportForm },
  { name: 'harvest-completion', user: 'forester', open: openCompletionStep },
  {
    name: 'harvest-review',
    user: 'forester',
    async open(page, context) {
      await openCompletionStep(page, context);
      await pressButton(page, context.t('common.button.next'));
      await page.getByRole('button', { name: context.t('harvest.form.send') }).waitFor();
    },
  },
];

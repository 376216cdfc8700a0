import { openTab } from '../../browser/support/app-actions';
import type { CatalogueScreen } from '../catalogue-screen';

export const EXCHANGE_SCREENS: CatalogueScreen[] = [
  {
    name: 'exchange-list',
    user: 'haulier1',
    async open(page) {
      await openTab(page, 'Exchange');
      await page.getByTestId('posting-card').first().waitFor();
    },
  },
  {
    name: 'exchange-posting',
    user: 'haulier1',
    async open(page, { t }) {
      await openTab(page, 'Exchange');
      await page.getByTestId('posting-card').getByRole('button').first().click();
      await page.getByText(t('exchange.hiddenUntilAccepted')).waitFor();
    },
  },
];

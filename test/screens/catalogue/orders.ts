import { openTab } from '../../browser/support/app-actions';
import { getOrderOverview, getOrderRows, openOrder } from '../../browser/support/order-actions';
import type { CatalogueScreen } from '../catalogue-screen';

export const ORDER_SCREENS: CatalogueScreen[] = [
  {
    name: 'order-list',
    user: 'dispatcher',
    async open(page, { size }) {
      await openTab(page, 'Orders');
      await (size === 'portrait' ? getOrderOverview(page) : getOrderRows(page).first()).waitFor();
    },
  },
  {
    name: 'order-filters',
    user: 'dispatcher',
    async open(page, { t }) {
      await openTab(page, 'Orders');
      await page.getByRole('button', { name: t('orders.filter.title') }).click();
      await page.getByRole('checkbox', { name: t('orders.filter.types.transport') }).click();
    },
  },
  { name: 'order-detail-felling', user: 'forester', open: (page) => openOrder(page, 'Müllerschlag') },
  {
    name: 'order-detail-transport',
    user: 'dispatcher',
    open: (page, { t }) => openOrder(page, 'Windwurf', t('common.status.draft')),
  },
  {
    name: 'order-actions',
    user: 'dispatcher',
    async open(page, { t }) {
      await openOrder(page, 'Kohlstatt');
      await page.getByRole('button', { name: t('orders.detail.actions') }).click();
      await page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'order-sharing',
    user: 'dispatcher',
    async open(page, { t }) {
      await openOrder(page, 'Kohlstatt');
      await page.getByRole('button', { name: t('orders.sharing.share'), exact: true }).click();
      await page.getByRole('switch', { name: 'Sägewerk Höllbach' }).click();
    },
  },
  {
    name: 'order-picker',
    user: 'dispatcher',
    async open(page, { t }) {
      await openTab(page, 'Orders');
      await page.getByRole('button', { name: t('orders.new.title') }).click();
      await page.getByRole('heading', { name: t('orders.new.recentTitle') }).waitFor();
    },
  },
];

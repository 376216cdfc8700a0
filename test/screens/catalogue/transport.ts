import type { TextKey } from '@stammweg/frontend/src/i18n';
import { openTab } from '../../browser/support/app-actions';
import { openOrder } from '../../browser/support/order-actions';
import type { CatalogueScreen } from '../catalogue-screen';

type OpenScreen = CatalogueScreen['open'];

const openPile: OpenScreen = async (page) => {
  await openTab(page, 'Timber');
  await page.getByTestId('pile-card').nth(1).getByRole('button').first().click();
  await page
    .getByTestId('detail-pane')
    .getByRole('button', { name: /Großkopf/ })
    .waitFor();
};

function openRequestStep(stepIndex: number): OpenScreen {
  return async (page, { t }) => {
    await openTab(page, 'Timber');
    await page.getByTestId('pile-card').nth(1).getByRole('button').last().click();
    const nextButton = page.getByRole('button', { name: t('common.button.next'), exact: true });
    await nextButton.waitFor();
    for (let index = 1; index <= stepIndex; index++) {
      await nextButton.click();
      await page
        .getByRole('group', { name: t('common.form.step', { current: index + 1, total: 3 }) })
        .waitFor();
    }
  };
}

function openOrderAction(labelKey: TextKey, titleKey: TextKey): OpenScreen {
  return async (page, { t }) => {
    await openOrder(page, 'Schwarzfilz', t('common.status.accepted'));
    await page.getByRole('button', { name: t('orders.detail.actions') }).click();
    await page
      .getByRole('dialog')
      .getByRole('button', { name: t(labelKey) })
      .click();
    await page.getByRole('heading', { name: t(titleKey) }).waitFor();
  };
}

export const TRANSPORT_SCREENS: CatalogueScreen[] = [
  {
    name: 'timber-list',
    user: 'dispatcher',
    async open(page) {
      await openTab(page, 'Timber');
      await page.getByTestId('pile-card').first().waitFor();
    },
  },
  { name: 'timber-pile', user: 'dispatcher', open: openPile },
  { name: 'transport-request-timber', user: 'dispatcher', open: openRequestStep(0) },
  { name: 'transport-request-schedule', user: 'dispatcher', open: openRequestStep(1) },
  {
    name: 'transport-request-recipient',
    user: 'dispatcher',
    async open(page, context) {
      await openRequestStep(2)(page, context);
      await page.getByRole('switch', { name: context.t('transport.target.fallback') }).click();
    },
  },
  {
    name: 'transport-split',
    user: 'dispatcher',
    open: openOrderAction('orders.action.split', 'transport.split.title'),
  },
  {
    name: 'transport-amend',
    user: 'dispatcher',
    open: openOrderAction('orders.action.amend', 'transport.amend.title'),
  },
  {
    name: 'transport-reassign',
    user: 'dispatcher',
    open: openOrderAction('transport.action.reassign', 'transport.action.reassign'),
  },
  { name: 'transport-job', user: 'haulier1', open: (page) => openOrder(page, 'Windwurf Nordhang') },
  {
    name: 'transport-load',
    user: 'haulier1',
    async open(page, { t }) {
      await openOrder(page, 'Rotbachhang');
      await page.getByRole('button', { name: t('transport.job.step.recordLoad') }).click();
      await page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'transport-delivery-numbers',
    user: 'dispatcher',
    async open(page, { t }) {
      await openTab(page, 'DeliveryNumbers');
      await page.getByRole('button', { name: t('transport.numbers.reserve') }).waitFor();
    },
  },
];

import { openTab } from '../../browser/support/app-actions';
import type { CatalogueScreen } from '../catalogue-screen';

type OpenScreen = CatalogueScreen['open'];

const openPile: OpenScreen = async (page) => {
  await openTab(page, 'Timber');
  await page.getByTestId('pile-card').nth(1).getByRole('button').first().click();
  await page.getByTestId('detail-pane').getByRole('button', { name: /Großkopf/ }).waitFor();
};

function openRequestStep(stepIndex: number): OpenScreen {
  return async (page, { t }) => {
    await openTab(page, 'Timber');
    await page.getByTestId('pile-card').nth(1).getByRole('button').last().click();
    const nextButton = page.getByRole('button', { name: t('common.button.next'), exact: true });
    await nextButton.waitFor();
    for (let index = 1; index <= stepIndex; index++) {
      await nextButton.click();
      await page.getByRole('group', { name: t('common.form.step', { current: index + 1, total: 3 }) }).waitFor();
    }
    await page.getByRole('button', { disabled: true }).waitFor({ state: 'detached' });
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
    name: 'transport-delivery-numbers',
    user: 'dispatcher',
    async open(page, { t }) {
      await openTab(page, 'DeliveryNumbers');
      await page.getByRole('button', { name: t('transport.numbers.reserve') }).waitFor();
    },
  },
];

import type { Page } from '@playwright/test';
import { openTab } from '../../browser/support/app-actions';
import { pickOption } from '../../browser/support/controls';
import { openOrder } from '../../browser/support/order-actions';
import type { CatalogueScreen } from '../catalogue-screen';

async function openNewFellingOrder(page: Page, newOrderLabel: string) {
  await openTab(page, 'Orders');
  await page.getByRole('button', { name: newOrderLabel }).click();
  await page.getByTestId('new-order-felling').click();
}

export const FELLING_SCREENS: CatalogueScreen[] = [
  {
    name: 'felling-form',
    user: 'dispatcher',
    async open(page, { t }) {
      await openNewFellingOrder(page, t('orders.new.title'));
      await pickOption(page, t('common.orderField.locationId'), 'Ahornbachl');
      await pickOption(page, t('common.term.article'), 'Beech sawlogs');
      await page.getByRole('textbox', { name: t('felling.form.quantity') }).fill('120');
    },
  },
  {
    name: 'felling-unit',
    user: 'dispatcher',
    async open(page, { t }) {
      await openNewFellingOrder(page, t('orders.new.title'));
      await pickOption(page, t('common.term.article'), 'Beech sawlogs');
      await page.getByRole('textbox', { name: t('felling.form.quantity') }).fill('120');
      await pickOption(page, t('common.term.article'), 'Beech pulpwood');
      await page.getByRole('dialog', { name: t('common.form.chooseUnitTitle') }).waitFor();
    },
  },
  {
    name: 'felling-pin',
    user: 'dispatcher',
    async open(page, { t }) {
      await openNewFellingOrder(page, t('orders.new.title'));
      await page.getByRole('button', { name: `${t('common.orderField.locationId')}:` }).click();
      await page.getByRole('button', { name: t('felling.pin.title') }).click();
      await page.getByRole('button', { name: t('felling.pin.useMyPosition') }).click();
      await page.getByRole('img', { name: t('felling.pin.marker') }).waitFor();
    },
  },
  {
    name: 'felling-schedule',
    user: 'forester',
    async open(page, { t }) {
      await openOrder(page, 'Kohlstatt');
      await page.getByRole('button', { name: t('felling.action.schedule') }).click();
      await page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'felling-feedback',
    user: 'forester',
    async open(page, { t }) {
      await openOrder(page, 'Müllerschlag');
      await page.getByRole('button', { name: t('felling.action.addFeedback') }).click();
      await page
        .getByRole('textbox', { name: t('felling.feedback.quantityDone') })
        .first()
        .fill('80');
    },
  },
];

import type { Page } from '@playwright/test';
import { getButton, getTextField, pickOption, pressButton } from './support/controls';
import { fillLine, openNewFellingOrder } from './support/felling-actions';
import { expect, test } from './support/fixtures';
import { openReportCorrection } from './support/harvest-actions';
import { openNewTransportRequest } from './support/transport-actions';

const FORMS = [
  { name: 'an order line', user: 'client', openForm: openNewFellingOrder },
  { name: 'a pile', user: 'forester', openForm: openReportCorrection },
  { name: 'a transport request', user: 'client', openForm: openNewTransportRequest },
] as const;

function getUnitSheet(page: Page) {
  return page.getByRole('dialog', { name: 'Choose the unit' });
}

test.describe('an article that does not allow the unit of a typed quantity', () => {
  for (const { name, user, openForm } of FORMS) {
    test(`makes the user choose the unit of ${name}`, async ({ scenario, openApp }) => {
      await scenario.createHarvestedOrder();
      const page = await openApp(scenario.users[user]);
      await openForm(page);
      await pickOption(page, 'Article', 'Spruce sawlogs');
      await getTextField(page, 'Quantity').fill('100');

      await pickOption(page, 'Article', 'Beech pulpwood');
      await getUnitSheet(page).getByRole('button', { name: '100 t' }).click();

      await expect(getButton(page, 'Article: Beech pulpwood')).toBeVisible();
      await expect(getTextField(page, 'Quantity')).toHaveValue('100');
      await expect(page.getByRole('radio', { name: 't', exact: true })).toBeChecked();
    });
  }

  test('is not selected if the user chooses no unit', async ({ scenario, openApp }) => {
    const page = await openApp(scenario.users.client);
    await openNewFellingOrder(page);
    await fillLine(page, 'Spruce sawlogs', '100');

    await pickOption(page, 'Article', 'Beech pulpwood');
    await getUnitSheet(page).waitFor();
    await pressButton(page, 'Close');

    await expect(getButton(page, 'Article: Spruce sawlogs')).toBeVisible();
    await expect(page.getByRole('radio', { name: 'fm' })).toBeChecked();
  });
});

import type { Page } from '@playwright/test';
import { getShownByTestId, pressButton } from '../../browser/support/controls';
import { openOrderWithStatus } from '../../browser/support/order-actions';
import type { CatalogueScreen, ScreenContext } from '../catalogue-screen';

async function openGallery(page: Page, { t }: ScreenContext) {
  await openOrderWithStatus(page, 'Windwurf Nordhang', t('common.status.harvested'));
  await pressButton(page, t('media.openGallery'));
  await page.getByText(t('media.uploadState.uploaded'), { exact: true }).first().waitFor();
}

export const MEDIA_SCREENS: CatalogueScreen[] = [
  { name: 'photo-gallery', user: 'dispatcher', open: openGallery },
  {
    name: 'photo-viewer',
    user: 'dispatcher',
    async open(page, context) {
      await openGallery(page, context);
      await getShownByTestId(page, 'photo-tile').first().click();
      await page.getByTestId('full-photo').getByRole('img').waitFor();
    },
  },
];

import { getShownByTestId, pickOption } from '../../browser/support/controls';
import { openDocument, openImport, pickSampleFile } from '../../browser/support/document-actions';
import { openOrder } from '../../browser/support/order-actions';
import type { CatalogueScreen } from '../catalogue-screen';

const openTransport: CatalogueScreen['open'] = (page, { t }) =>
  openOrder(page, 'Windwurf', t('common.status.inTransit'));

export const DOCUMENT_SCREENS: CatalogueScreen[] = [
  {
    name: 'document',
    user: 'dispatcher',
    async open(page, context) {
      await openTransport(page, context);
      await openDocument(page, context.t('common.orderType.freight'));
    },
  },
  {
    name: 'document-send',
    user: 'dispatcher',
    async open(page, context) {
      const { t } = context;
      await openTransport(page, context);
      await openDocument(page, t('documents.deliveryNote'));
      await page.getByRole('button', { name: t('documents.send.action') }).click();
      await pickOption(page, t('documents.send.recipient'), t('documents.send.otherAddress'));
      await page.getByRole('textbox', { name: t('account.email') }).waitFor();
    },
  },
  {
    name: 'document-delivery-note',
    user: 'haulier1',
    async open(page, context) {
      await openTransport(page, context);
      await page
        .getByRole('button', { name: context.t('documents.deliveryNote') })
        .first()
        .click();
      await getShownByTestId(page, 'delivery-note').waitFor();
    },
  },
  {
    name: 'document-import',
    user: 'dispatcher',
    async open(page, { t }) {
      await openImport(page, t('orders.new.title'));
      await page.getByRole('button', { name: t('documents.import.chooseFile') }).waitFor();
    },
  },
  {
    name: 'document-import-preview',
    user: 'dispatcher',
    async open(page, { t }) {
      await openImport(page, t('orders.new.title'));
      await pickSampleFile(page, 'freight-order', t('documents.import.chooseFile'));
      await getShownByTestId(page, 'import-entry').waitFor();
    },
  },
];

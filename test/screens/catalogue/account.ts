import { openTab } from '../../browser/support/app-actions';
import type { CatalogueScreen } from '../catalogue-screen';

export const ACCOUNT_SCREENS: CatalogueScreen[] = [
  { name: 'sign-in', user: null, open: (page) => page.getByTestId('sign-in-submit').waitFor() },
  {
    name: 'sign-in-code-request',
    user: null,
    open: (page, { t }) => page.getByRole('button', { name: t('account.signIn.forgotPassword') }).click(),
  },
  {
    name: 'sign-in-code',
    user: null,
    open: (page, { t }) => page.getByRole('button', { name: t('account.signIn.haveCode') }).click(),
  },
  { name: 'more', user: 'dispatcher', sizes: ['phone'], open: (page) => openTab(page, 'More') },
  { name: 'settings', user: 'dispatcher', open: (page) => openTab(page, 'Settings') },
  {
    name: 'settings-password',
    user: 'dispatcher',
    async open(page, { t }) {
      await openTab(page, 'Settings');
      await page.getByRole('button', { name: t('account.passwordChange.title') }).click();
      await page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'settings-sync-log',
    user: 'dispatcher',
    async open(page, { t }) {
      await openTab(page, 'Settings');
      await page.getByRole('button', { name: t('account.syncLog.title') }).click();
    },
  },
];

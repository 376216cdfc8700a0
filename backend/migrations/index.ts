import type { Knex } from 'knex';
import * as masterData from './001-master-data';
import * as accounts from './002-accounts';
import * as orders from './003-orders';
import * as sync from './004-sync';
import * as documents from './005-documents';
import * as notifications from './006-notifications';
import * as fieldWorkTerms from './007-field-work-terms';
import * as heldBackTimber from './008-held-back-timber';

/** Listed statically, so that the build bundles them. Applied in this order. */
export const MIGRATIONS: Record<string, Knex.Migration> = {
  '001-master-data': masterData,
  '002-accounts': accounts,
  '003-orders': orders,
  '004-sync': sync,
  '005-documents': documents,
  '006-notifications': notifications,
  '007-field-work-terms': fieldWorkTerms,
  '008-held-back-timber': heldBackTimber,
};

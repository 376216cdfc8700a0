import type { Knex } from 'knex';
import * as masterData from './001-master-data';
import * as accounts from './002-accounts';

/** Listed statically, so that the build bundles them. Applied in this order. */
export const MIGRATIONS: Record<string, Knex.Migration> = {
  '001-master-data': masterData,
  '002-accounts': accounts,
};

import type { Article, Forester, Location } from '@stammweg/domain';
import { queryRows, type Transaction } from '../common/database';

export async function listArticles(transaction: Transaction, codes: string[]): Promise<Article[]> {
  if (codes.length === 0) return [];
  return queryRows(transaction, 'select * from articles where code = any(:codes)', { codes });
}

/** Takes the lock that a new order's foreign key check would take later, out of lock order. */
export async function lockLocationKeys(transaction: Transaction, ids: string[]): Promise<Location[]> {
  if (ids.length === 0) return [];
  return queryRows(transaction, 'select * from locations where id = any(:ids) order by id for key share', {
    ids,
  });
}

export async function listForesters(transaction: Transaction, ids: string[]): Promise<Forester[]> {
  if (ids.length === 0) return [];
  return queryRows(
    transaction,
    `select id, org_id, name, phone, active, updated_at from users
     where id = any(:ids) and 'forester' = any(roles)`,
    { ids },
  );
}

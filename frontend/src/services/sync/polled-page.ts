import type { SyncResponse } from '@stammweg/domain';
import { readState, requireUser } from '../../db/device-state';
import { countOutboxEntries } from '../../db/outbox';
import type { SqlSession } from '../../db/sql-session';

/** A page that came with a long poll, and the cursor that it continues. */
export interface PolledPage {
  cursor: string;
  response: SyncResponse;
}

/** The hub may have read the page before an item that it has acknowledged since, which storing would confirm. */
export async function canStorePolledPage(sql: SqlSession, page: PolledPage): Promise<boolean> {
  if ((await readState(sql, 'cursor')) !== page.cursor) return false;
  const user = await requireUser(sql);
  return (await countOutboxEntries(sql, { userId: user.id, states: ['acknowledged'] })) === 0;
}

import type { SyncResponse } from '@stammweg/domain';
import { readState, requireUser } from '../../db/device-state';
import { countOutboxEntries } from '../../db/outbox';
import type { SqlSession } from '../../db/sql-session';

/** A page that came with a long poll, and the cursor that it continues. */
export interface PolledPage {
  cursor: string;
  response: SyncResponse;
}

/**
 * Storing the last page of a pull ends the replay of acknowledged items, because the page includes them.
 * A polled page may be older than such an item, so it is unusable while there is one.
 */
export async function canStorePolledPage(sql: SqlSession, page: PolledPage): Promise<boolean> {
  if ((await readState(sql, 'cursor')) !== page.cursor) return false;
  const user = await requireUser(sql);
  return (await countOutboxEntries(sql, { userId: user.id, states: ['acknowledged'] })) === 0;
}

import { canUseExchange, LIMITS, type ChangesQuery } from '@stammweg/domain';
import { readState, requireUser, writeState } from '../../db/device-state';
import type { SqlSession } from '../../db/sql-session';
import { pullExchange } from '../exchange-service';
import type { RequestSync, ServiceContext } from '../service-context';
import type { PolledPage } from './polled-page';

interface LongPollOptions {
  signal: AbortSignal;
  requestSync: RequestSync;
  syncFromPage: (page: PolledPage) => Promise<void>;
  waitUntilIdle: () => Promise<void>;
}

async function readChangesQuery(sql: SqlSession): Promise<ChangesQuery> {
  const cursor = await readState(sql, 'cursor');
  if (cursor === null) throw new Error('The long poll requires a cursor');
  return {
    cursor,
    masterStamp: (await readState(sql, 'masterStamp')) ?? undefined,
    exchangeStamp: (await readState(sql, 'exchange'))?.stamp,
  };
}

async function isExchangeMissing(sql: SqlSession): Promise<boolean> {
  return canUseExchange(await requireUser(sql)) && (await readState(sql, 'exchangeCheckedAt')) === null;
}

/** Keeps orders, master data and the exchange current until `signal` is aborted or a request fails. */
export async function runLongPoll(
  context: ServiceContext,
  { signal, requestSync, syncFromPage, waitUntilIdle }: LongPollOptions,
): Promise<void> {
  const { adapters, database, hub } = context;
  while (!signal.aborted) {
    if (await database.read(isExchangeMissing)) await pullExchange(context);
    const query = await database.read(readChangesQuery);
    const { needsSync, hasExchangeChanged, page } = await hub.waitForChanges(
      { ...query, pageSize: LIMITS.longPollPageSize },
      signal,
    );

    if (needsSync) {
      // The device's own write wakes the poll too, and the sync that sent it has pulled the result.
      await waitUntilIdle();
      const { cursor, masterStamp } = await database.read(readChangesQuery);
      if (!signal.aborted && cursor === query.cursor && masterStamp === query.masterStamp) {
        await (page ? syncFromPage({ cursor, response: page }) : requestSync());
      }
    }
    if (signal.aborted) return;
    if (hasExchangeChanged) await pullExchange(context);
    else if (query.exchangeStamp !== undefined) {
      await database.write((sql) =>
        writeState(sql, 'exchangeCheckedAt', adapters.getCurrentTime().toISOString()),
      );
    }
  }
}

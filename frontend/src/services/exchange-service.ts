import type { Posting } from '@stammweg/domain';
import { readState, requireUser, writeState } from '../db/device-state';
import type { SqlSession } from '../db/sql-session';
import { attemptRequest, type RequestResult } from './request-result';
import type { RequestSync, ServiceContext } from './service-context';

export interface CachedExchange {
  postings: Posting[];
  /** When the hub last confirmed the list. Null if it was never loaded. */
  checkedAt: string | null;
}

export interface ExchangeService {
  refreshPostings: () => Promise<RequestResult>;
  /** Never queued, because the hub decides who is first. */
  acceptPosting: (postingId: string) => Promise<RequestResult>;
}

export async function readCachedExchange(sql: SqlSession): Promise<CachedExchange> {
  const exchange = await readState(sql, 'exchange');
  return { postings: exchange?.postings ?? [], checkedAt: await readState(sql, 'exchangeCheckedAt') };
}

export async function pullExchange({ adapters, database, hub }: ServiceContext): Promise<void> {
  const requestingUser = await database.read(requireUser);
  const exchange = await hub.fetchExchange();
  await database.write(async (sql) => {
    if ((await readState(sql, 'session'))?.user.id !== requestingUser.id) return;
    await writeState(sql, 'exchange', exchange);
    await writeState(sql, 'exchangeCheckedAt', adapters.getCurrentTime().toISOString());
  });
}

export function createExchangeService(context: ServiceContext, requestSync: RequestSync): ExchangeService {
  return {
    refreshPostings: () => attemptRequest(() => pullExchange(context)),
    acceptPosting: async (postingId) => {
      const result = await attemptRequest(() => context.hub.acceptPosting(postingId));
      if (result.ok) await requestSync();
      // The claim may have succeeded although its response was lost.
      else if (result.code === 'unreachable') void requestSync();
      return result;
    },
  };
}

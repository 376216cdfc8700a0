import type { Posting } from '@stammweg/domain';
import { hasErrorCode } from '../api/hub-errors';
import { deleteState, readState, requireUser, writeState } from '../db/device-state';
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

/** Returns false, and deletes the cached postings, if the hub refuses a haulier that has been deactivated. */
export async function pullExchange({ adapters, database, hub }: ServiceContext): Promise<boolean> {
  const requestingUser = await database.read(requireUser);
  const exchange = await hub.fetchExchange().catch((error: unknown) => {
    if (hasErrorCode(error, 'notPermitted')) return null;
    throw error;
  });
  await database.write(async (sql) => {
    if ((await readState(sql, 'session'))?.user.id !== requestingUser.id) return;
    if (exchange) await writeState(sql, 'exchange', exchange);
    else await deleteState(sql, ['exchange']);
    await writeState(sql, 'exchangeCheckedAt', adapters.getCurrentTime().toISOString());
  });
  return exchange !== null;
}

export function createExchangeService(context: ServiceContext, requestSync: RequestSync): ExchangeService {
  return {
    refreshPostings: async () => {
      const result = await attemptRequest(() => pullExchange(context));
      if (!result.ok) return result;
      return result.value ? { ok: true, value: undefined } : { ok: false, code: 'notPermitted' };
    },
    acceptPosting: async (postingId) => {
      const result = await attemptRequest(() => context.hub.acceptPosting(postingId));
      if (result.ok) await requestSync();
      // The claim may have succeeded although its response was lost.
      else if (result.code === 'unreachable') void requestSync();
      return result;
    },
  };
}

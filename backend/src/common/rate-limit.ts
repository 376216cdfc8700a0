import { createHash } from 'node:crypto';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from './database';
import { HubError } from './errors';

const TABLE_NAME = 'rate_limits';

/** A fixed-window counter. It is stored in PostgreSQL, so all hub processes share it. */
export interface RateLimit {
  /** What is counted, and for whom, such as `['codeRequest', email]`. */
  key: string[];
  maxCount: number;
  windowSeconds: number;
}

function createLimiter(database: Database, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: database,
    storeType: 'knex',
    tableName: TABLE_NAME,
    tableCreated: true,
    clearExpiredByTimeout: false,
    points: limit.maxCount,
    duration: limit.windowSeconds,
  });
}

/** Keeps e-mail and IP addresses out of the table, and keys within its column width. */
function hashKey({ key }: RateLimit): string {
  return createHash('sha256').update(JSON.stringify(key)).digest('base64url');
}

/** Counts one use of each limit in turn, and throws a 429 at the first that is exceeded. */
export async function consumeRateLimits(database: Database, limits: RateLimit[]): Promise<void> {
  try {
    for (const limit of limits) await createLimiter(database, limit).consume(hashKey(limit));
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    throw new HubError('rateLimited', { retryAfterSeconds: Math.ceil(error.msBeforeNext / 1_000) });
  }
}

/**
 * Counts `attempt` only if it fails by returning undefined. It is counted first and refunded on success,
 * so that parallel attempts cannot exceed a limit. A success also resets the first of `limits`.
 */
export async function limitFailedAttempts<Result>(
  database: Database,
  limits: RateLimit[],
  attempt: () => Promise<Result | undefined>,
): Promise<Result | undefined> {
  await consumeRateLimits(database, limits);
  const result = await attempt();
  if (result === undefined) return undefined;
  const [firstLimit, ...widerLimits] = limits;
  if (firstLimit) await createLimiter(database, firstLimit).delete(hashKey(firstLimit));
  for (const limit of widerLimits) await createLimiter(database, limit).reward(hashKey(limit));
  return result;
}

export async function deleteExpiredRateLimits(database: Database): Promise<void> {
  await database(TABLE_NAME).where('expire', '<', Date.now()).delete();
}

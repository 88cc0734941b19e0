import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { Database } from '../database/database.js';
import { hashText } from '../hash.js';
import { ApiError } from './api-error.js';

interface RateLimit {
  name: string;
  /** Whom the limit applies to: a user id, an email address or an IP address. */
  key: string;
  limit: number;
  windowSeconds: number;
}

/** Throws `rateLimited` when `cost` exceeds the rest of the limit. A rollback restores the count. */
export async function consumeRateLimit(
  database: Database,
  { name, key, limit, windowSeconds }: RateLimit,
  cost = 1,
): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: database,
    storeType: 'client',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: limit,
    duration: windowSeconds,
  });
  try {
    await limiter.consume(hashText(key).toString('hex'), cost);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    throw new ApiError('rateLimited', `Rate limit ${name} is ${limit} per ${windowSeconds} s`, {
      'Retry-After': String(Math.ceil(rejection.msBeforeNext / 1000)),
    });
  }
}

export async function deleteExpiredRateLimits(database: Database): Promise<void> {
  await database.query('DELETE FROM rate_limits WHERE expire < $1', [Date.now()]);
}

import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Sequelize, Transaction } from 'sequelize';
import type { Config } from '../config.js';
import { ApiError } from '../http/apiError.js';

const HOUR_SECONDS = 60 * 60;
const DAY_SECONDS = 24 * HOUR_SECONDS;

export type RateLimiters = Record<
  | 'signInRequestsPerIp'
  | 'codesPerEmail'
  | 'failedAttemptsPerEmail'
  | 'postsPerAccount'
  | 'commentsPerAccount'
  | 'reportsPerAccount',
  RateLimiterPostgres
>;

/** The counters are stored in PostgreSQL, so the limits hold across instances. */
export function createRateLimiters(database: Sequelize, config: Config): RateLimiters {
  function createLimiter(
    keyPrefix: string,
    points: number,
    durationSeconds: number,
  ): RateLimiterPostgres {
    return new RateLimiterPostgres({
      storeClient: database,
      storeType: 'sequelize',
      tableName: 'rate_limits',
      tableCreated: true,
      keyPrefix,
      points,
      duration: durationSeconds,
    });
  }
  return {
    signInRequestsPerIp: createLimiter('sign_in_requests', config.AUTH_IP_RATE_LIMIT, HOUR_SECONDS),
    codesPerEmail: createLimiter('codes', 5, HOUR_SECONDS),
    failedAttemptsPerEmail: createLimiter('failed_attempts', 20, DAY_SECONDS),
    postsPerAccount: createLimiter('posts', 60, HOUR_SECONDS),
    commentsPerAccount: createLimiter('comments', 300, HOUR_SECONDS),
    reportsPerAccount: createLimiter('reports', 60, HOUR_SECONDS),
  };
}

/** Counts one event for `key`. Throws `rate_limited` if that exceeds the limit. */
export async function consumeRateLimit(limiter: RateLimiterPostgres, key: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / 1000);
    throw new ApiError('rate_limited', `Rate limit exceeded. Retry in ${retryAfterSeconds} s.`, {
      retryAfterSeconds,
    });
  }
}

/** Deletes every limiter's counters for `keys`. */
export async function deleteRateLimits(
  { database, rateLimiters }: { database: Sequelize; rateLimiters: RateLimiters },
  keys: string[],
  transaction: Transaction,
): Promise<void> {
  const prefixedKeys = Object.values(rateLimiters).flatMap((limiter) =>
    keys.map((key) => limiter.getKey(key)),
  );
  await database.query('DELETE FROM rate_limits WHERE key = ANY($prefixedKeys)', {
    bind: { prefixedKeys },
    transaction,
  });
}

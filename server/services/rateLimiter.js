import { AppError } from '@hopword/core';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { DAY_SECONDS, HOUR_SECONDS, MINUTE_SECONDS } from '../db/time.js';
import { hashToken } from './tokens.js';

/** `points` uses in `duration` seconds. A network's limits fit 500 people behind one address. */
export const RATE_LIMITS = {
  loginByAccountAndNetwork: { points: 10, duration: 15 * MINUTE_SECONDS },
  loginByAccount: { points: 30, duration: 15 * MINUTE_SECONDS },
  loginByNetwork: { points: 1_000, duration: 15 * MINUTE_SECONDS },
  passwordChangeByUser: { points: 10, duration: 15 * MINUTE_SECONDS },
  codeRequestByEmail: { points: 5, duration: 15 * MINUTE_SECONDS },
  dailyCodeRequestByEmail: { points: 20, duration: DAY_SECONDS },
  codeRequestByNetwork: { points: 1_500, duration: HOUR_SECONDS },
  codeAttemptByNetwork: { points: 2_000, duration: 15 * MINUTE_SECONDS },
  ssoStartByNetwork: { points: 2_000, duration: 15 * MINUTE_SECONDS },
  invitationByInviter: { points: 2_000, duration: DAY_SECONDS },
  invitationByInviterAndEmail: { points: 5, duration: HOUR_SECONDS },
};

/** Counts in PostgreSQL, so that all processes share the limits. Use it outside transactions. */
export function createRateLimiter(db) {
  const limiters = new Map(
    Object.entries(RATE_LIMITS).map(([limitName, limit]) => [
      limitName,
      new RateLimiterPostgres({
        ...limit,
        keyPrefix: limitName,
        storeClient: db.$client,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
      }),
    ]),
  );

  return {
    /** Throws `rate_limited` when `key` has exceeded the limit. */
    async consumePoints(limitName, key, pointCount = 1) {
      try {
        await limiters.get(limitName).consume(hashToken(key), pointCount);
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        const retryAfterSeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
        const message = `Too many requests; retry in ${retryAfterSeconds} seconds`;
        throw new AppError('rate_limited', message, { retryAfterSeconds });
      }
    },

    async refundPoint(limitName, key) {
      await limiters.get(limitName).reward(hashToken(key));
    },

    async resetPoints(limitName, key) {
      await limiters.get(limitName).delete(hashToken(key));
    },
  };
}

import { createHash } from "node:crypto";

import type { Pool } from "pg";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";

const MINUTE_S = 60;
const HOUR_S = 3600;

/** Limits on a network address leave room for a whole gym behind it. */
export const RATES = {
  signUpFromAddress: { points: 1000, duration: HOUR_S, what: "new accounts from this network" },
  logInFromAddress: { points: 300, duration: 15 * MINUTE_S, what: "sign-in attempts" },
  logInToAccountFromAddress: { points: 10, duration: 15 * MINUTE_S, what: "sign-in attempts" },
  logInToAccount: { points: 100, duration: HOUR_S, what: "sign-in attempts" },
  mailFromAddress: { points: 300, duration: HOUR_S, what: "sign-in links" },
  mailToRecipient: { points: 5, duration: 15 * MINUTE_S, what: "sign-in links" },
  password: { points: 10, duration: 15 * MINUTE_S, what: "password changes" },
  avatar: { points: 30, duration: HOUR_S, what: "profile pictures" },
  gym: { points: 100, duration: HOUR_S, what: "new gyms" },
  lift: { points: 3000, duration: HOUR_S, what: "new lifts" },
  analysisRetry: { points: 60, duration: HOUR_S, what: "retries" },
  comment: { points: 200, duration: 10 * MINUTE_S, what: "comments" },
  report: { points: 30, duration: HOUR_S, what: "reports" },
  shareRender: { points: 30, duration: HOUR_S, what: "share videos" },
  export: { points: 20, duration: HOUR_S, what: "exports" },
} as const;
type Rate = keyof typeof RATES;

export class RateLimitError extends Error {
  constructor(
    what: string,
    readonly retryAfterS: number,
  ) {
    const minutes = Math.ceil(retryAfterS / MINUTE_S);
    super(`Too many ${what}. Try again in ${minutes > 1 ? `${minutes} minutes` : "a minute"}.`);
  }
}

/** Counts in the database, so that all processes share each limit. Not for use in a transaction. */
export type Limiter = {
  /** Counts one use by `subject`, and rejects with a `RateLimitError` past the limit. */
  consume(rate: Rate, subject: string): Promise<void>;
  /** Gives back a use that turned out not to count. */
  refund(rate: Rate, subject: string): Promise<void>;
};

export function createLimiter(pool: Pool): Limiter {
  function counter(rate: Rate): RateLimiterPostgres {
    const { points, duration } = RATES[rate];
    return new RateLimiterPostgres({
      storeClient: pool,
      storeType: "pool",
      tableName: "rate_limits",
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: rate,
      points,
      duration,
    });
  }

  return {
    async consume(rate, subject) {
      try {
        await counter(rate).consume(digest(subject));
      } catch (refusal) {
        if (!(refusal instanceof RateLimiterRes)) throw refusal;
        // A refusal is no use, and must not eat the refunds of uses that are still under way.
        await counter(rate).reward(digest(subject));
        throw new RateLimitError(RATES[rate].what, Math.ceil(refusal.msBeforeNext / 1000));
      }
    },
    async refund(rate, subject) {
      await counter(rate).reward(digest(subject));
    },
  };
}

/** Keeps email and network addresses out of the table. */
function digest(subject: string): string {
  return createHash("sha256").update(subject).digest("base64url");
}

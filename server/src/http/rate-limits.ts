import type { FastifyInstance, FastifyRequest } from 'fastify';
import { Refusal } from '../services/refusal';

/**
 * A whole office can share one address, so whatever has a session is counted by session, and a sign-in counts
 * against its address only if it fails. The short window keeps one person's mischief short for the rest.
 */
export const callsPerMinute = { session: 60_000, uploads: 2_400, failedSignIns: 120, codeRequests: 120 };

export interface RateLimit {
  /** Throws when the allowance is used up. */
  spend: (request: FastifyRequest) => Promise<void>;
  refund: (request: FastifyRequest) => Promise<unknown>;
}

function rateLimit(limiter: ReturnType<FastifyInstance['createRateLimit']>): RateLimit {
  return {
    async spend(request) {
      const usage = await limiter(request);
      if (!usage.isAllowed && usage.isExceeded) {
        throw new Refusal('tooManyRequests', 'Too many calls', { retryAfterSeconds: usage.ttlInSeconds });
      }
    },
    refund: (request) => limiter(request, { refund: true }),
  };
}

export function limitByAddress(app: FastifyInstance, max: number): RateLimit {
  return rateLimit(app.createRateLimit({ max }));
}

export function limitBySession(app: FastifyInstance, max: number): RateLimit {
  return rateLimit(app.createRateLimit({ max, keyGenerator: (request) => request.actor.tokenHash }));
}

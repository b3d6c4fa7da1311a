import type { FastifyInstance, FastifyRequest } from 'fastify';
import { Refusal } from '../services/refusal';

/** By session, since a whole office can share one address. Sign-in has a throttle of its own. */
export const callsPerMinute = { session: 60_000, uploads: 2_400 };

/** A hook that throws when the session's allowance is used up. */
export function limitBySession(
  app: FastifyInstance,
  max: number,
): (request: FastifyRequest) => Promise<void> {
  const limiter = app.createRateLimit({ max, keyGenerator: (request) => request.actor.tokenHash });
  return async (request) => {
    const usage = await limiter(request);
    if (!usage.isAllowed && usage.isExceeded) {
      throw new Refusal('tooManyRequests', 'Too many calls', { retryAfterSeconds: usage.ttlInSeconds });
    }
  };
}

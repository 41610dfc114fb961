import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import fp from 'fastify-plugin';
import { MINUTE } from '../clock.js';
import { ApiError } from './errors.js';

/** The client's address. An IPv6 network counts as one, since each subscriber has a whole one. */
export const addressOf = (request) => normalizeIP(request.ip ?? '');

/** Adds `app.countRequest(request)`: one allowance per person, for calls and socket frames alike. */
export default fp(async (app) => {
  await app.register(rateLimit, { global: false });
  const count = app.createRateLimit({
    max: app.context.settings.rateLimitPerMinute,
    timeWindow: MINUTE,
    cache: 100_000,
    keyGenerator: (request) => request.user?.id ?? addressOf(request),
  });
  app.decorate('countRequest', async (request) => {
    const { isExceeded, ttlInSeconds } = await count(request);
    if (isExceeded) throw new ApiError('rate_limited', { retryAfterSeconds: ttlInSeconds });
  });
});

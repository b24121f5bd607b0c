import type { Request, RequestHandler } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { z } from 'zod';
import { ApiError } from './errors.ts';
import { emailSchema } from './schemas.ts';

const WINDOW_MINUTES = 15;
const accountSchema = z.object({ email: emailSchema });

export function getAddressKey(request: Request): string {
  return ipKeyGenerator(request.ip ?? '');
}

export function getAccountKey(request: Request): string {
  return accountSchema.safeParse(request.body).data?.email ?? '';
}

interface RateLimiterOptions {
  /** Requests allowed per key in each 15-minute window. */
  limit: number;
  getKey: (request: Request) => string;
  countsFailuresOnly?: boolean;
}

export function createRateLimiter({
  limit,
  getKey,
  countsFailuresOnly = false,
}: RateLimiterOptions): RequestHandler {
  return rateLimit({
    windowMs: WINDOW_MINUTES * 60_000,
    limit,
    keyGenerator: getKey,
    skipSuccessfulRequests: countsFailuresOnly,
    handler: (_request, _response, next) =>
      next(new ApiError(429, 'rate_limited', `Too many attempts. Try again in ${WINDOW_MINUTES} minutes.`)),
  });
}

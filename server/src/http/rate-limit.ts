import { getTableName } from 'drizzle-orm';
import type { RequestHandler } from 'express';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { Database } from '@/db/database';

import { HttpError } from './errors';
import { rateLimits } from './tables';

type RateLimit = { name: string; requestCount: number; windowSeconds: number };

/** Reduces an IPv6 `address` to its /64 network, because one subscriber can use every address in it. */
function getClientKey(address: string): string {
  const isIpv6 = ipaddr.isValid(address) && ipaddr.process(address).kind() === 'ipv6';
  return isIpv6 ? ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`).toString() : address;
}

/** Allows each client address `requestCount` requests in `windowSeconds`, counted across all instances. */
export function createRateLimiter(
  database: Database,
  { name, requestCount, windowSeconds }: RateLimit,
): RequestHandler {
  const limiter = new RateLimiterPostgres({
    storeClient: database.$client,
    tableName: getTableName(rateLimits),
    tableCreated: true,
    keyPrefix: name,
    points: requestCount,
    duration: windowSeconds,
    inMemoryBlockOnConsumed: requestCount + 1,
  });

  return async (request, response, next) => {
    try {
      await limiter.consume(getClientKey(request.ip ?? 'unknown'));
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) {
        throw new HttpError('unavailable', 'rate limit query failed', { cause: rejection });
      }
      response.set('Retry-After', String(Math.max(1, Math.ceil(rejection.msBeforeNext / 1000))));
      throw new HttpError('rate_limited');
    }
    next();
  };
}

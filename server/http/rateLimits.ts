import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

import { hashText } from '../auth/hashing';
import type { ServerContext } from '../context';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../durations';
import { ApiError } from './errors';

interface RateLimit {
  maxCount: number;
  windowMs: number;
}

export const DEFAULT_RATE_LIMITS = {
  requestsPerUser: { maxCount: 600, windowMs: MINUTE_MS },
  registrationsPerIp: { maxCount: 30, windowMs: HOUR_MS },
  signInsPerIp: { maxCount: 100, windowMs: 15 * MINUTE_MS },
  // One client reaches this limit long before it can lock the owner out through the next one.
  signInsPerUsernameAndIp: { maxCount: 10, windowMs: 15 * MINUTE_MS },
  signInsPerUsername: { maxCount: 100, windowMs: HOUR_MS },
  passwordChecksPerUser: { maxCount: 10, windowMs: 15 * MINUTE_MS },
  codesPerIp: { maxCount: 20, windowMs: HOUR_MS },
  codesPerAddress: { maxCount: 5, windowMs: HOUR_MS },
  codeAttemptsPerAddress: { maxCount: 20, windowMs: DAY_MS },
  invitesPerUser: { maxCount: 30, windowMs: HOUR_MS },
  comparisonsPerUser: { maxCount: 60, windowMs: MINUTE_MS },
  receiptsPerUser: { maxCount: 30, windowMs: HOUR_MS },
  barcodesPerIp: { maxCount: 120, windowMs: MINUTE_MS },
} satisfies Record<string, RateLimit>;

type RateLimitName = keyof typeof DEFAULT_RATE_LIMITS;

/** An omitted limit is not enforced. */
export type RateLimits = Partial<Record<RateLimitName, RateLimit>>;

/** Counts one event for `subject` in the store, so that all instances share the count. */
export async function enforceRateLimit(
  { store, rateLimits, getCurrentTime }: ServerContext,
  name: RateLimitName,
  subject: string,
): Promise<void> {
  const limit = rateLimits[name];
  if (!limit) return;

  const now = getCurrentTime();
  const windowEnd = new Date(now.getTime() + limit.windowMs);
  const counter = await store.counters.increment(hashText(`${name}:${subject}`), now, windowEnd);
  if (counter.count <= limit.maxCount) return;

  const delaySeconds = Math.ceil((counter.expiresAt.getTime() - now.getTime()) / SECOND_MS);
  throw new ApiError('rateLimited', `Exceeded ${name} limit of ${limit.maxCount}`, delaySeconds);
}

/** Returns the client's IPv4 address or IPv6 /64 prefix: one subscriber controls a whole /64. */
export function getClientNetwork({ ip }: FastifyRequest): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

import { randomInt } from 'node:crypto';

import { CODE_LENGTH, CODE_LIFETIME_MINUTES, getAddressChannel } from '@/domain/api/credentials';

import { MINUTE_MS } from '../durations';
import { ApiError } from '../http/errors';
import { enforceRateLimit, getClientNetwork } from '../http/rateLimits';
import type { RequestScope } from '../http/route';
import { listCodeChannels } from './codeDelivery';
import { hashText } from './hashing';

const MAX_ATTEMPT_COUNT = 5;

/** What a code is valid for. A new code for the same target replaces the previous one. */
export type CodeTarget =
  | { purpose: 'signIn'; address: string }
  | { purpose: 'verifyAddress'; address: string; userId: string };

function getCodeKey(target: CodeTarget): string {
  const userId = target.purpose === 'verifyAddress' ? target.userId : '';
  return hashText(`${target.purpose}:${userId}:${target.address}`);
}

export function createInvalidCodeError(): ApiError {
  return new ApiError('invalidCode', 'The code is wrong, expired, used or out of attempts');
}

/** Stores and returns a new code. `userId` is null if no account has the address. */
export async function issueCode(
  { context, request }: RequestScope,
  target: CodeTarget,
  userId: string | null,
): Promise<string> {
  const channel = getAddressChannel(target.address);
  if (!listCodeChannels(context.providers).includes(channel)) {
    throw new ApiError('notConfigured', `No sender is configured for channel "${channel}"`);
  }
  await enforceRateLimit(context, 'codesPerIp', getClientNetwork(request));
  await enforceRateLimit(context, 'codesPerAddress', target.address);

  const key = getCodeKey(target);
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await context.store.codes.upsert({
    key,
    userId,
    codeHash: hashText(key + code),
    attemptCount: 0,
    expiresAt: new Date(context.getCurrentTime().getTime() + CODE_LIFETIME_MINUTES * MINUTE_MS),
  });
  return code;
}

/** Consumes `code` and returns the id of the user that it was sent to, or throws `invalidCode`. */
export async function redeemCode(
  { context, request }: RequestScope,
  target: CodeTarget,
  code: string,
): Promise<string> {
  const key = getCodeKey(target);
  await enforceRateLimit(context, 'signInsPerIp', getClientNetwork(request));
  await enforceRateLimit(context, 'codeAttemptsPerAddress', key);

  // Counting before comparing keeps concurrent guesses within the limit.
  const row = await context.store.codes.incrementAttempts(key);
  const isValid =
    row !== undefined &&
    row.attemptCount <= MAX_ATTEMPT_COUNT &&
    row.expiresAt > context.getCurrentTime() &&
    (await context.store.codes.deleteMatching(key, hashText(key + code)));
  if (!isValid || row.userId === null) throw createInvalidCodeError();
  return row.userId;
}

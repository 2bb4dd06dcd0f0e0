import type { EndpointReply } from '@/domain/api/endpoints';
import { MAX_PULL_RECORD_BYTES, MAX_PULL_RECORD_COUNT } from '@/domain/api/limits';

import type { ServerContext } from '../context';
import { enforceRateLimit } from '../http/rateLimits';
import type { RouteCall, RouteResult } from '../http/route';
import type { UserRow } from '../store/store';

interface Page {
  serializedRecords: string[];
  lastStamp: number;
  remainingCount: number;
}

async function readPage(
  context: ServerContext,
  user: UserRow,
  afterStamp: number,
  maxCount: number,
): Promise<Page> {
  // Most pulls find nothing new. They end here without a query, whatever the size of the diary.
  // They are also exempt from the rate limit: counting one would cost more than answering it.
  if (afterStamp >= user.lastStamp) {
    return { serializedRecords: [], lastStamp: user.lastStamp, remainingCount: 0 };
  }
  await enforceRateLimit(context, 'requestsPerUser', user.id);

  const { records } = context.store;
  const bounds = { afterStamp, maxCount, maxBytes: MAX_PULL_RECORD_BYTES };
  const rows = await records.readPage(user.id, bounds);
  const lastStamp = rows.at(-1)?.stamp ?? afterStamp;
  const isLastPage = lastStamp >= user.lastStamp;
  const remainingCount = isLastPage ? 0 : await records.countAfter(user.id, lastStamp);
  return { serializedRecords: rows.map(({ json }) => json), lastStamp, remainingCount };
}

export async function pullRecords(call: RouteCall<'pullRecords'>): RouteResult<'pullRecords'> {
  const { context } = call;
  const { user } = call.session;
  const { since, limit = MAX_PULL_RECORD_COUNT } = call.input;
  const page = await readPage(context, user, since ? Date.parse(since) : 0, limit);

  const envelope: Omit<EndpointReply<'pullRecords'>, 'records'> = {
    userId: user.id,
    epoch: user.epoch,
    serverTime: context.getCurrentTime().toISOString(),
    nextSince: new Date(page.lastStamp).toISOString(),
    remainingCount: page.remainingCount,
  };
  // Splices the stored JSON in, because parsing and serializing a page would block the event loop.
  const envelopeFields = JSON.stringify(envelope).slice(1, -1);
  return Buffer.from(`{${envelopeFields},"records":[${page.serializedRecords.join(',')}]}`);
}

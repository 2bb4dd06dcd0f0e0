import type { EndpointReply } from '@/domain/api/endpoints';
import { MAX_PULL_RECORD_BYTES, MAX_PULL_RECORD_COUNT } from '@/domain/api/limits';

import type { RouteCall, RouteResult } from '../http/route';
import type { RecordTable, UserRow } from '../store/store';
import { takeWithinBytes } from './recordRows';

interface Page {
  serializedRecords: string[];
  lastStamp: number;
  remainingCount: number;
}

async function readPage(
  records: RecordTable,
  user: UserRow,
  sinceStamp: number,
  limit: number,
): Promise<Page> {
  // Most pulls find nothing new. They end here without a query, whatever the size of the diary.
  if (sinceStamp >= user.lastStamp) {
    return { serializedRecords: [], lastStamp: user.lastStamp, remainingCount: 0 };
  }
  const sizes = await records.listSizesAfter(user.id, sinceStamp, limit);
  const stamps = takeWithinBytes(sizes, MAX_PULL_RECORD_BYTES).map(({ stamp }) => stamp);
  const lastStamp = stamps.at(-1) ?? sinceStamp;
  const serializedRecords = await records.readJson(user.id, stamps);

  // A record that a push replaced between the two queries has moved to a later page.
  const isLastPage = lastStamp >= user.lastStamp && serializedRecords.length === stamps.length;
  const remainingCount = isLastPage ? 0 : await records.countAfter(user.id, lastStamp);
  return { serializedRecords, lastStamp, remainingCount };
}

export async function pullRecords(call: RouteCall<'pullRecords'>): RouteResult<'pullRecords'> {
  const { store, getCurrentTime } = call.context;
  const { user } = call.session;
  const { since, limit = MAX_PULL_RECORD_COUNT } = call.input;
  const page = await readPage(store.records, user, since ? Date.parse(since) : 0, limit);

  const envelope: Omit<EndpointReply<'pullRecords'>, 'records'> = {
    userId: user.id,
    epoch: user.epoch,
    serverTime: getCurrentTime().toISOString(),
    nextSince: new Date(page.lastStamp).toISOString(),
    remainingCount: page.remainingCount,
  };
  // Splices the stored JSON in, because parsing and serializing a page would block the event loop.
  const envelopeFields = JSON.stringify(envelope).slice(1, -1);
  return Buffer.from(`{${envelopeFields},"records":[${page.serializedRecords.join(',')}]}`);
}

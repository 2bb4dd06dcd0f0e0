import {
  MAX_ACCOUNT_BYTES,
  MAX_ACCOUNT_RECORD_COUNT,
  MAX_PUSH_RECORD_COUNT,
} from '@/domain/api/limits';
import type { Refusal } from '@/domain/api/sync';

import { withLockedUser } from '../account/users';
import { isTimeZone } from '../friends/timeZones';
import { ApiError } from '../http/errors';
import type { RouteCall, RouteResult } from '../http/route';
import type { RecordRow, RecordTotals, UserRow } from '../store/store';
import { resolveConflicts, type Write } from './conflicts';
import { createRefusal, validateVersion } from './recordRows';

interface WritePlan {
  rows: RecordRow[];
  refusals: Refusal[];
  totals: RecordTotals;
}

/** Stamps the `writes` that fit in the account. One that frees space, such as a delete, always fits. */
function planWrites(user: UserRow, writes: readonly Write[], now: Date): WritePlan {
  let { lastStamp, recordCount, recordBytes } = user;
  const rows: RecordRow[] = [];
  const refusals: Refusal[] = [];

  for (const { version, row, replaced } of writes) {
    const addedBytes = row.byteCount - (replaced?.byteCount ?? 0);
    const exceedsBytes = addedBytes > 0 && recordBytes + addedBytes > MAX_ACCOUNT_BYTES;
    const exceedsCount = !replaced && recordCount >= MAX_ACCOUNT_RECORD_COUNT;
    if (exceedsBytes || exceedsCount) {
      refusals.push(createRefusal(version, 'accountFull'));
      continue;
    }
    // Strictly increasing even if this instance's clock is behind another's.
    lastStamp = Math.max(lastStamp + 1, now.getTime());
    recordCount += replaced ? 0 : 1;
    recordBytes += addedBytes;
    rows.push({ ...row, stamp: lastStamp });
  }
  return { rows, refusals, totals: { lastStamp, recordCount, recordBytes } };
}

export async function pushRecords(call: RouteCall<'pushRecords'>): RouteResult<'pushRecords'> {
  const { context, session, input } = call;
  if (input.userId !== session.user.id) {
    throw new ApiError('wrongAccount', "userId does not match the session's user");
  }
  if (input.records.length > MAX_PUSH_RECORD_COUNT) {
    throw new ApiError('tooLarge', `records has more than ${MAX_PUSH_RECORD_COUNT} items`);
  }
  const results = input.records.map(validateVersion);
  const candidates = results.filter((result) => 'row' in result);
  const invalidRecords = results.filter((result) => 'reason' in result);

  // The lock makes a user's pushes commit in stamp order, so no pull can skip a record.
  return withLockedUser(context.store, session.user.id, async (tables, user) => {
    const now = context.getCurrentTime();
    const { writes, winners } = await resolveConflicts(tables, user.id, candidates);
    const { rows, refusals, totals } = planWrites(user, writes, now);
    // If any record has another outcome, such as a stored delete, the reply must list each refusal.
    if (refusals.length > 0 && refusals.length === input.records.length) {
      const limits = `${MAX_ACCOUNT_BYTES} bytes or ${MAX_ACCOUNT_RECORD_COUNT} records`;
      throw new ApiError('accountFull', `The account would exceed ${limits}`);
    }

    if (rows.length > 0) await tables.records.upsert(user.id, rows, totals);
    // A device may know a zone that this Node release does not, which must not block its sync.
    if (input.timeZone !== user.timeZone && isTimeZone(input.timeZone)) {
      await tables.users.update(user.id, { timeZone: input.timeZone });
    }
    return {
      userId: user.id,
      epoch: user.epoch,
      serverTime: now.toISOString(),
      winners,
      refusals: [...invalidRecords, ...refusals],
    };
  });
}

import { MAX_WINNER_BYTES } from '@/domain/api/limits';
import { compareVersions, type RecordVersion } from '@/domain/records/recordVersion';

import { ApiError } from '../http/errors';
import type { RecordHeader, Tables } from '../store/store';
import { encodeRecordKey, readVersions, takeWithinBytes, type Candidate } from './recordRows';

export interface Write extends Candidate {
  replaced: RecordHeader | undefined;
}

interface Resolution {
  /** The candidates that are newer than the stored version. A repeated one is not written again. */
  writes: Write[];
  /** The stored versions that are newer than their candidate. */
  winners: RecordVersion[];
}

function selectNewestPerKey(candidates: readonly Candidate[]): Map<string, Candidate> {
  const newest = new Map<string, Candidate>();
  for (const candidate of candidates) {
    const previous = newest.get(candidate.row.key);
    if (!previous || compareVersions(candidate.version, previous.version) > 0) {
      newest.set(candidate.row.key, candidate);
    }
  }
  return newest;
}

/** Compares `candidates` with the stored versions. The caller must hold the user's lock. */
export async function resolveConflicts(
  tables: Tables,
  userId: string,
  candidates: readonly Candidate[],
): Promise<Resolution> {
  const newest = selectNewestPerKey(candidates);
  const headers = await tables.records.findHeaders(userId, [...newest.keys()]);
  const headersByKey = new Map(headers.map((header) => [header.key, header]));
  const attempts = [...newest].map(([key, candidate]) => ({
    ...candidate,
    replaced: headersByKey.get(key),
  }));
  const conflictingVersions = await readConflictingVersions(tables, userId, attempts);

  const resolution: Resolution = { writes: [], winners: [] };
  for (const attempt of attempts) {
    const stored = conflictingVersions.get(attempt.row.key);
    const order = stored ? compareVersions(attempt.version, stored) : 1;
    if (order > 0) resolution.writes.push(attempt);
    else if (stored && order < 0) resolution.winners.push(stored);
  }
  return resolution;
}

/** Reads only the stored versions that do not already lose on `updatedAt`, which is usually none. */
async function readConflictingVersions(
  tables: Tables,
  userId: string,
  attempts: readonly Write[],
): Promise<Map<string, RecordVersion>> {
  const headers = attempts.flatMap(({ version, replaced }) =>
    replaced && Date.parse(replaced.updatedAt) >= Date.parse(version.updatedAt) ? [replaced] : [],
  );
  if (takeWithinBytes(headers, MAX_WINNER_BYTES).length < headers.length) {
    throw new ApiError('tooLarge', `Winners exceed ${MAX_WINNER_BYTES} bytes; push fewer records`);
  }
  const versions = await readVersions(tables, userId, headers);
  return new Map(versions.map((version) => [encodeRecordKey(version), version]));
}

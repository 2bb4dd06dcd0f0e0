import type { z } from 'zod';

import { MAX_PULL_RECORD_BYTES, MAX_PULL_RECORD_COUNT } from '@/domain/api/limits';
import type { DayRange } from '@/domain/days';
import { logEntrySchema } from '@/domain/diary/logEntry';
import {
  calculateWeeklyFigures,
  getSharedWeek,
  getWeighInRange,
  type WeeklyFigures,
} from '@/domain/friends/weeklyFigures';
import { weightEntrySchema } from '@/domain/health/weightEntry';
import type { TableName } from '@/domain/records/tables';

import type { ServerContext } from '../context';
import type { UserRow } from '../store/store';
import { readVersions, takeWithinBytes } from '../sync/recordRows';
import { getDayInTimeZone } from './timeZones';

export async function readWeeklyFigures(
  { store, getCurrentTime }: ServerContext,
  user: UserRow,
): Promise<WeeklyFigures> {
  /** Reads at most one page. A push does not validate `data`, so any record may fail to parse. */
  async function readTable<Data>(
    tableName: TableName,
    schema: z.ZodType<Data>,
    range: DayRange,
  ): Promise<{ parsed: Data[]; skippedCount: number }> {
    // One extra row reveals that the page is incomplete.
    const limit = MAX_PULL_RECORD_COUNT + 1;
    const sizes = await store.records.listSizesByDate(user.id, { tableName, range, limit });
    const page = takeWithinBytes(sizes.slice(0, MAX_PULL_RECORD_COUNT), MAX_PULL_RECORD_BYTES);
    const versions = await readVersions(store, user.id, page);
    const parsed = versions.flatMap(({ data }) => schema.safeParse(data).data ?? []);
    return { parsed, skippedCount: sizes.length - parsed.length };
  }

  const today = getDayInTimeZone(getCurrentTime(), user.timeZone);
  const entries = await readTable('logEntries', logEntrySchema, getSharedWeek(today));
  const weighIns = await readTable('weightEntries', weightEntrySchema, getWeighInRange(today));
  return calculateWeeklyFigures(
    {
      entries: entries.parsed,
      unreadableEntryCount: entries.skippedCount,
      weighIns: weighIns.parsed,
    },
    today,
  );
}

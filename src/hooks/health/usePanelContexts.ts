import type { UseQueryResult } from '@tanstack/react-query';

import { listRecordsInRange } from '@/db/recordQueries';
import type { Day } from '@/domain/days';
import {
  getDietPeriod,
  summarizePanelContext,
  type PanelContext,
} from '@/domain/health/panelComparison';
import type { SqlReader } from '@/sql/connection';

import { useDatabaseQuery } from '../database/useDatabaseQuery';
import { useToday } from '../diary/useDays';

export interface PanelContexts {
  earlier: PanelContext;
  later: PanelContext;
}

async function loadContext(reader: SqlReader, panelDate: Day, today: Day): Promise<PanelContext> {
  const period = getDietPeriod(panelDate);
  const [entries, weighIns] = await Promise.all([
    listRecordsInRange(reader, 'logEntries', period),
    listRecordsInRange(reader, 'weightEntries', { start: period.start, end: panelDate }),
  ]);
  return summarizePanelContext(panelDate, { entries, weighIns }, today);
}

/** The diet and weight in the weeks before each of two panels. */
export function usePanelContexts(earlierDate: Day, laterDate: Day): UseQueryResult<PanelContexts> {
  const today = useToday();
  return useDatabaseQuery({
    key: ['panelContexts', earlierDate, laterDate, today],
    tables: ['logEntries', 'weightEntries'],
    load: async (reader) => ({
      earlier: await loadContext(reader, earlierDate, today),
      later: await loadContext(reader, laterDate, today),
    }),
  });
}

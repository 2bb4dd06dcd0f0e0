import type { UseQueryResult } from '@tanstack/react-query';

import { listRecordsInRange } from '@/db/recordQueries';
import type { Day } from '@/domain/days';
import {
  getDietPeriod,
  summarizePanelContext,
  type PanelContext,
} from '@/domain/health/panelComparison';
import type { SqlReader } from '@/sql/connection';

import {
  useDatabasePrefetch,
  useDatabaseQuery,
  type DatabaseQuery,
} from '../database/useDatabaseQuery';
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

function createContextsQuery(
  earlierDate: Day,
  laterDate: Day,
  today: Day,
): DatabaseQuery<PanelContexts> {
  return {
    key: ['panelContexts', earlierDate, laterDate, today],
    tables: ['logEntries', 'weightEntries'],
    async load(reader) {
      const [earlier, later] = await Promise.all([
        loadContext(reader, earlierDate, today),
        loadContext(reader, laterDate, today),
      ]);
      return { earlier, later };
    },
  };
}

/** The diet and weight in the weeks before each of two panels. */
export function usePanelContexts(earlierDate: Day, laterDate: Day): UseQueryResult<PanelContexts> {
  return useDatabaseQuery(createContextsQuery(earlierDate, laterDate, useToday()));
}

export function usePrefetchPanelContexts(earlierDate: Day, laterDate: Day): () => Promise<void> {
  const today = useToday();
  const prefetchQuery = useDatabasePrefetch();
  return () => prefetchQuery(createContextsQuery(earlierDate, laterDate, today));
}

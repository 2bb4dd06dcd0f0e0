import type { UseQueryResult } from '@tanstack/react-query';

import { readVitalHistory, type VitalHistory } from '@/db/vitalReadings';
import type { VitalKey } from '@/domain/health/vitals';

import { useDatabaseQuery } from '../database/useDatabaseQuery';

export function useVitalHistory(vital: VitalKey): UseQueryResult<VitalHistory> {
  return useDatabaseQuery({
    key: ['vitalHistory', vital],
    tables: ['vitalReadings', 'vitalTargets'],
    load: (reader) => readVitalHistory(reader, vital),
  });
}

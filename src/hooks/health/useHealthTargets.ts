import type { UseQueryResult } from '@tanstack/react-query';

import { readHealthTargets, saveHealthTargets } from '@/db/healthTargets';
import type { HealthTargetEdit, HealthTargets } from '@/domain/health/targets';

import { useDatabaseQuery } from '../database/useDatabaseQuery';
import { useDatabaseWrite, type DatabaseWrite } from '../database/useDatabaseWrite';

export function useHealthTargets(): UseQueryResult<HealthTargets> {
  return useDatabaseQuery({
    key: ['healthTargets'],
    tables: ['healthTargets'],
    load: readHealthTargets,
  });
}

export function useSaveHealthTargets(): DatabaseWrite<readonly HealthTargetEdit[]> {
  return useDatabaseWrite(saveHealthTargets);
}

import { assembleHealthTargets, type HealthTargets } from '@/domain/health/targets';
import type { SqlReader } from '@/sql/connection';

import { listRecords } from './recordQueries';

export async function readHealthTargets(reader: SqlReader): Promise<HealthTargets> {
  return assembleHealthTargets(await listRecords(reader, 'healthTargets'));
}

import {
  assembleHealthTargets,
  type HealthTargetEdit,
  type HealthTargets,
} from '@/domain/health/targets';
import type { RecordChange } from '@/domain/records/tables';
import type { SqlReader } from '@/sql/connection';

import { listRecords } from './recordQueries';
import type { Transaction } from './userDatabase';

export async function readHealthTargets(reader: SqlReader): Promise<HealthTargets> {
  return assembleHealthTargets(await listRecords(reader, 'healthTargets'));
}

export function saveHealthTargets(
  transaction: Transaction,
  edits: readonly HealthTargetEdit[],
): Promise<RecordChange[]> {
  return transaction.applyChanges(
    edits.map(({ key, value }) => ({
      table: 'healthTargets',
      id: key,
      data: value === null ? null : { value },
    })),
  );
}

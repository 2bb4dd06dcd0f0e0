import { assembleProfile, type Profile } from '@/domain/profile';
import type { RecordChange } from '@/domain/records/tables';
import type { SqlReader } from '@/sql/connection';

import { listRecords } from './recordQueries';
import type { Transaction } from './userDatabase';

export async function readProfile(reader: SqlReader): Promise<Profile> {
  return assembleProfile(await listRecords(reader, 'profileFields'));
}

export function saveProfileFields(
  transaction: Transaction,
  fields: Partial<Profile>,
): Promise<RecordChange[]> {
  return transaction.applyChanges(
    Object.entries(fields).map(([id, value]) => ({ table: 'profileFields', id, data: { value } })),
  );
}

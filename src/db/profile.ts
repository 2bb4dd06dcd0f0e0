import { assembleProfile, type Profile } from '@/domain/profile';
import type { RecordChange } from '@/domain/records/tables';
import type { SqlReader } from '@/sql/connection';

import { listRecords } from './recordQueries';
import type { Transaction } from './userDatabase';

export async function readProfile(reader: SqlReader): Promise<Profile> {
  return assembleProfile(await listRecords(reader, 'profileFields'));
}

/** Writes only the fields that differ, so that it cannot overwrite another device's edit of the rest. */
export async function saveProfileFields(
  transaction: Transaction,
  fields: Partial<Profile>,
): Promise<RecordChange[]> {
  const stored: Record<string, unknown> = await readProfile(transaction);
  return transaction.applyChanges(
    Object.entries(fields)
      .filter(([id, value]) => JSON.stringify(value) !== JSON.stringify(stored[id]))
      .map(([id, value]) => ({ table: 'profileFields', id, data: { value } })),
  );
}

import type { RecordKey } from '@/domain/records/recordVersion';
import type { SqlReader } from '@/sql/connection';
import { selectJsonRows } from '@/sql/jsonRows';

export interface BackupRow extends RecordKey {
  updatedAt: string;
  data: Record<string, unknown>;
  isUnreadable: 0 | 1;
}

/** Returns the rowid of every record that is not a tombstone, whatever its table. */
export function listLiveRowIds(reader: SqlReader): Promise<number[]> {
  return selectJsonRows(
    reader,
    `SELECT rowid AS json FROM records INDEXED BY records_by_date WHERE data IS NOT NULL
     UNION ALL SELECT rowid FROM records WHERE unreadable_data IS NOT NULL`,
  );
}

/** Returns the records in the order of `rowIds`. */
export function listBackupRows(reader: SqlReader, rowIds: readonly number[]): Promise<BackupRow[]> {
  return selectJsonRows(
    reader,
    `SELECT format('{"table":%s,"id":%s,"updatedAt":%s,"data":%s,"isUnreadable":%d}',
       json_quote(table_name), json_quote(records.id), json_quote(updated_at),
       coalesce(data, unreadable_data), data IS NULL) AS json
     FROM json_each(?) CROSS JOIN records ON records.rowid = value`,
    [JSON.stringify(rowIds)],
  );
}

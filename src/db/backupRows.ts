import type { RecordKey } from '@/domain/records/recordVersion';
import type { SqlReader } from '@/sql/connection';

export interface BackupRow extends RecordKey {
  updatedAt: string;
  /** The record's data without `foodJson`. */
  dataJson: string;
  /** The record's `food` field, if that is an object. */
  foodJson: string | null;
  isUnreadable: 0 | 1;
}

/** Returns the rowid of every record that is not a tombstone, whatever its table. */
export async function listLiveRowIds(reader: SqlReader): Promise<number[]> {
  const [row] = await reader.selectRows<{ rowIds: string }>(
    `SELECT json_group_array(rowid) AS rowIds FROM (
       SELECT rowid FROM records INDEXED BY records_by_date WHERE data IS NOT NULL
       UNION ALL SELECT rowid FROM records WHERE unreadable_data IS NOT NULL
     )`,
  );
  return row ? JSON.parse(row.rowIds) : [];
}

/** Returns the records in the order of `rowIds`. */
export function listBackupRows(reader: SqlReader, rowIds: readonly number[]): Promise<BackupRow[]> {
  return reader.selectRows(
    `SELECT table_name AS "table", records.id, updated_at AS updatedAt,
       iif(json_type(data, '$.food') = 'object', json_remove(data, '$.food'),
         coalesce(data, unreadable_data)) AS dataJson,
       iif(json_type(data, '$.food') = 'object', data -> '$.food', NULL) AS foodJson,
       data IS NULL AS isUnreadable
     FROM json_each(?) CROSS JOIN records ON records.rowid = value`,
    [JSON.stringify(rowIds)],
  );
}

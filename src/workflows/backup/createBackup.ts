import type { UserDatabase } from '@/db/userDatabase';
import { listBackupRows, listLiveRowIds, type BackupRow } from '@/db/backupRows';
import { getLocalDay } from '@/domain/days';
import { isJsonObject } from '@/domain/jsonObject';
import { serializeWithFood } from '@/domain/records/foodJson';
import { TABLE_SCHEMAS } from '@/domain/records/tables';
import { i18n } from '@/locales/i18n';
import type { OutgoingFile } from '@/services/files/files';

import { readInBatches, type ProgressListener } from '../batchProcessing';
import { BACKUP_FORMAT, BACKUP_VERSION, type BackupHeader, type RecordLine } from './backupFormat';

/** `foodIndexes` maps the JSON of each food written so far to its index, and is updated. */
function formatRecordLine(row: BackupRow, foodIndexes: Map<string, number>): string {
  const { table, id, updatedAt, data } = row;
  const line: RecordLine = { table, id, updatedAt, data };
  if (row.isUnreadable || !Object.hasOwn(TABLE_SCHEMAS, table)) line.isOpaque = true;
  if (!isJsonObject(data.food)) return JSON.stringify(line);

  const foodJson = JSON.stringify(data.food);
  line.data = { ...data, food: undefined };
  line.foodIndex = foodIndexes.get(foodJson);
  if (line.foodIndex !== undefined) return JSON.stringify(line);
  foodIndexes.set(foodJson, foodIndexes.size);
  return serializeWithFood(line, foodJson);
}

/** Returns a snapshot of every live record. The session and the account are not records. */
export function createBackup(
  database: UserDatabase,
  onProgress?: ProgressListener,
): Promise<OutgoingFile> {
  return database.runTransaction(async (transaction) => {
    const now = transaction.getCurrentTime();
    const rowIds = await listLiveRowIds(transaction);
    const header: BackupHeader = {
      format: BACKUP_FORMAT,
      version: BACKUP_VERSION,
      createdAt: now.toISOString(),
      recordCount: rowIds.length,
    };

    const chunks = [`${JSON.stringify(header)}\n`];
    const foodIndexes = new Map<string, number>();
    await readInBatches(rowIds, {
      onProgress,
      readRows: (batch) => listBackupRows(transaction, batch),
      processRows(rows) {
        chunks.push(rows.map((row) => `${formatRecordLine(row, foodIndexes)}\n`).join(''));
      },
    });
    return { name: i18n.t('backup.fileName', { day: getLocalDay(now) }), type: 'backup', chunks };
  });
}

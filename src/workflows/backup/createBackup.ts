import type { UserDatabase } from '@/db/userDatabase';
import { listBackupRows, listLiveRowIds, type BackupRow } from '@/db/backupRows';
import { getLocalDay } from '@/domain/days';
import { TABLE_SCHEMAS } from '@/domain/records/tables';
import { i18n } from '@/locales/i18n';
import type { OutgoingFile } from '@/services/files/files';

import { processInBatches, type ProgressListener } from '../batchProcessing';
import { BACKUP_FORMAT, BACKUP_VERSION, type BackupHeader, type RecordLine } from './backupFormat';

/** `foodIndexes` maps the JSON of each food written so far to its index, and is updated. */
function formatRecordLine(row: BackupRow, foodIndexes: Map<string, number>): string {
  const { table, id, updatedAt, dataJson, foodJson } = row;
  const line: RecordLine = { table, id, updatedAt, data: JSON.parse(dataJson) };
  if (row.isUnreadable || !Object.hasOwn(TABLE_SCHEMAS, table)) line.isOpaque = true;
  if (foodJson !== null) {
    line.foodIndex = foodIndexes.get(foodJson);
    if (line.foodIndex === undefined) {
      line.food = JSON.parse(foodJson);
      foodIndexes.set(foodJson, foodIndexes.size);
    }
  }
  return `${JSON.stringify(line)}\n`;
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
    await processInBatches(rowIds, { onProgress }, async (batch) => {
      const rows = await listBackupRows(transaction, batch);
      chunks.push(rows.map((row) => formatRecordLine(row, foodIndexes)).join(''));
    });
    return { name: i18n.t('backup.fileName', { day: getLocalDay(now) }), type: 'backup', chunks };
  });
}

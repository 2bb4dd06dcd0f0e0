import { randomUUID } from 'node:crypto';

import { openUserDatabase } from '@/db/userDatabase';
import { addDays } from '@/domain/days';
import type { RecordChange } from '@/domain/records/tables';
import { createBackup } from '@/workflows/backup/createBackup';

import { openNodeConnection } from '../../scripts/sqlite/nodeConnection';

export interface UploadFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Returns `entryCount` quick entries, one a day. */
export function createEntryChanges(entryCount: number): RecordChange[] {
  return Array.from({ length: entryCount }, (_, index) => {
    const date = addDays('2025-12-31', -index);
    const placement = { date, meal: 'lunch', createdAt: `${date}T12:00:00.000Z` } as const;
    return {
      table: 'logEntries',
      id: randomUUID(),
      data: { ...placement, kind: 'quick', quickCholesterolMg: 100, label: `Entry ${index}` },
    };
  });
}

export async function createBackupFile(entryCount: number): Promise<UploadFile> {
  const connection = openNodeConnection(':memory:');
  const database = await openUserDatabase(connection, {
    createId: randomUUID,
    getCurrentTime: () => new Date(),
  });
  const changes = createEntryChanges(entryCount);
  await database.runTransaction((transaction) => transaction.applyChanges(changes));
  const { name, chunks } = await createBackup(database);
  await connection.close();
  return { name, mimeType: 'text/plain', buffer: Buffer.from(chunks.join('')) };
}

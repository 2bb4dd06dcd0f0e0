import { readFileSync } from 'node:fs';
import path from 'node:path';

import { listTransfers } from '@/db/transfers';
import { ALL_DAYS } from '@/domain/days';
import { createBackup } from '@/workflows/backup/createBackup';
import { readBackup } from '@/workflows/backup/readBackup';
import { restoreBackup } from '@/workflows/backup/restoreBackup';
import { createExport } from '@/workflows/export/createExport';
import { commitImport } from '@/workflows/import/commitImport';
import { planImport } from '@/workflows/import/planImport';
import { readRows } from '@/workflows/import/readRows';
import { splitTables } from '@/workflows/import/splitTables';
import { undoTransfer } from '@/workflows/transfers';

import { commitChanges, openTestDatabase } from './database';

const TODAY = '2027-01-09';
const GUEST_SYNC = { syncRecords: async () => undefined };

/** `name` is relative to `test/formats/`. */
export function getSamplePath(name) {
  return path.join(__dirname, '../formats', name);
}

export function readSample(name) {
  return readFileSync(getSamplePath(name), 'utf8');
}

export function createIncomingFile(text, name = 'file.csv') {
  return { name, byteCount: Buffer.byteLength(text), readText: async () => text };
}

export async function createBackupText(database) {
  return (await createBackup(database)).chunks.join('');
}

export async function restoreText({ database, sync = GUEST_SYNC }, text) {
  return restoreBackup({ database, sync }, await readBackup(createIncomingFile(text)));
}

export async function createExportText(database, options = {}) {
  const file = await createExport(database, { range: ALL_DAYS, unitSystem: 'us', ...options });
  return file.chunks.join('');
}

export async function readImportText(text, answers = {}) {
  return readRows(await splitTables(createIncomingFile(text)), { answers, today: TODAY });
}

/** Imports `text` and returns the plan that was committed. */
export async function importText(database, text, answers = {}) {
  const source = await splitTables(createIncomingFile(text));
  const plan = await planImport(database, source, { answers, today: TODAY });
  await commitImport(database, plan);
  return plan;
}

/** Returns every record that is not a tombstone, readable or not. */
export async function listLiveVersions(database) {
  const rows = await database.selectRows(
    `SELECT table_name AS "table", id, updated_at AS updatedAt, data IS NULL AS isUnreadable,
       coalesce(data, unreadable_data) AS json
     FROM records WHERE json IS NOT NULL ORDER BY table_name, id`,
  );
  return rows.map(({ json, ...row }) => ({ ...row, data: JSON.parse(json) }));
}

export async function openDatabaseWith(changes) {
  const database = await openTestDatabase();
  await commitChanges(database, changes);
  return database;
}

export async function undoLatestTransfer(database, kind) {
  const [transfer] = await listTransfers(database, kind);
  await undoTransfer(database, transfer.id);
}

import type { RecordChange, TableName } from '@/domain/records/tables';
import type { SqlConnection } from '@/sql/connection';
import { createQueuedConnection, type QueuedConnection } from '@/sql/queuedConnection';

import { migrateDatabase } from './migrations';
import { writeRecordChanges } from './recordChanges';

/** The sources of record ids and timestamps, which tests replace. */
interface RecordEnvironment {
  createId(): string;
  getCurrentTime(): Date;
}

/** The record tables, and the tables that stay on this device. */
export type ObservableTable =
  TableName | 'syncQueue' | 'deviceState' | 'replacedNotes' | 'recentViews' | 'transfers';

export interface Transaction extends SqlConnection, RecordEnvironment {
  /** Writes the user's `changes` with their SyncQueue rows. Returns the changes that undo them. */
  applyChanges(changes: readonly RecordChange[]): Promise<RecordChange[]>;
  /** Reports a write to `table` that did not go through `applyChanges`. */
  markChanged(table: string): void;
}

type CommitListener = (changedTables: ReadonlySet<string>) => void;

export interface UserDatabase
  extends Pick<QueuedConnection, 'selectRows' | 'runExclusive'>, RecordEnvironment {
  runTransaction<Result>(task: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** Calls `listener` after each commit that changed a table. Returns the unsubscribe function. */
  subscribeToCommits(listener: CommitListener): () => void;
}

/**
 * An entry is about 1 KB, so large pages need fewer file operations. The page size applies only to a
 * new file. The cache (in KiB) can grow to hold the indexes of a ten-year diary. Secure deletion is
 * always on, because a wipe does not overwrite the pages that earlier deletions freed. Truncating
 * the journal is as safe as deleting it, and saves file operations in every commit.
 */
const CONNECTION_SETTINGS = `
  PRAGMA page_size = 32768;
  PRAGMA cache_size = -32000;
  PRAGMA main.secure_delete = ON;
  PRAGMA main.journal_mode = TRUNCATE;
`;

function createTransaction(
  connection: SqlConnection,
  environment: RecordEnvironment,
  changedTables: Set<string>,
): Transaction {
  return {
    ...connection,
    ...environment,
    markChanged: (table) => changedTables.add(table),
    applyChanges(changes) {
      for (const { table } of changes) changedTables.add(table).add('syncQueue');
      return writeRecordChanges(connection, changes, environment.getCurrentTime());
    },
  };
}

/** Migrates the database behind `connection`. On failure, closes it and rethrows. */
export async function openUserDatabase(
  connection: SqlConnection,
  environment: RecordEnvironment,
): Promise<UserDatabase> {
  const queue = createQueuedConnection(connection);
  try {
    await connection.runScript(CONNECTION_SETTINGS);
    await migrateDatabase(queue);
  } catch (error) {
    await connection.close();
    throw error;
  }

  const listeners = new Set<CommitListener>();
  return {
    ...environment,
    selectRows: queue.selectRows,
    runExclusive: queue.runExclusive,
    async runTransaction(task) {
      const changedTables = new Set<string>();
      const result = await queue.runTransaction(() =>
        task(createTransaction(connection, environment, changedTables)),
      );
      if (changedTables.size > 0) listeners.forEach((listener) => listener(changedTables));
      return result;
    },
    subscribeToCommits(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

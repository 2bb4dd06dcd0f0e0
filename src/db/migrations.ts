import type { QueuedConnection } from '@/sql/queuedConnection';

/** Migration N is at index N - 1. A released migration is never edited; append a new one. */
const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE records (
    table_name TEXT NOT NULL,
    id TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    date TEXT, -- copy of data.date, for range queries
    data TEXT, -- JSON; NULL for a tombstone or an unreadable record
    unreadable_data TEXT, -- JSON from the server that fails this release's schema
    is_remote INTEGER NOT NULL DEFAULT 0, -- whether another device wrote this version
    PRIMARY KEY (table_name, id)
  );
  CREATE INDEX records_by_date ON records (table_name, date) WHERE data IS NOT NULL;
  CREATE INDEX records_unreadable ON records (table_name, id) WHERE unreadable_data IS NOT NULL;

  -- Each change replaces the record's row and takes a new id, so an id identifies one version.
  CREATE TABLE sync_queue (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    table_name TEXT NOT NULL,
    record_id TEXT NOT NULL,
    op TEXT NOT NULL CHECK (op IN ('upsert', 'delete')),
    queued_at TEXT NOT NULL,
    needs_correction INTEGER NOT NULL DEFAULT 0, -- updated_at is still by this device's clock
    replaced_updated_at TEXT, -- the corrected updated_at must be later than this
    refusal TEXT, -- why the server refused this version
    UNIQUE (table_name, record_id)
  );
  CREATE INDEX sync_queue_uncorrected ON sync_queue (id) WHERE needs_correction;

  CREATE TABLE replaced_notes (
    id INTEGER PRIMARY KEY,
    date TEXT NOT NULL,
    text TEXT NOT NULL,
    UNIQUE (date, text)
  );

  CREATE TABLE transfers (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    kind TEXT NOT NULL CHECK (kind IN ('restore', 'import')),
    file_name TEXT NOT NULL,
    created_at TEXT NOT NULL
  );

  -- The safety copy: each record that a transfer wrote, as it was before.
  CREATE TABLE transfer_records (
    table_name TEXT NOT NULL,
    record_id TEXT NOT NULL,
    transfer_id INTEGER NOT NULL,
    updated_at TEXT NOT NULL, -- of the version that the transfer wrote
    previous_data TEXT, -- JSON; NULL if the transfer created the record
    PRIMARY KEY (table_name, record_id)
  ) WITHOUT ROWID;

  CREATE TABLE device_state (
    key TEXT PRIMARY KEY,
    value TEXT NOT NULL -- JSON
  );

  CREATE TABLE recent_views (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    food_id TEXT NOT NULL UNIQUE,
    viewed_at TEXT NOT NULL,
    food TEXT NOT NULL
  );
  `,
  `
  -- The safety copy of a restore or import. Any later write of the record clears both columns.
  ALTER TABLE records ADD COLUMN transfer_id INTEGER;
  -- JSON of the data that the transfer replaced; NULL if the transfer created the record.
  ALTER TABLE records ADD COLUMN previous_data TEXT;
  CREATE INDEX records_by_transfer ON records (transfer_id) WHERE transfer_id IS NOT NULL;

  UPDATE records SET transfer_id = copy.transfer_id, previous_data = copy.previous_data
  FROM transfer_records AS copy
  WHERE records.table_name = copy.table_name AND records.id = copy.record_id
    AND records.updated_at = copy.updated_at;
  DROP TABLE transfer_records;
  `,
];

export class NewerDatabaseError extends Error {
  constructor(version: number, supportedVersion: number) {
    super(`Database schema version ${version} is newer than supported ${supportedVersion}`);
  }
}

/** Applies each pending migration in its own transaction. A newer database is left untouched. */
export async function migrateDatabase(
  queue: QueuedConnection,
  migrations: readonly string[] = MIGRATIONS,
): Promise<void> {
  const [row] = await queue.selectRows<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > migrations.length) throw new NewerDatabaseError(version, migrations.length);

  for (const [index, sql] of migrations.entries()) {
    if (index < version) continue;
    await queue.runTransaction((connection) =>
      connection.runScript(`${sql}; PRAGMA user_version = ${index + 1};`),
    );
  }
}

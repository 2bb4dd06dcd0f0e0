/** BLOBs are excluded because expo-sqlite misreads them on the web; select `hex(column)`. */
export type SqlValue = string | number | null;

export interface SqlReader {
  selectRows<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
}

/** One SQLite connection: expo-sqlite in the app, better-sqlite3 in tests and scripts. */
export interface SqlConnection extends SqlReader {
  runStatement(sql: string, parameters?: readonly SqlValue[]): Promise<void>;
  /** Runs several statements that take no parameters. */
  runScript(sql: string): Promise<void>;
  close(): Promise<void>;
}

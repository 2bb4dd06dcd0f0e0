import Database from 'better-sqlite3';

import type { SqlConnection, SqlValue } from '@/sql/connection';

/** Opens `path` (or `:memory:`) with better-sqlite3, behind the app's own SQL interface. */
export function openNodeConnection(path: string, options?: Database.Options): SqlConnection {
  const database = new Database(path, options);
  return {
    async selectRows<Row>(sql: string, parameters: readonly SqlValue[] = []): Promise<Row[]> {
      return database.prepare(sql).all(parameters) as Row[];
    },
    async runStatement(sql, parameters = []) {
      database.prepare(sql).run(parameters);
    },
    async runScript(sql) {
      database.exec(sql);
    },
    async close() {
      database.close();
    },
  };
}

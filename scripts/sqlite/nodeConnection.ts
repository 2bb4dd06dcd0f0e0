import Database from 'better-sqlite3';

import type { SqlConnection, SqlValue } from '@/sql/connection';

/** Opens `path` (or `:memory:`) with better-sqlite3. It reuses prepared statements, as the app does. */
export function openNodeConnection(path: string, options?: Database.Options): SqlConnection {
  const database = new Database(path, options);
  const statements = new Map<string, Database.Statement>();

  function prepareStatement(sql: string): Database.Statement {
    const statement = statements.get(sql) ?? database.prepare(sql);
    statements.set(sql, statement);
    return statement;
  }

  return {
    async selectRows<Row>(sql: string, parameters: readonly SqlValue[] = []): Promise<Row[]> {
      return prepareStatement(sql).all(parameters) as Row[];
    },
    async runStatement(sql, parameters = []) {
      prepareStatement(sql).run(parameters);
    },
    async runScript(sql) {
      database.exec(sql);
    },
    async close() {
      database.close();
    },
  };
}

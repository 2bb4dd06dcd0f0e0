import Database from 'better-sqlite3';

import type { SqlConnection, SqlValue } from '@/sql/connection';

interface ConnectionOptions extends Database.Options {
  /** Off by default, so that benchmarks pay for each prepare as the app does. */
  cachesStatements?: boolean;
}

/** Opens `path` (or `:memory:`) with better-sqlite3, behind the app's own SQL interface. */
export function openNodeConnection(
  path: string,
  { cachesStatements, ...options }: ConnectionOptions = {},
): SqlConnection {
  const database = new Database(path, options);
  const statements = new Map<string, Database.Statement>();

  function prepareStatement(sql: string): Database.Statement {
    const statement = statements.get(sql) ?? database.prepare(sql);
    if (cachesStatements) statements.set(sql, statement);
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

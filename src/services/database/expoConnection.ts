import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '@/sql/connection';
import { createQueuedConnection } from '@/sql/queuedConnection';

const MAX_CACHED_STATEMENTS = 100;

/**
 * Adapts expo-sqlite to `SqlConnection`. Queries reuse their prepared statements, which halves the
 * asynchronous calls per query.
 */
export function createExpoConnection(database: SQLiteDatabase): SqlConnection {
  // A running query removes its statement from here, because a statement has only one cursor.
  const idleStatements = new Map<string, SQLiteStatement[]>();

  async function finalizeStatements(): Promise<void> {
    const statements = [...idleStatements.values()].flat();
    idleStatements.clear();
    // Finalizing a statement that failed rejects with the error that its caller has already seen.
    await Promise.allSettled(statements.map((statement) => statement.finalizeAsync()));
  }

  function releaseStatement(sql: string, statement: SQLiteStatement): void {
    idleStatements.set(sql, [...(idleStatements.get(sql) ?? []), statement]);
  }

  async function selectRows<Row>(
    sql: string,
    parameters: readonly SqlValue[] = [],
  ): Promise<Row[]> {
    if (idleStatements.size >= MAX_CACHED_STATEMENTS) await finalizeStatements();
    const statement = idleStatements.get(sql)?.pop() ?? (await database.prepareAsync(sql));
    try {
      const rows = await (await statement.executeAsync<Row>([...parameters])).getAllAsync();
      releaseStatement(sql, statement);
      return rows;
    } catch (error) {
      releaseStatement(sql, statement);
      await finalizeStatements();
      throw error;
    }
  }

  const connection: SqlConnection = {
    selectRows,
    runStatement: async (sql, parameters) => void (await selectRows(sql, parameters)),
    runScript: (sql) => database.execAsync(sql),
    async close() {
      await finalizeStatements();
      await database.closeAsync();
    },
  };
  // A transaction may start several queries at once, and a ROLLBACK must not overtake a write.
  const queue = createQueuedConnection(connection);
  return {
    selectRows: queue.selectRows,
    runStatement: (sql, parameters) =>
      queue.runExclusive(() => connection.runStatement(sql, parameters)),
    runScript: (sql) => queue.runExclusive(() => connection.runScript(sql)),
    close: () => queue.runExclusive(connection.close),
  };
}

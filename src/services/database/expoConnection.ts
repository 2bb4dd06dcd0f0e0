import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '@/sql/connection';
import { createQueuedConnection } from '@/sql/queuedConnection';

const MAX_CACHED_STATEMENTS = 100;

/**
 * Adapts expo-sqlite to `SqlConnection`. Queries reuse their prepared statements, which halves the
 * asynchronous calls per query.
 */
export function createExpoConnection(database: SQLiteDatabase): SqlConnection {
  const statements = new Map<string, SQLiteStatement>();

  async function finalizeStatements(): Promise<void> {
    // Finalizing a statement that failed rejects with the error that its caller has already seen.
    await Promise.allSettled(
      [...statements.values()].map((statement) => statement.finalizeAsync()),
    );
    statements.clear();
  }

  async function selectRows<Row>(
    sql: string,
    parameters: readonly SqlValue[] = [],
  ): Promise<Row[]> {
    if (statements.size >= MAX_CACHED_STATEMENTS) await finalizeStatements();
    const statement = statements.get(sql) ?? (await database.prepareAsync(sql));
    statements.set(sql, statement);
    try {
      return await (await statement.executeAsync<Row>([...parameters])).getAllAsync();
    } catch (error) {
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
  // A transaction may start several queries at once. A statement has only one cursor, and a
  // ROLLBACK must not overtake a write.
  const queue = createQueuedConnection(connection);
  return {
    selectRows: queue.selectRows,
    runStatement: (sql, parameters) =>
      queue.runExclusive(() => connection.runStatement(sql, parameters)),
    runScript: (sql) => queue.runExclusive(() => connection.runScript(sql)),
    close: () => queue.runExclusive(connection.close),
  };
}

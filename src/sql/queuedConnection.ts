import type { SqlConnection, SqlReader, SqlValue } from './connection';

type Task<Result> = (connection: SqlConnection) => Promise<Result>;

/**
 * Serialises access to one connection, so no query observes another caller's open transaction.
 * Consecutive `selectRows` calls run concurrently, so they share their asynchronous round trips.
 * A task must use the connection that it is given: calling back into the queue deadlocks.
 */
export interface QueuedConnection extends SqlReader {
  runExclusive<Result>(task: Task<Result>): Promise<Result>;
  /** Commits if `task` resolves and rolls back if it rejects. */
  runTransaction<Result>(task: Task<Result>): Promise<Result>;
}

export function createQueuedConnection(connection: SqlConnection): QueuedConnection {
  let queueTail: Promise<unknown> = Promise.resolve();
  let lastExclusiveTask = queueTail;

  function runExclusive<Result>(task: Task<Result>): Promise<Result> {
    const result = queueTail.then(() => task(connection));
    queueTail = result.catch(() => undefined);
    lastExclusiveTask = queueTail;
    return result;
  }

  function selectRows<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]> {
    const result = lastExclusiveTask.then(() => connection.selectRows<Row>(sql, parameters));
    // Discards the results, which the chain would otherwise retain.
    queueTail = Promise.allSettled([queueTail, result]).then(() => undefined);
    return result;
  }

  async function runInTransaction<Result>(task: Task<Result>): Promise<Result> {
    await connection.runScript('BEGIN');
    try {
      const result = await task(connection);
      await connection.runScript('COMMIT');
      return result;
    } catch (error) {
      // After SQLITE_FULL or an I/O error SQLite has already rolled back, and ROLLBACK fails.
      await connection.runScript('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }

  return {
    selectRows,
    runExclusive,
    runTransaction: (task) => runExclusive(() => runInTransaction(task)),
  };
}

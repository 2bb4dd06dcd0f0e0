import type { PostgresPool, PostgresPoolClient } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 5000;
const KEEP_ALIVE_DELAY_MS = 10_000;

/** Releases the user lock of an instance that froze or lost its network during a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 10_000;

/**
 * Names each parameterized statement, so PostgreSQL parses and plans it once per connection.
 * Queries must therefore pass lists as array parameters, which keeps the number of statements
 * fixed, and must name their columns: a prepared `SELECT *` fails once a migration adds a column.
 */
function withPreparedStatements(pool: Pool): PostgresPool {
  const statementNames = new Map<string, string>();

  function getStatementName(text: string): string {
    const name = statementNames.get(text) ?? `statement_${statementNames.size}`;
    statementNames.set(text, name);
    return name;
  }

  return {
    async connect() {
      const client = await pool.connect();
      function runQuery(text: string, values: unknown[]): unknown {
        const name = values.length > 0 ? getStatementName(text) : undefined;
        return client.query({ name, text, values });
      }
      // The cast omits the overload for cursors, which the store does not use.
      return { query: runQuery as PostgresPoolClient['query'], release: () => client.release() };
    },
    end: () => pool.end(),
  };
}

export function createConnectionPool(databaseUrl: string): PostgresPool {
  // Stamps and counts are far below 2^53.
  const typeParsers = new TypeOverrides();
  typeParsers.setTypeParser(types.builtins.INT8, Number);

  const pool = new Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    // Keeps idle connections, so that a burst does not wait to connect and prepare its statements.
    min: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    types: typeParsers,
  });

  // An `error` event without a listener would end the process. There is nothing to handle: the
  // pool discards the broken connection, and a query that was using it rejects.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));

  return withPreparedStatements(pool);
}

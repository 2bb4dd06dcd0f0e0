import { CamelCasePlugin, Kysely, PostgresDialect, sql, type RawBuilder } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';

import type {
  CodeRow,
  CounterRow,
  FriendshipRow,
  ProductRow,
  PurchaseRow,
  RecordRow,
  SessionRow,
  UserRow,
} from '../store';

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 5000;
const KEEP_ALIVE_DELAY_MS = 10_000;

/** Releases the user lock of an instance that froze or lost its network during a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 10_000;

export type Database = Kysely<{
  users: UserRow;
  sessions: SessionRow;
  codes: CodeRow;
  records: RecordRow & { userId: string };
  friendships: FriendshipRow;
  purchases: PurchaseRow;
  products: ProductRow;
  counters: CounterRow;
}>;

export function connectDatabase(databaseUrl: string): Database {
  // Stamps and counts are far below 2^53.
  const typeParsers = new TypeOverrides();
  typeParsers.setTypeParser(types.builtins.INT8, Number);

  const pool = new Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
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

  return new Kysely({ dialect: new PostgresDialect({ pool }), plugins: [new CamelCasePlugin()] });
}

/** The right side of `= any(...)`. Unlike `in`, it takes one parameter and accepts an empty list. */
export function matchAny<Value>(values: readonly Value[]): RawBuilder<Value> {
  return sql`any(${values})`;
}

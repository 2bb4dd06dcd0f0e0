import { CamelCasePlugin, Kysely, PostgresDialect, type RawBuilder } from 'kysely';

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
import { createConnectionPool } from './connectionPool';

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
  const pool = createConnectionPool(databaseUrl);
  return new Kysely({ dialect: new PostgresDialect({ pool }), plugins: [new CamelCasePlugin()] });
}

/** For the queries that sync runs on every request, where the query builder's CPU cost matters. */
export async function selectRows<Row>(database: Database, query: RawBuilder<Row>): Promise<Row[]> {
  return (await query.execute(database)).rows;
}

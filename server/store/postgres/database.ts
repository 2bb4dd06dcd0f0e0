import { CamelCasePlugin, CompiledQuery, Kysely, PostgresDialect } from 'kysely';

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

/** Runs `text` as is. Sync uses it because building and compiling a query per request costs CPU. */
export async function runStatement<Row>(
  database: Database,
  text: string,
  parameters: unknown[],
): Promise<Row[]> {
  return (await database.executeQuery<Row>(CompiledQuery.raw(text, parameters))).rows;
}

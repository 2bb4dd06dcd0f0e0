import type {
  CodeRow,
  CounterRow,
  FriendshipRow,
  ProductRow,
  PurchaseRow,
  RecordRow,
  SessionRow,
  UserRow,
} from '../../../server/store/store';

/** Each table's rows by primary key. An update replaces a row and never mutates it. */
export interface MemoryRows {
  users: Map<string, UserRow>;
  sessions: Map<string, SessionRow>;
  codes: Map<string, CodeRow>;
  /** By user id, then by record key. */
  records: Map<string, Map<string, RecordRow>>;
  friendships: Map<string, FriendshipRow>;
  purchases: Map<string, PurchaseRow>;
  products: Map<string, ProductRow>;
  counters: Map<string, CounterRow>;
}

export function createEmptyRows(): MemoryRows {
  return {
    users: new Map(),
    sessions: new Map(),
    codes: new Map(),
    records: new Map(),
    friendships: new Map(),
    purchases: new Map(),
    products: new Map(),
    counters: new Map(),
  };
}

export function updateRow<Row>(table: Map<string, Row>, key: string, changes: Partial<Row>): void {
  const row = table.get(key);
  if (row) table.set(key, { ...row, ...changes });
}

export function deleteRows<Row>(table: Map<string, Row>, isMatch: (row: Row) => boolean): void {
  for (const [key, row] of table) {
    if (isMatch(row)) table.delete(key);
  }
}

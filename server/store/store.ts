import type { CodeChannel } from '@/domain/api/credentials';
import type { Day, DayRange } from '@/domain/days';

export interface RecordTotals {
  /** The greatest `stamp` of the user's records, or 0. */
  lastStamp: number;
  recordCount: number;
  recordBytes: number;
}

export interface UserRow extends RecordTotals {
  id: string;
  username: string;
  passwordHash: string;
  /** The verified e-mail address. */
  email: string | null;
  /** The verified phone number. */
  sms: string | null;
  premiumUntil: Date | null;
  shareWithFriends: boolean;
  timeZone: string;
  epoch: string;
}

type UserChanges = Partial<Omit<UserRow, 'id' | 'username' | CodeChannel>>;

export interface UserTable {
  /** Returns false if the username is taken. */
  insert(user: UserRow): Promise<boolean>;
  findByIds(ids: readonly string[]): Promise<UserRow[]>;
  findBy(column: 'username' | CodeChannel, value: string): Promise<UserRow | undefined>;
  update(id: string, changes: UserChanges): Promise<void>;
  /** Returns false if another user has the address. */
  setAddress(id: string, channel: CodeChannel, address: string | null): Promise<boolean>;
  setEpochForAll(epoch: string): Promise<void>;
}

export interface SessionRow {
  tokenHash: string;
  userId: string;
  isBrowser: boolean;
  expiresAt: Date;
}

export interface Session extends Omit<SessionRow, 'userId'> {
  user: UserRow;
}

export interface SessionTable {
  insert(session: SessionRow): Promise<void>;
  findWithUser(tokenHash: string): Promise<Session | undefined>;
  setExpiry(tokenHash: string, expiresAt: Date): Promise<void>;
  delete(tokenHash: string): Promise<void>;
  deleteByUser(userId: string, exceptTokenHash?: string): Promise<void>;
}

export interface CodeRow {
  key: string;
  /** null for a code that was requested for an unknown address, and so never sent. */
  userId: string | null;
  codeHash: string;
  attemptCount: number;
  expiresAt: Date;
}

export interface CodeTable {
  upsert(code: CodeRow): Promise<void>;
  /** Atomically increments `attemptCount` and returns the updated row. */
  incrementAttempts(key: string): Promise<CodeRow | undefined>;
  /** Returns whether a row matched. Of concurrent calls, only one returns true. */
  deleteMatching(key: string, codeHash: string): Promise<boolean>;
}

export interface RecordSize {
  /** The server's time of storage in Unix milliseconds, strictly increasing per user. */
  stamp: number;
  byteCount: number;
}

export interface RecordHeader extends RecordSize {
  /** The table and id, as encoded by `sync/recordRows.ts`. */
  key: string;
  updatedAt: string;
}

export interface RecordRow extends RecordHeader {
  tableName: string;
  date: Day | null;
  /** The whole `RecordVersion`. */
  json: string;
}

export interface RecordTable {
  /** Also sets the user's `totals`. `records` must be non-empty and have distinct keys. */
  upsert(userId: string, records: readonly RecordRow[], totals: RecordTotals): Promise<void>;
  findHeaders(userId: string, keys: readonly string[]): Promise<RecordHeader[]>;
  /** Returns as many rows after `afterStamp` as fit both limits, ordered by stamp. */
  readPage(
    userId: string,
    bounds: { afterStamp: number; maxCount: number; maxBytes: number },
  ): Promise<Pick<RecordRow, 'stamp' | 'json'>[]>;
  listSizesByDate(
    userId: string,
    filter: { tableName: string; range: DayRange; limit: number },
  ): Promise<RecordSize[]>;
  countAfter(userId: string, stamp: number): Promise<number>;
  /** The result is ordered by stamp. */
  readJson(userId: string, stamps: readonly number[]): Promise<string[]>;
}

export interface FriendshipRow {
  id: string;
  inviterId: string;
  inviteeId: string;
  isAccepted: boolean;
}

export interface FriendshipTable {
  /** Does nothing if the two users already have a row, in either direction. */
  insert(friendship: FriendshipRow): Promise<void>;
  listByUser(userId: string): Promise<FriendshipRow[]>;
  markAccepted(id: string): Promise<void>;
  delete(id: string): Promise<void>;
}

export interface PurchaseRow {
  id: string;
  userId: string;
}

export interface PurchaseTable {
  /** Returns false if the purchase already belongs to another user. */
  claim(purchase: PurchaseRow): Promise<boolean>;
}

export interface ProductRow {
  barcode: string;
  /** A `Food`. */
  json: string;
}

export interface ProductTable {
  /** `products` must be non-empty and have distinct barcodes. */
  upsert(products: readonly ProductRow[]): Promise<void>;
  find(barcode: string): Promise<ProductRow | undefined>;
}

export interface CounterRow {
  key: string;
  count: number;
  expiresAt: Date;
}

export interface CounterTable {
  /** Atomically adds 1. A missing or expired counter restarts at 1 and expires at `expiresAt`. */
  increment(key: string, now: Date, expiresAt: Date): Promise<CounterRow>;
}

export interface Tables {
  users: UserTable;
  sessions: SessionTable;
  codes: CodeTable;
  records: RecordTable;
  friendships: FriendshipTable;
  purchases: PurchaseTable;
  products: ProductTable;
  counters: CounterTable;
}

/** Row operations and a per-user lock. Every rule is in the route handlers. */
export interface Store extends Tables {
  /**
   * Runs `action` exclusively for `userId`, across all instances, with the user's current row.
   * `action` must use the `tables` that it is given, and must validate before it writes.
   */
  withUserLock<Result>(
    userId: string,
    action: (tables: Tables, user: UserRow | undefined) => Promise<Result>,
  ): Promise<Result>;
  /** Deletes the user and every row that references them. */
  deleteUser(userId: string): Promise<void>;
  deleteExpiredRows(now: Date): Promise<void>;
  /** Rejects if the storage is unreachable. */
  checkConnection(): Promise<void>;
  close(): Promise<void>;
}

import type { Store, Tables } from '../../../server/store/store';
import {
  createFriendshipTable,
  createPurchaseTable,
  createUserTable,
  includesUser,
} from './accountTables';
import { createCodeTable, createCounterTable, createSessionTable } from './expiringTables';
import { createRecordTable } from './recordTable';
import { createEmptyRows, deleteRows, type MemoryRows } from './rows';

export interface MemoryStore extends Store {
  createSnapshot(): MemoryRows;
  /** Simulates restoring a database backup. Like a real restore, it does not rotate the epoch. */
  restoreSnapshot(snapshot: MemoryRows): void;
}

function createTables(rows: MemoryRows): Tables {
  return {
    users: createUserTable(rows),
    sessions: createSessionTable(rows),
    codes: createCodeTable(rows),
    records: createRecordTable(rows),
    friendships: createFriendshipTable(rows),
    purchases: createPurchaseTable(rows),
    counters: createCounterTable(rows),
    products: {
      async upsert(products) {
        for (const product of products) rows.products.set(product.barcode, product);
      },
      find: async (barcode) => rows.products.get(barcode),
    },
  };
}

export function createMemoryStore(): MemoryStore {
  const rows = createEmptyRows();
  const tables = createTables(rows);
  const lockQueues = new Map<string, Promise<unknown>>();

  const withUserLock: Store['withUserLock'] = (userId, action) => {
    const queue = lockQueues.get(userId) ?? Promise.resolve();
    const result = queue.then(() => action(tables, rows.users.get(userId)));
    lockQueues.set(userId, Promise.allSettled([result]));
    return result;
  };

  return {
    ...tables,
    withUserLock,
    deleteUser: (userId) =>
      withUserLock(userId, async () => {
        rows.users.delete(userId);
        rows.records.delete(userId);
        deleteRows(rows.friendships, (row) => includesUser(row, userId));
        for (const table of [rows.sessions, rows.codes, rows.purchases]) {
          deleteRows<{ userId: string | null }>(table, (row) => row.userId === userId);
        }
      }),
    async deleteExpiredRows(now) {
      for (const table of [rows.sessions, rows.codes, rows.counters]) {
        deleteRows<{ expiresAt: Date }>(table, (row) => row.expiresAt <= now);
      }
    },
    async checkConnection() {},
    async close() {},
    createSnapshot: () => structuredClone(rows),
    restoreSnapshot(snapshot) {
      Object.assign(rows, structuredClone(snapshot));
    },
  };
}

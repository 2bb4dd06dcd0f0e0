import type {
  FriendshipRow,
  FriendshipTable,
  PurchaseTable,
  UserRow,
  UserTable,
} from '../../../server/store/store';
import { updateRow, type MemoryRows } from './rows';

export function createUserTable(rows: MemoryRows): UserTable {
  function findUser(column: keyof UserRow, value: string): UserRow | undefined {
    return [...rows.users.values()].find((user) => user[column] === value);
  }

  return {
    async insert(user) {
      if (findUser('username', user.username)) return false;
      rows.users.set(user.id, user);
      return true;
    },
    findByIds: async (ids) => ids.flatMap((id) => rows.users.get(id) ?? []),
    findBy: async (column, value) => findUser(column, value),
    update: async (id, changes) => updateRow(rows.users, id, changes),
    async setAddress(id, channel, address) {
      const owner = address === null ? undefined : findUser(channel, address);
      if (owner && owner.id !== id) return false;
      updateRow(rows.users, id, { [channel]: address });
      return true;
    },
    async setEpochForAll(epoch) {
      for (const id of rows.users.keys()) updateRow(rows.users, id, { epoch });
    },
  };
}

export function includesUser({ inviterId, inviteeId }: FriendshipRow, userId: string): boolean {
  return inviterId === userId || inviteeId === userId;
}

export function createFriendshipTable(rows: MemoryRows): FriendshipTable {
  function listFriendships(userId: string): FriendshipRow[] {
    return [...rows.friendships.values()].filter((row) => includesUser(row, userId));
  }

  return {
    async insert(friendship) {
      const { id, inviterId, inviteeId } = friendship;
      if (listFriendships(inviterId).some((row) => includesUser(row, inviteeId))) return;
      rows.friendships.set(id, friendship);
    },
    listByUser: async (userId) => listFriendships(userId),
    markAccepted: async (id) => updateRow(rows.friendships, id, { isAccepted: true }),
    async delete(id) {
      rows.friendships.delete(id);
    },
  };
}

export function createPurchaseTable(rows: MemoryRows): PurchaseTable {
  return {
    async claim(purchase) {
      const stored = rows.purchases.get(purchase.id) ?? purchase;
      rows.purchases.set(purchase.id, stored);
      return stored.userId === purchase.userId;
    },
  };
}

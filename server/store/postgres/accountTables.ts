import { DatabaseError } from 'pg';

import type { FriendshipTable, PurchaseTable, UserTable } from '../store';
import { matchAny, type Database } from './database';

const UNIQUE_VIOLATION = '23505';

export function createUserTable(database: Database): UserTable {
  const selectUsers = database.selectFrom('users').selectAll();
  const updateUsers = database.updateTable('users');
  return {
    async insert(user) {
      const result = await database
        .insertInto('users')
        .values(user)
        .onConflict((conflict) => conflict.column('username').doNothing())
        .executeTakeFirst();
      return result.numInsertedOrUpdatedRows === 1n;
    },
    findByIds: (ids) => selectUsers.where('id', '=', matchAny(ids)).execute(),
    findBy: (column, value) => selectUsers.where(column, '=', value).executeTakeFirst(),
    async update(id, changes) {
      await updateUsers.set(changes).where('id', '=', id).execute();
    },
    async setAddress(id, channel, address) {
      try {
        await updateUsers.set(channel, address).where('id', '=', id).execute();
        return true;
      } catch (error) {
        if (error instanceof DatabaseError && error.code === UNIQUE_VIOLATION) return false;
        throw error;
      }
    },
    async setEpochForAll(epoch) {
      await updateUsers.set({ epoch }).execute();
    },
  };
}

export function createFriendshipTable(database: Database): FriendshipTable {
  return {
    async insert(friendship) {
      await database
        .insertInto('friendships')
        .values(friendship)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    },
    listByUser: (userId) =>
      database
        .selectFrom('friendships')
        .selectAll()
        .where((where) => where.or({ inviterId: userId, inviteeId: userId }))
        .execute(),
    async markAccepted(id) {
      await database
        .updateTable('friendships')
        .set({ isAccepted: true })
        .where('id', '=', id)
        .execute();
    },
    async delete(id) {
      await database.deleteFrom('friendships').where('id', '=', id).execute();
    },
  };
}

export function createPurchaseTable(database: Database): PurchaseTable {
  return {
    async claim({ id, userId }) {
      // The update changes nothing; it makes a repeated claim by the owner count as one row.
      const result = await database
        .insertInto('purchases')
        .values({ id, userId })
        .onConflict((conflict) =>
          conflict.column('id').doUpdateSet({ userId }).where('purchases.userId', '=', userId),
        )
        .executeTakeFirst();
      return result.numInsertedOrUpdatedRows === 1n;
    },
  };
}

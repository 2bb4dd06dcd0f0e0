import { DatabaseError } from 'pg';

import type { FriendshipTable, PurchaseTable, UserRow, UserTable } from '../store';
import { runStatement, type Database } from './database';

const UNIQUE_VIOLATION = '23505';

export const USER_COLUMNS = `id, username, password_hash, email, sms, premium_until,
  share_with_friends, time_zone, epoch, last_stamp, record_count, record_bytes`;

const SELECT_USERS = `SELECT ${USER_COLUMNS} FROM users`;

/** Locks the user's row until `transaction` ends, and returns it. */
export async function lockUser(transaction: Database, id: string): Promise<UserRow | undefined> {
  // FOR UPDATE would block foreign key checks, so two users inviting each other would deadlock.
  const text = `${SELECT_USERS} WHERE id = $1 FOR NO KEY UPDATE`;
  const [user] = await runStatement<UserRow>(transaction, text, [id]);
  return user;
}

export function createUserTable(database: Database): UserTable {
  return {
    async insert(user) {
      const result = await database
        .insertInto('users')
        .values(user)
        .onConflict((conflict) => conflict.column('username').doNothing())
        .executeTakeFirst();
      return result.numInsertedOrUpdatedRows === 1n;
    },
    findByIds: (ids) => runStatement(database, `${SELECT_USERS} WHERE id = any($1)`, [ids]),
    async findBy(column, value) {
      const text = `${SELECT_USERS} WHERE ${column} = $1`;
      const [user] = await runStatement<UserRow>(database, text, [value]);
      return user;
    },
    async update(id, changes) {
      await database.updateTable('users').set(changes).where('id', '=', id).execute();
    },
    async setAddress(id, channel, address) {
      try {
        await database.updateTable('users').set(channel, address).where('id', '=', id).execute();
        return true;
      } catch (error) {
        if (error instanceof DatabaseError && error.code === UNIQUE_VIOLATION) return false;
        throw error;
      }
    },
    async setEpochForAll(epoch) {
      await database.updateTable('users').set({ epoch }).execute();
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
        .select(['id', 'inviterId', 'inviteeId', 'isAccepted'])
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

import { sql, type RawBuilder } from 'kysely';
import { DatabaseError } from 'pg';

import type { FriendshipTable, PurchaseTable, UserRow, UserTable } from '../store';
import { selectRows, type Database } from './database';

const UNIQUE_VIOLATION = '23505';

export const USER_COLUMNS = sql`id, username, password_hash, email, sms, premium_until,
  share_with_friends, time_zone, epoch, last_stamp, record_count, record_bytes`;

/** `clauses` follows `WHERE`. */
export function selectUsers(database: Database, clauses: RawBuilder<unknown>): Promise<UserRow[]> {
  return selectRows(database, sql`SELECT ${USER_COLUMNS} FROM users WHERE ${clauses}`);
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
    findByIds: (ids) => selectUsers(database, sql`id = any(${ids})`),
    async findBy(column, value) {
      const [user] = await selectUsers(database, sql`${sql.ref(column)} = ${value}`);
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

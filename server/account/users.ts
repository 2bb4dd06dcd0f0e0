import { randomUUID } from 'node:crypto';

import type { Account } from '@/domain/api/account';

import { ApiError } from '../http/errors';
import type { Store, Tables, UserRow } from '../store/store';

export function createUserRow(username: string, passwordHash: string): UserRow {
  return {
    id: randomUUID(),
    username,
    passwordHash,
    email: null,
    sms: null,
    premiumUntil: null,
    shareWithFriends: false,
    timeZone: 'UTC',
    epoch: randomUUID(),
    lastStamp: 0,
    recordCount: 0,
    recordBytes: 0,
  };
}

export function formatAccount(user: UserRow): Account {
  return {
    userId: user.id,
    username: user.username,
    premiumUntil: user.premiumUntil?.toISOString() ?? null,
    shareWithFriends: user.shareWithFriends,
    addresses: { email: user.email, sms: user.sms },
  };
}

/** Like `Store.withUserLock`, but throws `unauthorized` if the account has been deleted. */
export function withLockedUser<Result>(
  store: Store,
  userId: string,
  action: (tables: Tables, user: UserRow) => Promise<Result>,
): Promise<Result> {
  return store.withUserLock(userId, async (tables, user) => {
    if (!user) throw new ApiError('unauthorized', 'The account has been deleted');
    return action(tables, user);
  });
}

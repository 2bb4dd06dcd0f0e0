import type { Friendship } from '@/domain/api/friends';

import type { FriendshipRow, Tables, UserRow } from '../store/store';

/** A friendship from the point of view of one of its two users. */
interface FriendshipView {
  id: string;
  state: Friendship['state'];
  friend: UserRow;
}

export function getFriendshipState(row: FriendshipRow, userId: string): Friendship['state'] {
  if (row.isAccepted) return 'accepted';
  return row.inviterId === userId ? 'pending_out' : 'pending_in';
}

export function getFriendId(row: FriendshipRow, userId: string): string {
  return row.inviterId === userId ? row.inviteeId : row.inviterId;
}

/** Returns the friendships and requests of `userId`, ordered by the friend's username. */
export async function readFriendships(tables: Tables, userId: string): Promise<FriendshipView[]> {
  const rows = await tables.friendships.listByUser(userId);
  const friends = await tables.users.findByIds(rows.map((row) => getFriendId(row, userId)));
  const friendsById = new Map(friends.map((friend) => [friend.id, friend]));
  return rows
    .flatMap((row) => {
      const friend = friendsById.get(getFriendId(row, userId));
      return friend ? [{ id: row.id, state: getFriendshipState(row, userId), friend }] : [];
    })
    .sort((left, right) => (left.friend.username < right.friend.username ? -1 : 1));
}

export function formatFriendship({ id, state, friend }: FriendshipView): Friendship {
  return { id, friendUserId: friend.id, friendUsername: friend.username, state };
}

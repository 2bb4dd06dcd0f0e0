import { randomUUID } from 'node:crypto';

import { MAX_FRIENDSHIP_COUNT } from '@/domain/api/limits';

import { withLockedUser } from '../account/users';
import { ApiError } from '../http/errors';
import { enforceRateLimit } from '../http/rateLimits';
import type { RouteCall, RouteResult } from '../http/route';
import type { FriendshipRow, Tables } from '../store/store';
import { formatFriendship, getFriendId, getFriendshipState } from './friendships';

/** Received requests have their own limit, so that strangers cannot use up a user's friend limit. */
async function enforceCapacity(
  tables: Tables,
  userId: string,
  group: 'friends and sent requests' | 'received requests',
): Promise<void> {
  const rows = await tables.friendships.listByUser(userId);
  const receivedCount = rows.filter(
    (row) => getFriendshipState(row, userId) === 'pending_in',
  ).length;
  const count = group === 'received requests' ? receivedCount : rows.length - receivedCount;
  if (count >= MAX_FRIENDSHIP_COUNT) {
    throw new ApiError('tooManyFriends', `Reached the limit of ${MAX_FRIENDSHIP_COUNT} ${group}`);
  }
}

async function acceptRequest(tables: Tables, row: FriendshipRow): Promise<void> {
  await enforceCapacity(tables, row.inviteeId, 'friends and sent requests');
  await tables.friendships.markAccepted(row.id);
}

async function findPair(
  tables: Tables,
  userId: string,
  friendId: string,
): Promise<FriendshipRow | undefined> {
  const rows = await tables.friendships.listByUser(userId);
  return rows.find((row) => getFriendId(row, userId) === friendId);
}

async function createRequest(
  tables: Tables,
  inviterId: string,
  inviteeId: string,
): Promise<FriendshipRow> {
  await enforceCapacity(tables, inviterId, 'friends and sent requests');
  await enforceCapacity(tables, inviteeId, 'received requests');
  const row = { id: randomUUID(), inviterId, inviteeId, isAccepted: false };
  await tables.friendships.insert(row);
  // The invitee's simultaneous request in the other direction may have been inserted instead.
  return (await findPair(tables, inviterId, inviteeId)) ?? row;
}

export async function inviteFriend(call: RouteCall<'inviteFriend'>): RouteResult<'inviteFriend'> {
  const { context, input } = call;
  const userId = call.session.user.id;
  await enforceRateLimit(context, 'invitesPerUser', userId);

  const friend = await context.store.users.findBy('username', input.username);
  if (!friend) throw new ApiError('notFound', `No user has username "${input.username}"`);
  if (friend.id === userId) throw new ApiError('cannotInviteSelf', 'username is the inviter');

  return withLockedUser(context.store, userId, async (tables) => {
    const row =
      (await findPair(tables, userId, friend.id)) ??
      (await createRequest(tables, userId, friend.id));
    const state = getFriendshipState(row, userId);
    if (state !== 'pending_in') return formatFriendship({ id: row.id, state, friend });
    await acceptRequest(tables, row);
    return formatFriendship({ id: row.id, state: 'accepted', friend });
  });
}

export async function respondToInvite(
  call: RouteCall<'respondToInvite'>,
): RouteResult<'respondToInvite'> {
  const { id, accept } = call.input;
  await withLockedUser(call.context.store, call.session.user.id, async (tables, user) => {
    const rows = await tables.friendships.listByUser(user.id);
    const request = rows.find((row) => row.id === id && row.inviteeId === user.id);
    // Accepting is idempotent, because the first reply may have been lost.
    if (request?.isAccepted && accept) return;
    if (!request || request.isAccepted) {
      throw new ApiError('notFound', `No received request has id ${id}`);
    }
    await (accept ? acceptRequest(tables, request) : tables.friendships.delete(id));
  });
}

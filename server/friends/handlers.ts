import type { FriendComparison } from '@/domain/api/friends';

import { ApiError } from '../http/errors';
import { enforceRateLimit } from '../http/rateLimits';
import type { RouteCall, RouteResult } from '../http/route';
import { readWeeklyFigures } from './figures';
import { formatFriendship, readFriendships } from './friendships';

export async function listFriendships({
  context,
  session,
}: RouteCall<'listFriendships'>): RouteResult<'listFriendships'> {
  const friendships = await readFriendships(context.store, session.user.id);
  return { friendships: friendships.map(formatFriendship) };
}

export async function removeFriendship(
  call: RouteCall<'removeFriendship'>,
): RouteResult<'removeFriendship'> {
  const { friendships } = call.context.store;
  const { id } = call.input;
  const rows = await friendships.listByUser(call.session.user.id);
  if (!rows.some((row) => row.id === id)) {
    throw new ApiError('notFound', `No friendship has id ${id}`);
  }
  await friendships.delete(id);
}

export async function compareFriends({
  context,
  session,
}: RouteCall<'compareFriends'>): RouteResult<'compareFriends'> {
  await enforceRateLimit(context, 'comparisonsPerUser', session.user.id);
  const friends: FriendComparison[] = [];
  // Sequential, so that one request cannot occupy the whole connection pool.
  for (const { id, state, friend } of await readFriendships(context.store, session.user.id)) {
    if (state !== 'accepted') continue;
    const figures = friend.shareWithFriends ? await readWeeklyFigures(context, friend) : null;
    friends.push({ id, friendUserId: friend.id, friendUsername: friend.username, figures });
  }
  return { own: await readWeeklyFigures(context, session.user), friends };
}

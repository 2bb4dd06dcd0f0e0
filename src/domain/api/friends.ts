import { z } from 'zod';

import { weeklyFiguresSchema } from '../friends/weeklyFigures';
import { usernameSchema } from './credentials';
import type { Endpoint } from './endpoint';

const friendshipSchema = z.object({
  id: z.string(),
  friendUserId: z.string(),
  friendUsername: z.string(),
  state: z.enum(['pending_out', 'pending_in', 'accepted']),
});

const friendComparisonSchema = friendshipSchema.omit({ state: true }).extend({
  /** null means "Not shared". */
  figures: weeklyFiguresSchema.nullable(),
});

export type Friendship = z.infer<typeof friendshipSchema>;
export type FriendComparison = z.infer<typeof friendComparisonSchema>;

export const FRIEND_ENDPOINTS = {
  listFriendships: {
    method: 'GET',
    path: '/friends',
    summary: 'List friends and requests, ordered by username',
    access: 'data',
    reply: z.object({ friendships: z.array(friendshipSchema) }),
  },
  inviteFriend: {
    method: 'POST',
    path: '/friends/invite',
    summary: 'Invite a user, or accept their request if they have already sent one',
    access: 'data',
    input: { location: 'body', schema: z.object({ username: usernameSchema }) },
    reply: friendshipSchema,
  },
  respondToInvite: {
    method: 'POST',
    path: '/friends/respond',
    summary: 'Accept or decline a received request',
    access: 'data',
    input: { location: 'body', schema: z.object({ id: z.uuid(), accept: z.boolean() }) },
  },
  removeFriendship: {
    method: 'DELETE',
    path: '/friends/:id',
    summary: 'Remove a friend or withdraw a request',
    access: 'data',
    input: { location: 'params', schema: z.object({ id: z.uuid() }) },
  },
  compareFriends: {
    method: 'GET',
    path: '/friends/compare',
    summary: 'Get the 7-day figures of the user and of each accepted friend',
    access: 'data',
    reply: z.object({ own: weeklyFiguresSchema, friends: z.array(friendComparisonSchema) }),
  },
} as const satisfies Record<string, Endpoint>;

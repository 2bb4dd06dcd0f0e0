import { z } from 'zod';

import { accountSchema } from './account';
import {
  addressSchema,
  codeChannelSchema,
  codeSchema,
  currentPasswordSchema,
  newPasswordSchema,
  usernameSchema,
} from './credentials';
import type { Endpoint } from './endpoint';

const signInReplySchema = z.object({
  /** null for a browser, which receives the token as an HttpOnly cookie. */
  token: z.string().nullable(),
  account: accountSchema,
});

export type SignInReply = z.infer<typeof signInReplySchema>;

export const AUTH_ENDPOINTS = {
  getSignInMethods: {
    method: 'GET',
    path: '/auth/methods',
    summary: 'List the channels that can deliver codes; password sign-in is always available',
    access: 'guest',
    reply: z.object({ codeChannels: z.array(codeChannelSchema) }),
  },
  register: {
    method: 'POST',
    path: '/auth/register',
    summary: 'Create an account and sign in',
    access: 'guest',
    input: {
      location: 'body',
      schema: z.object({ username: usernameSchema, password: newPasswordSchema }),
    },
    reply: signInReplySchema,
  },
  signIn: {
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in with a password',
    access: 'guest',
    input: {
      location: 'body',
      schema: z.object({ username: usernameSchema, password: currentPasswordSchema }),
    },
    reply: signInReplySchema,
  },
  requestCode: {
    method: 'POST',
    path: '/auth/request-code',
    summary: 'Send a sign-in code if an account has verified the address',
    access: 'guest',
    input: { location: 'body', schema: z.object({ address: addressSchema }) },
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/verify-code',
    summary: 'Sign in with a code; newPassword also resets the password and revokes all sessions',
    access: 'guest',
    input: {
      location: 'body',
      schema: z.object({
        address: addressSchema,
        code: codeSchema,
        newPassword: newPasswordSchema.optional(),
      }),
    },
    reply: signInReplySchema,
  },
  signOut: {
    method: 'POST',
    path: '/auth/logout',
    summary: 'Revoke this session',
    access: 'account',
  },
} as const satisfies Record<string, Endpoint>;

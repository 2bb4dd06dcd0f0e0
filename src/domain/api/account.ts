import { z } from 'zod';

import { timestampSchema } from '../days';
import {
  addressSchema,
  codeChannelSchema,
  codeSchema,
  currentPasswordSchema,
  newPasswordSchema,
} from './credentials';
import type { Endpoint } from './endpoint';

export const accountSchema = z.object({
  userId: z.string(),
  username: z.string(),
  premiumUntil: timestampSchema.nullable(),
  shareWithFriends: z.boolean(),
  /** The verified addresses that can receive sign-in codes. */
  addresses: z.object({ email: z.string().nullable(), sms: z.string().nullable() }),
});

export type Account = z.infer<typeof accountSchema>;

export const ACCOUNT_ENDPOINTS = {
  getAccount: {
    method: 'GET',
    path: '/account',
    summary: 'Get the signed-in account',
    access: 'account',
    reply: accountSchema,
  },
  updateAccount: {
    method: 'PATCH',
    path: '/account',
    summary: 'Turn sharing with friends on or off',
    access: 'account',
    input: { location: 'body', schema: z.object({ shareWithFriends: z.boolean() }) },
    reply: accountSchema,
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/account',
    summary: 'Delete the account with its records, sessions and friendships',
    access: 'account',
    input: { location: 'body', schema: z.object({ password: currentPasswordSchema }) },
  },
  changePassword: {
    method: 'POST',
    path: '/account/password',
    summary: 'Change the password and revoke every other session',
    access: 'account',
    input: {
      location: 'body',
      schema: z.object({ password: currentPasswordSchema, newPassword: newPasswordSchema }),
    },
  },
  addAddress: {
    method: 'POST',
    path: '/account/addresses',
    summary: 'Send a verification code to an e-mail address or phone number',
    access: 'account',
    input: {
      location: 'body',
      schema: z.object({ address: addressSchema, password: currentPasswordSchema }),
    },
  },
  verifyAddress: {
    method: 'POST',
    path: '/account/addresses/verify',
    summary: 'Verify an address, replacing the previous one of its channel',
    access: 'account',
    input: { location: 'body', schema: z.object({ address: addressSchema, code: codeSchema }) },
    reply: accountSchema,
  },
  removeAddress: {
    method: 'DELETE',
    path: '/account/addresses/:channel',
    summary: 'Remove the verified address of a channel',
    access: 'account',
    input: { location: 'params', schema: z.object({ channel: codeChannelSchema }) },
    reply: accountSchema,
  },
  redeemReceipt: {
    method: 'POST',
    path: '/premium/receipt',
    summary: 'Check a store receipt and extend Premium to its expiry',
    access: 'account',
    input: { location: 'body', schema: z.object({ receipt: z.string().min(1) }) },
    reply: accountSchema,
  },
} as const satisfies Record<string, Endpoint>;

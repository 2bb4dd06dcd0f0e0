import { z } from 'zod';

/** The HTTP status of each error code. Only `unauthorized` means that the session has ended. */
export const ERROR_STATUSES = {
  invalidRequest: 400,
  /** The code is wrong, expired, used or out of attempts, or was never sent. */
  invalidCode: 400,
  invalidReceipt: 400,
  cannotInviteSelf: 400,
  unauthorized: 401,
  invalidCredentials: 401,
  /** A signed-in user confirmed an action with the wrong password. */
  wrongPassword: 403,
  /** A browser session requested data without Premium. */
  premiumRequired: 403,
  notFound: 404,
  usernameTaken: 409,
  addressTaken: 409,
  receiptInUse: 409,
  /** The `userId` of a push is not the session's user. */
  wrongAccount: 409,
  tooLarge: 413,
  /** No record of a push fits in the account. */
  accountFull: 413,
  tooManyFriends: 413,
  /** The `Retry-After` header gives the delay in seconds. */
  rateLimited: 429,
  internal: 500,
  /** The operator supplied no sender for the channel, or no receipt check. */
  notConfigured: 501,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

/** The body of every error reply. `message` is for developers; the app translates `code`. */
export const errorReplySchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]),
  message: z.string(),
});

export type ErrorReply = z.infer<typeof errorReplySchema>;

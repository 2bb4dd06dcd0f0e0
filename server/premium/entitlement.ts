import type { ServerContext } from '../context';
import { ApiError } from '../http/errors';
import type { Session } from '../store/store';

/** Throws `premiumRequired` for a browser session whose user has no current Premium. */
export function enforceWebAccess(context: ServerContext, { isBrowser, user }: Session): void {
  if (!isBrowser || !context.requiresPremiumForWeb) return;
  if (user.premiumUntil === null || user.premiumUntil <= context.getCurrentTime()) {
    throw new ApiError('premiumRequired', 'Web access requires Premium');
  }
}

import { formatAccount, withLockedUser } from '../account/users';
import { hashText } from '../auth/hashing';
import { ApiError } from '../http/errors';
import { logProviderError } from '../http/logging';
import { enforceRateLimit } from '../http/rateLimits';
import type { RouteCall, RouteResult } from '../http/route';
import type { VerifiedPurchase } from '../providers';

async function verifyReceipt({
  context,
  request,
  input,
}: RouteCall<'redeemReceipt'>): Promise<VerifiedPurchase> {
  const { checkReceipt } = context.providers;
  if (!checkReceipt) throw new ApiError('notConfigured', 'No receipt check is configured');

  const purchase = await checkReceipt(input.receipt).catch((error: unknown) => {
    logProviderError(request.log, error, [input.receipt]);
    throw new ApiError('unavailable', 'The provider failed to check the receipt');
  });
  if (!purchase) throw new ApiError('invalidReceipt', 'The app store rejected the receipt');
  return purchase;
}

export async function redeemReceipt(
  call: RouteCall<'redeemReceipt'>,
): RouteResult<'redeemReceipt'> {
  const { context, session } = call;
  await enforceRateLimit(context, 'receiptsPerUser', session.user.id);
  const { purchaseId, premiumUntil } = await verifyReceipt(call);

  return withLockedUser(context.store, session.user.id, async (tables, user) => {
    if (!(await tables.purchases.claim({ id: hashText(purchaseId), userId: user.id }))) {
      throw new ApiError('receiptInUse', 'The purchase belongs to another account');
    }
    // An old receipt must not shorten a renewal or an operator's grant.
    if (user.premiumUntil !== null && user.premiumUntil >= premiumUntil) return formatAccount(user);
    await tables.users.update(user.id, { premiumUntil });
    return formatAccount({ ...user, premiumUntil });
  });
}

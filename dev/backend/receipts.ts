import type { VerifiedPurchase } from '../../server/providers';

const RECEIPT_PREFIX = 'dev-receipt:';

/** The expiry of every development purchase, and of the Premium test login. */
export const DEV_PREMIUM_UNTIL = '2099-12-31T12:00:00.000Z';

/** Returns a receipt that `checkDevReceipt` accepts. A `purchaseId` can serve only one account. */
export function createDevReceipt(purchaseId: string): string {
  return RECEIPT_PREFIX + purchaseId;
}

export async function checkDevReceipt(receipt: string): Promise<VerifiedPurchase | null> {
  if (!receipt.startsWith(RECEIPT_PREFIX)) return null;
  return { purchaseId: receipt, premiumUntil: new Date(DEV_PREMIUM_UNTIL) };
}

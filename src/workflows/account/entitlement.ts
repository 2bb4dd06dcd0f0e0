import type { Billing, Entitlement } from '@/services/billing';

import type { Session } from './session';

/** Has the server check the store's receipt. Returns whether the account then has Premium. */
export async function redeemEntitlement(
  session: Session,
  { receipt }: Entitlement,
): Promise<boolean> {
  if (receipt === null) return false;
  const account = await session.sendRequest('redeemReceipt', { receipt });
  await session.updateAccount(account);
  return getExpiryMs(account) > Date.now();
}

export function getExpiryMs(holder: { premiumUntil: string | null } | null): number {
  return holder?.premiumUntil ? Date.parse(holder.premiumUntil) : 0;
}

/** Fetches the account, then redeems any renewal or purchase that the server has not yet seen. */
export async function refreshAccount(session: Session, billing: Billing | null): Promise<void> {
  const storedAccount = session.account.getValue();
  const account = await session.sendRequest('getAccount');
  // A change that was stored during the request, such as a purchase, is newer than this reply.
  if (session.account.getValue() !== storedAccount) return;
  await session.updateAccount(account);

  const entitlement = await billing?.getEntitlement();
  if (entitlement && getExpiryMs(entitlement) > Math.max(getExpiryMs(account), Date.now())) {
    await redeemEntitlement(session, entitlement);
  }
}

import { useTranslation } from 'react-i18next';

import { redeemEntitlement } from '@/workflows/account/entitlement';

import { useServices } from '../app/useServices';
import { showToast } from '../ui/useToast';
import { useServerAction, type ServerAction } from './useServerAction';

/** Buys or restores Premium, then calls `onActivated`. null if this build cannot sell it. */
export function useBilling(onActivated: () => void): ServerAction<'purchase' | 'restore'> | null {
  const { t } = useTranslation();
  const { billing, session } = useServices();

  const action = useServerAction(async (operation: 'purchase' | 'restore') => {
    if (!billing) return;
    // Fails before the user pays if the server cannot be reached or the session has ended.
    await session.sendRequest('getAccount');
    if (await redeemEntitlement(session, await billing[operation]())) {
      showToast({ message: t('premium.purchased') });
      onActivated();
    } else if (operation === 'restore') {
      showToast({ message: t('premium.nothingToRestore') });
    }
  });
  return billing && action;
}

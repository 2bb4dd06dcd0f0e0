import type { Account } from '@/domain/api/account';

import { useObservable } from './useObservable';
import { useServices } from './useServices';

/** The signed-in account, or null. It is stored on the device, so it is also known offline. */
export function useAccount(): Account | null {
  return useObservable(useServices().session.account);
}

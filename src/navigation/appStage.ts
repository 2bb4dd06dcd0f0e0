import { useContext } from 'react';

import { useIsPremiumAccount } from '@/hooks/account/usePremium';
import { useObservable } from '@/hooks/app/useObservable';
import { ServicesContext } from '@/hooks/app/useServices';
import { useSettings } from '@/hooks/app/useSettings';
import { createObservable } from '@/workflows/observable';

/** `diary` is the app itself. The other stages come before it. */
type AppStage = 'webSignIn' | 'webAccessRefused' | 'ownershipConflict' | 'onboarding' | 'diary';

const ALWAYS_NULL = createObservable(null);

function useAppStage(): AppStage {
  const services = useContext(ServicesContext);
  const isWebAccess = services?.isWebAccess;
  const account = useObservable(services?.session.account ?? ALWAYS_NULL);
  const isPremium = useIsPremiumAccount(account);
  const conflict = useObservable(services?.sync.conflict ?? ALWAYS_NULL);
  const isOnboarded = useSettings((settings) => settings.isOnboarded);

  if (isWebAccess && !account) return 'webSignIn';
  if (isWebAccess && !isPremium) return 'webAccessRefused';
  if (conflict) return 'ownershipConflict';
  return isOnboarded || isWebAccess ? 'diary' : 'onboarding';
}

/** Returns the hook for the `if` of the routes that belong to `stage`. */
export function createStageCondition(stage: AppStage): () => boolean {
  return function useIsStage() {
    return useAppStage() === stage;
  };
}

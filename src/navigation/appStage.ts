import { useAccount, useIsWebAccess } from '@/hooks/account/useAccount';
import { useOwnershipConflict } from '@/hooks/account/useOwnershipConflict';
import { useIsPremium } from '@/hooks/account/usePremium';
import { useSettings } from '@/hooks/app/useSettings';

/** `diary` is the app itself. The other stages come before it. */
type AppStage = 'webSignIn' | 'webAccessRefused' | 'ownershipConflict' | 'onboarding' | 'diary';

function useAppStage(): AppStage {
  const isWebAccess = useIsWebAccess();
  const account = useAccount();
  const isPremium = useIsPremium();
  const conflict = useOwnershipConflict();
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

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GuestActions } from '@/components/account/GuestActions';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/layout/Sheet';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useAccount } from '@/hooks/useAccount';
import { useBilling } from '@/hooks/useBilling';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useIsPremium } from '@/hooks/usePremium';
import { formatPremiumStatus } from '@/locales/formatAccount';

import { PremiumFeatures } from './PremiumFeatures';

function UpgradeActions({ billing }: { billing: ReturnType<typeof useBilling> }): ReactNode {
  const { t } = useTranslation();
  const isGuest = useAccount() === null;
  return (
    <>
      {billing ? (
        <Text color="textMuted" className="text-center">
          {t(isGuest ? 'premium.needsAccount' : 'premium.priceNote')}
        </Text>
      ) : (
        <Notice message={t('premium.unavailable')} />
      )}
      {isGuest && <GuestActions />}
      {!isGuest && billing && (
        <>
          <Button
            label={t('premium.purchase')}
            isBusy={billing.isRunning}
            onPress={() => billing.run('purchase')}
          />
          <Button
            variant="text"
            label={t('premium.restore')}
            onPress={() => billing.run('restore')}
          />
        </>
      )}
    </>
  );
}

export function UpgradeSheet(): ReactNode {
  const { t } = useTranslation();
  const premiumUntil = useAccount()?.premiumUntil;
  const isPremium = useIsPremium();
  const billing = useBilling(useCloseScreen());
  return (
    <Sheet
      title={t('premium.title')}
      subtitle={premiumUntil ? formatPremiumStatus(premiumUntil, isPremium) : undefined}
      footer={isPremium ? null : <UpgradeActions billing={billing} />}
    >
      <PremiumFeatures />
    </Sheet>
  );
}

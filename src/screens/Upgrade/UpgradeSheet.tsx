import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GuestActions } from '@/components/account/GuestActions';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/layout/Sheet';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useAccount } from '@/hooks/account/useAccount';
import { useBilling } from '@/hooks/account/useBilling';
import { useIsPremium } from '@/hooks/account/usePremium';
import { useCloseScreen } from '@/hooks/ui/useCloseScreen';
import { formatPremiumStatus } from '@/locales/formatAccount';

import { PremiumFeatures } from './PremiumFeatures';

export function UpgradeSheet(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const isPremium = useIsPremium();
  const billing = useBilling(useCloseScreen());

  const note = billing ? (
    <Text color="textMuted">{t(account ? 'premium.priceNote' : 'premium.needsAccount')}</Text>
  ) : (
    <Notice message={t('premium.unavailable')} />
  );
  const purchaseActions = billing && (
    <>
      <Button
        label={t('premium.purchase')}
        isBusy={billing.isRunning}
        onPress={() => billing.run('purchase')}
      />
      <Button variant="text" label={t('premium.restore')} onPress={() => billing.run('restore')} />
    </>
  );
  const actions = account ? purchaseActions : <GuestActions />;

  return (
    <Sheet
      title={t('premium.title')}
      subtitle={
        account?.premiumUntil ? formatPremiumStatus(account.premiumUntil, isPremium) : undefined
      }
      footer={!isPremium && actions}
    >
      <PremiumFeatures />
      {!isPremium && note}
    </Sheet>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/hooks/account/useAccount';
import { useIsPremium } from '@/hooks/account/usePremium';
import { formatPremiumStatus } from '@/locales/formatAccount';

import { ListRow } from '../ListRow';

export function PremiumStatusRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const premiumUntil = useAccount()?.premiumUntil;
  const isPremium = useIsPremium();
  return (
    <ListRow
      icon="star-four-points-outline"
      title={t('premium.name')}
      subtitle={premiumUntil ? formatPremiumStatus(premiumUntil, isPremium) : t('premium.summary')}
      onPress={() => navigation.navigate('Upgrade')}
    />
  );
}

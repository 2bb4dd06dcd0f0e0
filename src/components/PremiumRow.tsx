import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsPremium } from '@/hooks/account/usePremium';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface PremiumRowProps extends Omit<ListRowProps, 'trailing'> {
  /** Records that were saved with Premium stay readable without it. */
  hasRecords?: boolean;
}

/** Opens a Premium feature. Without Premium it shows a lock, and opens the upgrade sheet. */
export function PremiumRow({ hasRecords = false, ...rowProps }: PremiumRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  if (isPremium || hasRecords) return <ListRow {...rowProps} />;
  return (
    <ListRow
      {...rowProps}
      trailing={
        <View role="img" aria-label={t('premium.locked.title')}>
          <Icon name="lock-outline" color="textMuted" size={20} />
        </View>
      }
      onPress={() => navigation.navigate('Upgrade')}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** Replaces the content of a Premium screen that was opened by a link, or outlasted Premium. */
export function PremiumRequired(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="lock-outline"
      title={t('premium.locked.title')}
      message={t('premium.locked.message')}
    >
      <Button label={t('premium.locked.action')} onPress={() => navigation.navigate('Upgrade')} />
    </EmptyState>
  );
}

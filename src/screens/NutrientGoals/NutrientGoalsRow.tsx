import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { useRequirePremium } from '@/hooks/account/usePremium';

export function NutrientGoalsRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requirePremium = useRequirePremium();
  return (
    <ListRow
      icon="flag-plus-outline"
      title={t('nutrientGoals.title')}
      subtitle={t('nutrientGoals.summary')}
      onPress={() => requirePremium(() => navigation.navigate('NutrientGoals'))}
    />
  );
}

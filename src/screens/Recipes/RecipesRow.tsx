import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PremiumRow } from '@/components/PremiumRow';
import { useRecords } from '@/hooks/database/useRecords';

export function RecipesRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasRecipes = Boolean(useRecords('recipes').data?.length);
  return (
    <PremiumRow
      icon="pot-steam-outline"
      title={t('recipes.title')}
      subtitle={t('recipes.summary')}
      hasRecords={hasRecipes}
      onPress={() => navigation.navigate('Recipes')}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { useIsPremium } from '@/hooks/usePremium';
import { useRecords } from '@/hooks/useRecords';

export function RecipesRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  // Recipes stay readable after Premium expires.
  const hasRecipes = Boolean(useRecords('recipes').data?.length);
  return (
    <ListRow
      icon="pot-steam-outline"
      title={t('recipes.title')}
      subtitle={t('recipes.summary')}
      onPress={() => navigation.navigate(isPremium || hasRecipes ? 'Recipes' : 'Upgrade')}
    />
  );
}

import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Columns } from '@/components/layout/Columns';
import { Screen } from '@/components/layout/Screen';
import { Notice } from '@/components/Notice';
import { PremiumRequired } from '@/components/PremiumRequired';
import { RecordLoader } from '@/components/RecordLoader';
import type { Recipe } from '@/domain/recipes/recipe';
import { useIsPremium } from '@/hooks/account/usePremium';

import { IngredientsCard } from './IngredientsCard';
import { RecipeForm } from './RecipeForm';
import { TotalsCard } from './TotalsCard';

function ReadOnlyRecipe({ recipe }: { recipe: Recipe }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, servings, lines } = recipe;
  return (
    <Screen isWide title={name} subtitle={t('recipes.servingCount', { count: servings })}>
      <Notice icon="lock-outline" message={t('recipes.readOnly')}>
        <Button
          variant="text"
          label={t('premium.locked.action')}
          onPress={() => navigation.navigate('Upgrade')}
        />
      </Notice>
      <Columns
        primary={<IngredientsCard lines={lines} />}
        secondary={<TotalsCard lines={lines} servingCount={servings} />}
      />
    </Screen>
  );
}

function RecipeBuilder({ recipe }: { recipe: Recipe | null }): ReactNode {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  // An open form outlasts Premium, so that nothing typed is lost. Saving it needs Premium again.
  const [isEditable, setIsEditable] = useState(isPremium);
  if (isPremium && !isEditable) setIsEditable(true);

  if (isEditable) return <RecipeForm recipe={recipe} />;
  if (recipe) return <ReadOnlyRecipe recipe={recipe} />;
  return (
    <Screen title={t('recipes.builder')}>
      <PremiumRequired />
    </Screen>
  );
}

export function RecipeBuilderScreen({
  route,
}: StaticScreenProps<{ id?: string } | undefined>): ReactNode {
  const { t } = useTranslation();
  return (
    <RecordLoader table="recipes" id={route.params?.id} frame={Screen} title={t('recipes.builder')}>
      {(recipe) => <RecipeBuilder key={recipe?.id} recipe={recipe} />}
    </RecordLoader>
  );
}

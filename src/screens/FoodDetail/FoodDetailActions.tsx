import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import type { Food } from '@/domain/food/food';
import { useRecord } from '@/hooks/database/useRecords';
import { useSaveFavorite } from '@/hooks/foods/useFavorites';

export function FoodDetailActions({ food }: { food: Food }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFavorite = Boolean(useRecord('favorites', food.id).data);
  const saveFavorite = useSaveFavorite();
  return (
    <>
      {food.source === 'custom' && (
        <IconButton
          icon="pencil-outline"
          label={t('customFood.edit')}
          onPress={() => navigation.navigate('CustomFood', { foodId: food.id })}
        />
      )}
      {food.source === 'recipe' && (
        <IconButton
          icon="pot-steam-outline"
          label={t('recipes.open')}
          onPress={() => navigation.navigate('RecipeBuilder', { id: food.id })}
        />
      )}
      <IconButton
        icon={isFavorite ? 'heart' : 'heart-outline'}
        label={t(isFavorite ? 'foodDetail.removeFavorite' : 'foodDetail.addFavorite')}
        onPress={() => saveFavorite({ food, isFavorite: !isFavorite })}
      />
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import type { Meal } from '@/domain/diary/meals';
import type { Food } from '@/domain/food/food';
import { listMissingFigures } from '@/domain/label/figures';

/** Offers a corrected copy of a packaged product that lacks cholesterol or saturated fat. */
export function MissingFiguresNotice({ food, meal }: { food: Food; meal: Meal }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [firstKey, secondKey] = listMissingFigures(food);
  if (!firstKey) return null;

  return (
    <View className="-my-2 flex-row flex-wrap items-center justify-between">
      <Text color="textMuted" className="min-w-[40%] flex-1">
        {t(`foodDetail.missingFigures.${secondKey ? 'both' : firstKey}`)}
      </Text>
      <Button
        variant="tonal"
        label={t('customFood.addFromLabel')}
        onPress={() => navigation.navigate('CustomFood', { foodId: food.id, meal })}
      />
    </View>
  );
}

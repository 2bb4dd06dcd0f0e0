import type { ReactNode } from 'react';
import { View } from 'react-native';

import { calculateNutrients, type FoodAmount } from '@/domain/food/amounts';
import type { NutrientSet } from '@/domain/nutrients';
import { formatFoodAmount } from '@/locales/formatAmount';
import { formatNutrient, formatNutrientValue } from '@/locales/formatNutrient';
import { i18n } from '@/locales/i18n';
import { getNutrientColor } from '@/theme/seriesColors';

import { Text } from '../Text';
import { Touchable, type PressHandler } from '../Touchable';
import { describeNutrient, HEADLINE_NUTRIENT_KEYS } from './headlineNutrients';

interface FoodRowProps extends FoodAmount {
  onPress: PressHandler;
  /** A control beside the row, such as an `IconButton`. */
  trailing?: ReactNode;
}

function formatFigure(
  key: (typeof HEADLINE_NUTRIENT_KEYS)[number],
  nutrients: NutrientSet,
): string {
  const formatAmount = key === 'kcal' ? formatNutrientValue : formatNutrient;
  return i18n.t(`food.rowFigures.${key}`, { amount: formatAmount(key, nutrients[key]) });
}

/** A food with the headline nutrients in `amount`. It has a top hairline and no side padding. */
export function FoodRow({ food, amount, onPress, trailing }: FoodRowProps): ReactNode {
  const nutrients = calculateNutrients({ food, amount });
  const details = [food.brand, formatFoodAmount({ food, amount })].filter(Boolean).join(' · ');
  const figures = HEADLINE_NUTRIENT_KEYS.map((key) => describeNutrient(key, nutrients[key]));
  return (
    <View className="flex-row items-center gap-2 border-t border-hairline">
      <Touchable
        aria-label={[food.name, details, ...figures].join(', ')}
        onPress={onPress}
        className="flex-1 gap-0.5 py-2.5 web:-outline-offset-2"
      >
        <Text variant="item">{food.name}</Text>
        <Text color="textMuted" numberOfLines={2}>
          {details}
        </Text>
        <View className="flex-row flex-wrap gap-x-3">
          {HEADLINE_NUTRIENT_KEYS.map((key) => (
            <Text key={key} variant="label" color={getNutrientColor(key)}>
              {formatFigure(key, nutrients)}
            </Text>
          ))}
        </View>
      </Touchable>
      {trailing}
    </View>
  );
}

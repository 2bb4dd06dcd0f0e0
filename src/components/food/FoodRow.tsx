import type { ReactNode } from 'react';
import { View } from 'react-native';

import { isLowerBound, sumNutrient, type NutrientTotal } from '@/domain/diary/totals';
import type { FoodAmount } from '@/domain/food/amounts';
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

type HeadlineKey = (typeof HEADLINE_NUTRIENT_KEYS)[number];

function getTotal({ food, amount }: FoodAmount, key: HeadlineKey): NutrientTotal {
  return sumNutrient([{ kind: 'food', food, amount }], key);
}

function formatFigure(key: HeadlineKey, total: NutrientTotal): string {
  const formatAmount = key === 'kcal' ? formatNutrientValue : formatNutrient;
  const figure = i18n.t(`food.rowFigures.${key}`, { amount: formatAmount(key, total.amount) });
  return isLowerBound(total) ? i18n.t('nutrients.atLeast', { amount: figure }) : figure;
}

function formatDetails(selection: FoodAmount): string {
  return [selection.food.brand, formatFoodAmount(selection)].filter(Boolean).join(' · ');
}

export function HeadlineFigures(selection: FoodAmount): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-x-3">
      {HEADLINE_NUTRIENT_KEYS.map((key) => (
        <Text key={key} variant="label" color={getNutrientColor(key)}>
          {formatFigure(key, getTotal(selection, key))}
        </Text>
      ))}
    </View>
  );
}

/** Three lines: the food's name, its brand and amount, and the headline nutrients. */
export function FoodSummary(selection: FoodAmount): ReactNode {
  return (
    <>
      <Text variant="item">{selection.food.name}</Text>
      <Text color="textMuted" numberOfLines={2}>
        {formatDetails(selection)}
      </Text>
      <HeadlineFigures {...selection} />
    </>
  );
}

/** A food with the headline nutrients in `amount`. It has a top hairline and no side padding. */
export function FoodRow({ onPress, trailing, ...selection }: FoodRowProps): ReactNode {
  const figures = HEADLINE_NUTRIENT_KEYS.map((key) =>
    describeNutrient(key, getTotal(selection, key)),
  );
  return (
    <View className="flex-row items-center gap-2 border-t border-hairline">
      <Touchable
        aria-label={[selection.food.name, formatDetails(selection), ...figures].join(', ')}
        onPress={onPress}
        className="flex-1 gap-0.5 py-2.5 web:-outline-offset-2"
      >
        <FoodSummary {...selection} />
      </Touchable>
      {trailing}
    </View>
  );
}

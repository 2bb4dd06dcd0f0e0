import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Meal } from '@/domain/diary/meals';
import { createAmountParams } from '@/domain/food/amountParams';
import type { Food } from '@/domain/food/food';
import { NUTRIENTS } from '@/domain/nutrients';
import { roundToDecimals } from '@/domain/text/formatNumber';
import { formatFoodAmount } from '@/locales/formatAmount';
import { formatNutrient } from '@/locales/formatNutrient';
import { getNutrientColor } from '@/theme/seriesColors';
import { SAVING_KEYS, type Swap } from '@/workflows/swaps/swap';

import { Icon } from '../Icon';
import { Heading, Text } from '../Text';
import { Touchable } from '../Touchable';

interface SwapItem {
  swap: Swap;
  /** The food that `swap` replaces, where the list serves several. */
  original?: Food;
}

function SwapRow({ swap, original, onPress }: SwapItem & { onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const caption = original && t('swaps.insteadOf', { name: original.name });
  const amount = formatFoodAmount(swap);
  const savings = SAVING_KEYS.filter(
    (key) => roundToDecimals(swap.saving[key], NUTRIENTS[key].displayDecimals) > 0,
  ).map((key) => ({
    key,
    text: t(`swaps.savings.${key}`, { amount: formatNutrient(key, swap.saving[key]) }),
  }));
  const labelParts = [swap.food.name, amount, ...savings.map(({ text }) => text), caption];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      className="flex-row items-center gap-2 border-t border-hairline py-2.5 web:-outline-offset-2"
    >
      <View className="flex-1 gap-0.5">
        {caption ? (
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {caption}
          </Text>
        ) : null}
        <Text variant="item">{swap.food.name}</Text>
        <Text color="textMuted">{amount}</Text>
        <View className="flex-row flex-wrap gap-x-3">
          {savings.map(({ key, text }) => (
            <Text key={key} variant="label" color={getNutrientColor(key)}>
              {text}
            </Text>
          ))}
        </View>
      </View>
      <Icon name="chevron-right" color="textMuted" />
    </Touchable>
  );
}

/** Each row opens its food in the like amount. An empty list renders nothing. */
export function SwapList({ items, meal }: { items: readonly SwapItem[]; meal?: Meal }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (items.length === 0) return null;

  function openSwap({ food, amount }: Swap): void {
    // A push keeps the original's Food Detail beneath. After one, a second tap must not push again.
    if (!navigation.isFocused()) return;
    navigation.dispatch(
      StackActions.push('FoodDetail', { foodId: food.id, meal, ...createAmountParams(amount) }),
    );
  }

  return (
    <View role="region" aria-label={t('swaps.title')} className="gap-2 pt-1">
      <Heading variant="overline" color="textMuted">
        {t('swaps.title')}
      </Heading>
      <View>
        {items.map((item) => (
          <SwapRow
            key={(item.original ?? item.swap.food).id}
            {...item}
            onPress={() => openSwap(item.swap)}
          />
        ))}
      </View>
    </View>
  );
}

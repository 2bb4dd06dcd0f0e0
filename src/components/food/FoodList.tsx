import { memo, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import type { FoodAmount } from '@/domain/food/amounts';
import type { Food } from '@/domain/food/food';
import { getUsualAmount, type FoodHistoryItem } from '@/domain/food/history';
import { useFoodHistory } from '@/hooks/foods/useFoodHistory';
import { formatAmount } from '@/locales/formatAmount';

import { IconButton } from '../IconButton';
import { QueryView } from '../QueryView';
import { Heading } from '../Text';
import { FoodRow } from './FoodRow';

/** Both receive the food with its usual amount. Stable functions spare the rows a render. */
export interface FoodActions {
  onSelect(selection: FoodAmount): unknown;
  /** Adds a "+" button to each row. */
  onAdd?(selection: FoodAmount): unknown;
}

export type FoodListItem = Food | { heading: string };

interface FoodListProps extends FoodActions {
  items: readonly FoodListItem[];
  header?: ReactElement;
  footer?: ReactElement | null;
  onEndReached?(): void;
  ref?: Ref<FlatList<FoodListItem>>;
}

const FoodListRow = memo(function FoodListRow({
  food,
  history,
  onSelect,
  onAdd,
}: FoodActions & { food: Food; history: readonly FoodHistoryItem[] }): ReactNode {
  const { t } = useTranslation();
  const selection = { food, amount: getUsualAmount(food, history) };
  const addButton = onAdd && (
    <IconButton
      isFilled
      icon="plus"
      label={t('addFood.addAmount', { name: food.name, amount: formatAmount(selection.amount) })}
      onPress={() => onAdd(selection)}
    />
  );
  return <FoodRow {...selection} onPress={() => onSelect(selection)} trailing={addButton} />;
});

/** A scrolling list of foods, each in its usual amount, with optional headings between them. */
export function FoodList({
  items,
  header,
  footer,
  onEndReached,
  ref,
  ...actions
}: FoodListProps): ReactNode {
  return (
    <QueryView query={useFoodHistory()}>
      {(history) => (
        <FlatList
          ref={ref}
          data={items}
          keyExtractor={(item) => ('heading' in item ? item.heading : item.id)}
          renderItem={({ item }) =>
            'heading' in item ? (
              <Heading variant="overline" color="textMuted" className="pb-2 pt-4">
                {item.heading}
              </Heading>
            ) : (
              <FoodListRow food={item} history={history} {...actions} />
            )
          }
          ListHeaderComponent={header}
          ListFooterComponent={footer}
          onEndReached={onEndReached}
          onEndReachedThreshold={1}
          initialNumToRender={6}
          windowSize={3}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="px-5 pb-4"
        />
      )}
    </QueryView>
  );
}

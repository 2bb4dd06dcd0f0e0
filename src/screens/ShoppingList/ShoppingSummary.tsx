import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import type { ShoppingList } from '@/db/shoppingList';
import { useClearShoppingChecks } from '@/hooks/planning/useShoppingList';
import { formatDayRange } from '@/locales/formatDayRange';

function RangeSummary({ range, rows }: ShoppingList): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openRangeSheet(): void {
    navigation.navigate('ShoppingRange');
  }

  if (!range) {
    return (
      <EmptyState
        icon="cart-outline"
        title={t('shopping.noRange.title')}
        message={t('shopping.noRange.message')}
      >
        <Button label={t('shopping.range.title')} onPress={openRangeSheet} />
      </EmptyState>
    );
  }
  return (
    <>
      <ListGroup>
        <ListRow
          icon="calendar-range"
          title={formatDayRange(range)}
          subtitle={t('shopping.range.change')}
          onPress={openRangeSheet}
        />
      </ListGroup>
      {rows.every(({ kind }) => kind === 'own') && (
        <Notice message={t('shopping.nothingPlanned')}>
          <Button
            variant="text"
            label={t('shopping.openPlanner')}
            onPress={() =>
              navigation.dispatch(StackActions.popTo('MealPlanner', { day: range.start }))
            }
          />
        </Notice>
      )}
    </>
  );
}

function CheckProgress({ rows }: Pick<ShoppingList, 'rows'>): ReactNode {
  const { t } = useTranslation();
  const clearChecks = useClearShoppingChecks();
  const checkedCount = rows.filter((row) => row.isChecked).length;
  return (
    <View className="px-1">
      <View className="-mr-3 min-h-12 flex-row flex-wrap items-center justify-between">
        <Text variant="title">
          {t('shopping.progress', { checkedCount, rowCount: rows.length })}
        </Text>
        <Button
          variant="text"
          label={t('shopping.clearChecks')}
          isDisabled={checkedCount === 0}
          onPress={() => clearChecks(undefined, t('shopping.checksCleared'))}
        />
      </View>
      <ProgressBar fill={checkedCount / rows.length} />
    </View>
  );
}

/** The days that the list covers, and how much of it is checked. */
export function ShoppingSummary({ list }: { list: ShoppingList }): ReactNode {
  return (
    <View className="gap-2">
      <RangeSummary {...list} />
      {list.rows.length > 0 && <CheckProgress rows={list.rows} />}
    </View>
  );
}

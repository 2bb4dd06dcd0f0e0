import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LogEntry } from '@/domain/diary/logEntry';
import type { Meal } from '@/domain/diary/meals';
import { sumNutrient } from '@/domain/diary/totals';
import { formatNutrientTotal, formatUnknownFoods } from '@/locales/formatNutrient';

import { ListCard, type ListCardProps } from '../ListCard';
import { Text } from '../Text';

function MealSubtotal({ entries }: { entries: readonly LogEntry[] }): ReactNode {
  const { t } = useTranslation();
  const cholesterol = sumNutrient(entries, 'cholesterolMg');
  const saturatedFat = sumNutrient(entries, 'satFatG');
  const unknownFoods = formatUnknownFoods(cholesterol) ?? formatUnknownFoods(saturatedFat);
  const amounts = [
    cholesterol.amount !== null && formatNutrientTotal('cholesterolMg', cholesterol),
    saturatedFat.amount !== null &&
      t('diary.saturatedFatAmount', { amount: formatNutrientTotal('satFatG', saturatedFat) }),
  ];
  const subtotal = amounts.filter(Boolean).join(' · ');
  return (
    <>
      {subtotal ? (
        <Text variant="caption" color="textSecondary">
          {subtotal}
        </Text>
      ) : null}
      {unknownFoods && (
        <Text variant="caption" color="textMuted">
          {unknownFoods}
        </Text>
      )}
    </>
  );
}

interface MealCardProps extends Omit<ListCardProps, 'title' | 'subtitle' | 'details'> {
  meal: Meal;
  entries: readonly LogEntry[];
}

/** A `ListCard` headed by the meal's name and the subtotal of `entries`. */
export function MealCard({ meal, entries, ...cardProps }: MealCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListCard
      title={t(`common.meals.${meal}`)}
      details={entries.length > 0 && <MealSubtotal entries={entries} />}
      {...cardProps}
    />
  );
}

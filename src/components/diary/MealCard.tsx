import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LogEntry } from '@/domain/diary/logEntry';
import type { Meal } from '@/domain/diary/meals';
import { sumNutrient } from '@/domain/diary/totals';
import { useLayout } from '@/hooks/useLayout';
import { formatNutrientTotal, formatUnknownFoods } from '@/locales/formatNutrient';

import { IconButton } from '../IconButton';
import { Heading, Text } from '../Text';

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

interface MealCardProps {
  meal: Meal;
  entries: readonly LogEntry[];
  /** A labelled control beside the heading. It wraps beneath the heading when the text is large. */
  action?: ReactNode;
  /** An `IconButton` before the "+" button. */
  trailing?: ReactNode;
  /** Names the "+" button for screen readers. */
  addLabel: string;
  onAdd(): void;
  children: ReactNode;
}

/** A meal's name, the subtotal of `entries` and a "+" button, above the meal's rows. */
export function MealCard({
  meal,
  entries,
  action,
  trailing,
  addLabel,
  onAdd,
  children,
}: MealCardProps): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const mealName = t(`common.meals.${meal}`);
  return (
    <View
      role="region"
      aria-label={mealName}
      className="overflow-hidden rounded-card border border-hairline bg-card"
    >
      <View className="min-h-16 flex-row items-center py-1 pl-5 pr-2">
        <View
          className={`flex-1 flex-row items-center justify-between ${isCompact ? 'flex-wrap' : ''}`}
        >
          <View className={entries.length > 0 ? 'shrink' : 'max-w-full'}>
            <Heading>{mealName}</Heading>
            {entries.length > 0 && <MealSubtotal entries={entries} />}
          </View>
          {action}
        </View>
        {trailing}
        <IconButton isFilled icon="plus" label={addLabel} onPress={onAdd} />
      </View>
      {children}
    </View>
  );
}

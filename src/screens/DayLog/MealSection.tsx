import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Heading, Text } from '@/components/Text';
import type { Day } from '@/domain/days';
import type { LogEntry } from '@/domain/diary/logEntry';
import type { Meal } from '@/domain/diary/meals';
import { sumNutrient } from '@/domain/diary/totals';
import { useCurrentMeal, useToday } from '@/hooks/useDays';
import { useLayout } from '@/hooks/useLayout';
import { useCopyLogEntries } from '@/hooks/useLogEntries';
import { formatNutrientTotal, formatUnknownFoods } from '@/locales/formatNutrient';

import { EntryRow } from './EntryRow';
import { UsualFoods } from './UsualFoods';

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

interface MealSectionProps {
  day: Day;
  meal: Meal;
  entries: readonly LogEntry[];
  /** The same meal's entries on the day before `day`. */
  previousEntries: readonly LogEntry[];
}

export function MealSection({ day, meal, entries, previousEntries }: MealSectionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isCompact } = useLayout();
  const isToday = useToday() === day;
  const isCurrentMeal = useCurrentMeal() === meal;
  const copyLogEntries = useCopyLogEntries();
  const mealName = t(`common.meals.${meal}`);
  const hasEntries = entries.length > 0;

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
          <View className="max-w-full">
            <Heading>{mealName}</Heading>
            {hasEntries && <MealSubtotal entries={entries} />}
          </View>
          {!hasEntries && previousEntries.length > 0 && (
            <Button
              variant="text"
              className="shrink"
              label={t(isToday ? 'diary.copy.sameAsYesterday' : 'diary.copy.sameAsDayBefore')}
              onPress={() => copyLogEntries(previousEntries, { date: day })}
            />
          )}
        </View>
        {hasEntries && (
          <IconButton
            icon="content-copy"
            color="textMuted"
            label={t('diary.copy.meal', { meal: mealName })}
            onPress={() => navigation.navigate('CopyEntries', { meal })}
          />
        )}
        <IconButton
          isFilled
          icon="plus"
          label={t('diary.addToMeal', { meal: mealName })}
          onPress={() => navigation.navigate('AddFood', { meal })}
        />
      </View>
      {/* Above the entries, so that a new entry does not move the chips. */}
      {isToday && isCurrentMeal && <UsualFoods key={day} day={day} meal={meal} entries={entries} />}
      {entries.map((entry) => (
        <EntryRow key={entry.id} entry={entry} />
      ))}
    </View>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import type { Day } from '@/domain/days';
import type { LogEntry } from '@/domain/diary/logEntry';
import { MEALS } from '@/domain/diary/meals';
import { useHasLaunched } from '@/hooks/app/useHasLaunched';

import { MealSection } from './MealSection';

interface MealListProps {
  day: Day;
  entries: readonly LogEntry[];
  previousDayEntries: readonly LogEntry[];
}

export function MealList({ day, entries, previousDayEntries }: MealListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The summary and the first meal fill a phone's screen.
  const meals = useHasLaunched() ? MEALS : MEALS.slice(0, 1);
  return (
    <View className="-mt-4">
      {/* Both states have one height, so that the day's first entry does not move the meals. */}
      <View className="min-h-12 flex-row flex-wrap content-center items-center justify-between">
        {entries.length === 0 ? (
          <Text variant="item" color="textSecondary" className="flex-1 text-center">
            {t('diary.empty')}
          </Text>
        ) : (
          <>
            <Text variant="overline" color="textMuted" className="pl-5">
              {t('diary.meals')}
            </Text>
            <Button
              variant="text"
              label={t('diary.copy.day')}
              onPress={() => navigation.navigate('CopyEntries')}
            />
          </>
        )}
      </View>
      <View className="gap-3">
        {meals.map((meal) => (
          <MealSection
            key={meal}
            day={day}
            meal={meal}
            entries={entries.filter((entry) => entry.meal === meal)}
            previousEntries={previousDayEntries.filter((entry) => entry.meal === meal)}
          />
        ))}
      </View>
    </View>
  );
}

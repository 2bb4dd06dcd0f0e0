import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { FoodLineRow } from '@/components/food/FoodLineRow';
import { NutrientTiles } from '@/components/food/NutrientTiles';
import { Heading } from '@/components/Text';
import type { Meal } from '@/domain/diary/meals';
import { listLineEntries } from '@/domain/recipes/foodLine';
import { createPreviewEntry } from '@/domain/recipes/recipeFood';
import { useSelectedDay } from '@/hooks/diary/useDays';
import { useAddLogEntries } from '@/hooks/diary/useLogEntries';
import type { TypedMeal } from '@/hooks/foods/useTypedMeal';
import { useOpenLineEditor } from '@/hooks/planning/useLineEditor';
import { useReturnToDayLog } from '@/hooks/ui/useCloseScreen';

export function TypedMealReview({ typedMeal }: { typedMeal: TypedMeal }): ReactNode {
  const { t } = useTranslation();
  const openLineEditor = useOpenLineEditor();
  const { lines, replaceLine } = typedMeal;
  return (
    <View role="region" aria-label={t('lines.meal.title')} className="pb-3">
      <Heading variant="overline" color="textMuted" className="pb-2 pt-4">
        {t('lines.meal.title')}
      </Heading>
      {lines.map((line, index) => (
        <FoodLineRow
          key={index}
          line={line}
          onPress={() =>
            openLineEditor({
              line,
              context: 'meal',
              onChange: (edited) => replaceLine(index, edited),
            })
          }
        />
      ))}
      {lines.length > 1 && (
        <View className="pt-1">
          <NutrientTiles entries={[createPreviewEntry(lines)]} />
        </View>
      )}
    </View>
  );
}

/** Logs the weighed foods of a typed meal. Its label says so if that leaves any out. */
export function LogTypedMealButton(props: { typedMeal: TypedMeal; meal: Meal }): ReactNode {
  const { t } = useTranslation();
  const date = useSelectedDay();
  const addLogEntries = useAddLogEntries();
  const returnToDayLog = useReturnToDayLog();
  const { lines, isOutdated } = props.typedMeal;
  const entries = listLineEntries(lines).map((entry) => ({ ...entry, date, meal: props.meal }));

  async function logMeal(): Promise<void> {
    if (await addLogEntries(entries)) returnToDayLog();
  }

  const label =
    entries.length === lines.length
      ? t('lines.meal.log', { count: entries.length })
      : t('lines.meal.logSome', { weighedCount: entries.length, count: lines.length });
  return (
    <View className="px-5 pb-4 pt-2">
      <Button label={label} isDisabled={isOutdated || entries.length === 0} onPress={logMeal} />
    </View>
  );
}

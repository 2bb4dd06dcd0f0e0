import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CholesterolBar } from '@/components/diary/CholesterolBar';
import { IconButton } from '@/components/IconButton';
import { Heading, Text } from '@/components/Text';
import { sumNutrient } from '@/domain/diary/totals';
import type { DayPlan } from '@/domain/planning/dayPlan';
import { useToday } from '@/hooks/diary/useDays';
import { formatDay } from '@/locales/formatDay';
import { formatNutrientTotal, formatUnknownFoods, getNutrientName } from '@/locales/formatNutrient';
import { getNutrientColor } from '@/theme/seriesColors';

const SECONDARY_NUTRIENT_KEYS = ['satFatG', 'kcal'] as const;

function SecondaryTotals({ dayPlan: { items, total } }: { dayPlan: DayPlan }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-x-3">
      {SECONDARY_NUTRIENT_KEYS.map((key) => {
        const nutrientTotal = sumNutrient(items, key);
        if (nutrientTotal.amount === null) return null;
        const amount = formatNutrientTotal(key, nutrientTotal);
        const parts = [
          key === 'satFatG' ? t('diary.saturatedFatAmount', { amount }) : amount,
          // `CholesterolBar` already states an equal count.
          nutrientTotal.unknownCount !== total.unknownCount && formatUnknownFoods(nutrientTotal),
        ];
        return (
          <Text key={key} variant="label" color={getNutrientColor(key)}>
            {parts.filter(Boolean).join(', ')}
          </Text>
        );
      })}
    </View>
  );
}

/** A day's heading, its planned cholesterol against its goal, and the button that copies it. */
export function DaySummary({ dayPlan }: { dayPlan: DayPlan }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { day, items } = dayPlan;
  const isToday = useToday() === day;
  const dayName = formatDay(day, 'weekday');
  const heading = (
    <Heading className="shrink">
      {dayName}
      {isToday && <Text color="textMuted">{` · ${t('common.days.today')}`}</Text>}
    </Heading>
  );

  if (items.length === 0) {
    return (
      <View role="region" aria-label={dayName} className="py-3">
        {heading}
        <Text color="textMuted">{t('planner.nothingPlanned')}</Text>
      </View>
    );
  }
  return (
    <View role="region" aria-label={dayName} className="gap-1.5 pb-3">
      <View className="-mb-2 -mr-3 flex-row items-center justify-between">
        {heading}
        <IconButton
          icon="content-copy"
          color="textMuted"
          label={t('planner.copy.day.label', { day: dayName })}
          onPress={() => navigation.navigate('CopyPlan', { day, scope: 'day' })}
        />
      </View>
      <CholesterolBar title={getNutrientName('cholesterolMg')} progress={dayPlan} />
      <SecondaryTotals dayPlan={dayPlan} />
    </View>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CholesterolBar } from '@/components/diary/CholesterolBar';
import { IconButton } from '@/components/IconButton';
import { Heading, Text } from '@/components/Text';
import { sumNutrient } from '@/domain/diary/totals';
import type { DayPlan } from '@/domain/planning/dayPlan';
import type { PlanItem } from '@/domain/planning/planItem';
import { useToday } from '@/hooks/useDays';
import { formatDay } from '@/locales/formatDay';
import { formatNutrientTotal, formatUnknownFoods, getNutrientName } from '@/locales/formatNutrient';

function SecondaryTotals({ items }: { items: readonly PlanItem[] }): ReactNode {
  const { t } = useTranslation();
  const saturatedFat = sumNutrient(items, 'satFatG');
  const energy = sumNutrient(items, 'kcal');
  const saturatedFatText = t('diary.saturatedFatAmount', {
    amount: formatNutrientTotal('satFatG', saturatedFat),
  });
  const energyText =
    energy.amount === null ? getNutrientName('kcal') : formatNutrientTotal('kcal', energy);
  return (
    <View className="flex-row flex-wrap gap-x-3">
      <Text variant="label" color="satFat">
        {[saturatedFatText, formatUnknownFoods(saturatedFat)].filter(Boolean).join(', ')}
      </Text>
      <Text variant="label" color="calories">
        {[energyText, formatUnknownFoods(energy)].filter(Boolean).join(', ')}
      </Text>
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
      <SecondaryTotals items={items} />
    </View>
  );
}

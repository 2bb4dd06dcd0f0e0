import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { Heading, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Day } from '@/domain/days';
import { calculateDayProgress } from '@/domain/diary/dayProgress';
import { getBaseTarget, type Goal } from '@/domain/diary/goals';
import type { LogEntry } from '@/domain/diary/logEntry';
import { calculateSaturatedFatLimitG } from '@/domain/diary/saturatedFatGuides';
import { NUTRIENTS } from '@/domain/nutrients';
import type { Profile } from '@/domain/profile';
import { formatNutrientValue, formatUnknownFoods, getNutrientName } from '@/locales/formatNutrient';
import { formatCholesterolBalance } from '@/locales/formatProgress';
import { BAR_COLORS } from '@/theme/seriesColors';

import { SummaryTotal } from './SummaryTotal';

interface SummaryCardProps {
  day: Day;
  entries: readonly LogEntry[];
  goals: readonly Goal[];
  profile: Profile;
}

export const SummaryCard = memo(function SummaryCard({
  day,
  entries,
  goals,
  profile,
}: SummaryCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { total, goalMg, status, fill } = calculateDayProgress(day, entries, goals);
  const eatenMg = status === 'none' ? 0 : total.amount;
  const unknownFoods = formatUnknownFoods(total);
  const kcalGoal = getBaseTarget(goals, 'kcal', day);
  const saturatedFatGuideG = calculateSaturatedFatLimitG(profile.saturatedFatGuide, kcalGoal);

  function openNutrients(): void {
    navigation.navigate('DayNutrients');
  }

  return (
    // The whole card takes a tap; keyboards and screen readers use its "All nutrients" button.
    <Pressable
      accessible={false}
      tabIndex={-1}
      role="region"
      aria-label={t('diary.summary.title')}
      onPress={openNutrients}
      className="rounded-card border border-hairline bg-card px-3 pb-3 pt-0.5 min-[360px]:px-5 active:border-outline"
    >
      <View className="-mb-2 flex-row flex-wrap items-center justify-between gap-x-3">
        <Heading variant="strong" color="cholesterol">
          {getNutrientName('cholesterolMg')}
        </Heading>
        <Touchable onPress={openNutrients} className="-mr-1.5 min-h-12 flex-row items-center">
          <Text variant="label" color="textMuted">
            {t('diary.summary.allNutrients')}
          </Text>
          <Icon name="chevron-right" color="textMuted" size={20} />
        </Touchable>
      </View>
      <Text variant="hero" className="mb-2.5">
        {eatenMg !== null && unknownFoods && (
          <Text variant="item" color="textSecondary">
            {t('diary.progress.atLeast')}{' '}
          </Text>
        )}
        {formatNutrientValue('cholesterolMg', eatenMg)}
        <Text variant="hero" color="textMuted">
          {' / '}
          {formatNutrientValue('cholesterolMg', goalMg)}
        </Text>
        <Text variant="figure" color="textMuted">
          &nbsp;{NUTRIENTS.cholesterolMg.unit}
        </Text>
      </Text>
      <ProgressBar
        label={getNutrientName('cholesterolMg')}
        fill={fill}
        color={BAR_COLORS[status]}
        height={12}
      />
      <View className="flex-row flex-wrap items-center justify-between gap-2 py-3">
        <View className="min-w-[50%] flex-1">
          <Text variant={unknownFoods ? 'strong' : 'title'} color={BAR_COLORS[status]}>
            {formatCholesterolBalance(total, goalMg)}
          </Text>
          {unknownFoods && (
            <Text variant="caption" color="textMuted">
              {unknownFoods}
            </Text>
          )}
        </View>
        <Button
          variant="tonal"
          label={t('quickEntry.title')}
          onPress={() => navigation.navigate('QuickEntry')}
        />
      </View>
      <View className="h-px bg-hairline" />
      <View className="-mx-2 flex-row flex-wrap gap-y-1.5 pt-3">
        <SummaryTotal nutrientKey="satFatG" entries={entries} target={saturatedFatGuideG} />
        <SummaryTotal nutrientKey="kcal" entries={entries} target={kcalGoal} />
        <SummaryTotal nutrientKey="polyFatG" entries={entries} />
        <SummaryTotal nutrientKey="monoFatG" entries={entries} />
      </View>
    </Pressable>
  );
});

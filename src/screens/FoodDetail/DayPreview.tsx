import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { calculateDayProgress } from '@/domain/diary/dayProgress';
import type { EntryContent } from '@/domain/diary/logEntry';
import { useToday } from '@/hooks/useDays';
import { useDiaryWeek } from '@/hooks/useDiary';
import { formatRelativeDay } from '@/locales/formatDay';
import { formatNutrient, formatNutrientTotal, formatUnknownFoods } from '@/locales/formatNutrient';
import { formatCholesterolBalance } from '@/locales/formatProgress';
import { BAR_COLORS } from '@/theme/seriesColors';

/** The selected day's cholesterol bar as it would be with `entry` logged. */
export function DayPreview({ entry }: { entry: EntryContent }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { day, query } = useDiaryWeek();
  if (!query.data) return null;

  const { entriesByDay, goals } = query.data;
  const entries = [...(entriesByDay[day] ?? []), entry];
  const { total, goalMg, status, fill } = calculateDayProgress(day, entries, goals);
  const title = t('foodDetail.preview.title', { day: formatRelativeDay(day, today) });

  return (
    <View role="region" aria-label={title} className="gap-2 rounded-row border border-outline p-3">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text color="textSecondary">{title}</Text>
        <Text variant="strong">
          {t('foodDetail.preview.total', {
            total: formatNutrientTotal('cholesterolMg', total),
            goal: formatNutrient('cholesterolMg', goalMg),
          })}
        </Text>
      </View>
      <ProgressBar fill={fill} color={BAR_COLORS[status]} height={8} />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="strong" color={BAR_COLORS[status]}>
          {formatCholesterolBalance(total, goalMg)}
        </Text>
        <Text color="textMuted">{formatUnknownFoods(total)}</Text>
      </View>
    </View>
  );
}

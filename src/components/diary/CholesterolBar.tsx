import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DayProgress } from '@/domain/diary/dayProgress';
import { formatNutrient, formatNutrientTotal, formatUnknownFoods } from '@/locales/formatNutrient';
import { formatCholesterolBalance } from '@/locales/formatProgress';
import { BAR_COLORS } from '@/theme/seriesColors';

import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';

interface CholesterolBarProps {
  title: string;
  progress: DayProgress;
}

/** A day's cholesterol against its goal, as figures, a bar and the balance in words. */
export function CholesterolBar({ title, progress }: CholesterolBarProps): ReactNode {
  const { t } = useTranslation();
  const { total, goalMg, status, fill } = progress;
  return (
    <View className="gap-2">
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

/** An outlined `CholesterolBar` for a day as it would be with a food added. */
export function CholesterolPreview({ title, progress }: CholesterolBarProps): ReactNode {
  return (
    <View role="region" aria-label={title} className="rounded-row border border-outline p-3">
      <CholesterolBar title={title} progress={progress} />
    </View>
  );
}

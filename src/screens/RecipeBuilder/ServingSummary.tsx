import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HeadlineFigures } from '@/components/food/FoodRow';
import { Text } from '@/components/Text';
import { isWeighedLine, type FoodLine } from '@/domain/recipes/foodLine';
import { createPreviewEntry } from '@/domain/recipes/recipeFood';
import { useLayout } from '@/hooks/ui/useLayout';

interface ServingSummaryProps {
  lines: FoodLine[];
  servingCount: number;
}

/** Keeps the totals in view where their card is below the ingredients and there is room. */
export const ServingSummary = memo(function ServingSummary({
  lines,
  servingCount,
}: ServingSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { hasTwoColumns, isCompact } = useLayout();
  if (hasTwoColumns || isCompact || !lines.some(isWeighedLine)) return null;
  return (
    <View accessible className="flex-row flex-wrap gap-x-3 px-1">
      <Text variant="label" color="textSecondary">
        {t('recipes.totals.title')}
      </Text>
      <View className="max-w-full">
        <HeadlineFigures {...createPreviewEntry(lines, servingCount)} />
      </View>
    </View>
  );
});

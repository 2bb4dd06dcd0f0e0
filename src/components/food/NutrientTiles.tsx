import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { NutrientKey, NutrientSet } from '@/domain/nutrients';
import { useLayout } from '@/hooks/useLayout';
import { formatNutrient, getNutrientName } from '@/locales/formatNutrient';
import { getNutrientColor } from '@/theme/seriesColors';

import { Text } from '../Text';
import { describeNutrient, HEADLINE_NUTRIENT_KEYS } from './headlineNutrients';

function NutrientTile(props: { nutrientKey: NutrientKey; amount?: number }): ReactNode {
  const { nutrientKey, amount } = props;
  const { isCompact } = useLayout();
  return (
    <View
      accessible
      role="group"
      aria-label={describeNutrient(nutrientKey, amount)}
      className={`items-center gap-0.5 rounded-row bg-field px-1 py-2.5 ${isCompact ? 'w-full' : 'flex-1'}`}
    >
      <Text variant="figure" className="text-center">
        {formatNutrient(nutrientKey, amount)}
      </Text>
      <Text variant="label" color={getNutrientColor(nutrientKey)} className="text-center">
        {getNutrientName(nutrientKey)}
      </Text>
    </View>
  );
}

/** The cholesterol, saturated fat and calories in `nutrients`. */
export function NutrientTiles({ nutrients }: { nutrients: NutrientSet }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2">
      {HEADLINE_NUTRIENT_KEYS.map((key) => (
        <NutrientTile key={key} nutrientKey={key} amount={nutrients[key]} />
      ))}
    </View>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { NUTRIENTS, type NutrientKey, type NutrientSet } from '@/domain/nutrients';
import { useLayout } from '@/hooks/useLayout';
import { formatNutrientValue, getNutrientName } from '@/locales/formatNutrient';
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
      className={`items-center gap-0.5 rounded-row bg-field py-2.5 ${isCompact ? 'w-full flex-row-reverse flex-wrap justify-between px-3' : 'flex-1 px-1'}`}
    >
      <Text variant="figure" className="text-center">
        {formatNutrientValue(nutrientKey, amount)}
        {amount !== undefined && (
          <Text variant="strong" color="textSecondary">
            {' '}
            {NUTRIENTS[nutrientKey].unit}
          </Text>
        )}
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

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { EntryContent } from '@/domain/diary/logEntry';
import { sumNutrient, type NutrientTotal } from '@/domain/diary/totals';
import { NUTRIENTS, type NutrientKey } from '@/domain/nutrients';
import { useLayout } from '@/hooks/ui/useLayout';
import { formatNutrientValue, getNutrientName } from '@/locales/formatNutrient';
import { getNutrientColor } from '@/theme/seriesColors';

import { Text } from '../Text';
import { describeNutrient, HEADLINE_NUTRIENT_KEYS } from './headlineNutrients';

/** The horizontal padding between the tiles and the window's edges, both sides together. */
const SHEET_INSET = 40;
const CARD_INSET = 72;

/** The width that each layout needs, in units of the user's text size. */
const MIN_COLUMNS_WIDTH = 260;
const MIN_ROW_WIDTH = 165;

const TILE_CLASSES = {
  column: 'flex-1 justify-end px-1',
  row: 'w-full flex-row-reverse flex-wrap justify-between px-3',
  fullWidth: 'w-full px-3',
};

type TileLayout = keyof typeof TILE_CLASSES;

function useTileLayout(inset: number): TileLayout {
  const scaledWidth = (useWindowDimensions().width - inset) / useLayout().textScale;
  if (scaledWidth >= MIN_COLUMNS_WIDTH) return 'column';
  return scaledWidth >= MIN_ROW_WIDTH ? 'row' : 'fullWidth';
}

interface NutrientTileProps {
  nutrientKey: NutrientKey;
  total: NutrientTotal;
  layout: TileLayout;
}

function NutrientTile({ nutrientKey, total, layout }: NutrientTileProps): ReactNode {
  const { amount, unknownCount } = total;
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="group"
      aria-label={describeNutrient(nutrientKey, total)}
      className={`items-center gap-0.5 rounded-row bg-field py-2.5 ${TILE_CLASSES[layout]}`}
    >
      <Text variant="figure" className="text-center">
        {amount !== null && unknownCount > 0 && (
          <Text variant="caption" color="textSecondary">
            {t('diary.progress.atLeast') + (layout === 'column' ? '\n' : ' ')}
          </Text>
        )}
        {formatNutrientValue(nutrientKey, amount)}
        {amount !== null && (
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

interface NutrientTilesProps {
  entries: readonly EntryContent[];
  isInCard?: boolean;
}

/** The cholesterol, saturated fat and calories in `entries`. */
export function NutrientTiles({ entries, isInCard }: NutrientTilesProps): ReactNode {
  const layout = useTileLayout(isInCard ? CARD_INSET : SHEET_INSET);
  return (
    <View className="flex-row flex-wrap gap-2">
      {HEADLINE_NUTRIENT_KEYS.map((key) => (
        <NutrientTile
          key={key}
          nutrientKey={key}
          total={sumNutrient(entries, key)}
          layout={layout}
        />
      ))}
    </View>
  );
}

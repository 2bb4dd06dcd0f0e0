import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { EntryContent } from '@/domain/diary/logEntry';
import { sumNutrient } from '@/domain/diary/totals';
import { listNutrientKeys, NUTRIENT_GROUPS, type NutrientKey } from '@/domain/nutrients';
import { formatNutrientTotal, formatUnknownFoods, getNutrientName } from '@/locales/formatNutrient';

import { Heading, Text } from '../Text';

interface NutrientListProps {
  /** A day's entries, or `[{ kind: 'food', food, amount }]` for one food. */
  entries: readonly EntryContent[];
  /** Says why a total is incomplete, in place of the count of foods without a figure. */
  describeGap?(key: NutrientKey): string | null;
}

function NutrientRow({
  entries,
  describeGap,
  nutrientKey,
}: NutrientListProps & { nutrientKey: NutrientKey }): ReactNode {
  const total = sumNutrient(entries, nutrientKey);
  const isKnown = total.amount !== null;
  const note = describeGap?.(nutrientKey) ?? (isKnown ? formatUnknownFoods(total) : null);
  return (
    <View
      accessible
      role="listitem"
      className="flex-row flex-wrap items-center justify-between gap-x-3 border-t border-hairline py-2.5"
    >
      <Text color="textSecondary" className="shrink">
        {getNutrientName(nutrientKey)}
      </Text>
      <View className="max-w-full grow items-end">
        <Text variant="strong" color={isKnown ? 'text' : 'textMuted'}>
          {formatNutrientTotal(nutrientKey, total)}
        </Text>
        {note ? (
          <Text variant="caption" color="textMuted">
            {note}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

/** The total of every nutrient in `entries`, by group. */
export function NutrientList(props: NutrientListProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-4">
      {NUTRIENT_GROUPS.map((group) => (
        <View key={group} className="gap-2">
          <Heading variant="overline" color="textMuted">
            {t(`nutrients.groups.${group}`)}
          </Heading>
          <View role="list">
            {listNutrientKeys(group).map((key) => (
              <NutrientRow key={key} nutrientKey={key} {...props} />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

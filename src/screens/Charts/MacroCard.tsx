import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { PieChart } from '@/components/charts/PieChart';
import { EmptyState } from '@/components/EmptyState';
import { Text } from '@/components/Text';
import {
  calculateMacroSplit,
  MACRONUTRIENT_KEYS,
  TARGET_MACRO_PERCENTS,
  type MacroKey,
  type MacroPercents,
} from '@/domain/intake/macroSplit';
import { formatPercent } from '@/locales/formatIntake';
import { getNutrientName } from '@/locales/formatNutrient';
import { getNutrientColor } from '@/theme/seriesColors';
import type { IntakeHistory } from '@/workflows/charts/histories';

const TARGET_RATIO = MACRONUTRIENT_KEYS.map((key) => TARGET_MACRO_PERCENTS[key]).join(':');

function MacroPie({ title, percents }: { title: string; percents: MacroPercents }): ReactNode {
  const slices = MACRONUTRIENT_KEYS.map((key) => ({
    value: percents[key],
    color: getNutrientColor(key),
    description: `${getNutrientName(key)} ${formatPercent(percents[key], 1)}`,
  }));
  return <PieChart title={title} slices={slices} />;
}

function MacroRow({ macroKey, percent }: { macroKey: MacroKey; percent: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="listitem"
      className="flex-row flex-wrap items-baseline gap-x-3 border-t border-hairline py-2"
    >
      <Text variant="strong" color={getNutrientColor(macroKey)} className="grow">
        {getNutrientName(macroKey)}
      </Text>
      <Text variant="title">{formatPercent(percent, 1)}</Text>
      <Text color="textMuted">
        {t('intake.target', { amount: formatPercent(TARGET_MACRO_PERCENTS[macroKey]) })}
      </Text>
    </View>
  );
}

export const MacroCard = memo(function MacroCard({
  history,
}: {
  history: IntakeHistory;
}): ReactNode {
  const { t } = useTranslation();
  const split = calculateMacroSplit(history.entries);
  if (!split) {
    return (
      <Card title={t('trends.macros.title')}>
        <EmptyState icon="chart-donut" title={t('trends.nothingLogged')} />
      </Card>
    );
  }

  return (
    <Card title={t('trends.macros.title')}>
      <Text color="textMuted" className="-mt-2">
        {t('trends.macros.subtitle', { ratio: TARGET_RATIO })}
      </Text>
      <View className="flex-row justify-evenly py-1">
        <MacroPie title={t('trends.macros.actual')} percents={split.percents} />
        <MacroPie title={t('trends.macros.target')} percents={TARGET_MACRO_PERCENTS} />
      </View>
      <View role="list">
        {MACRONUTRIENT_KEYS.map((key) => (
          <MacroRow key={key} macroKey={key} percent={split.percents[key]} />
        ))}
      </View>
      {split.incompleteFoodCount > 0 && (
        <Text variant="caption" color="textMuted">
          {t('trends.macros.incomplete', { count: split.incompleteFoodCount })}
        </Text>
      )}
    </Card>
  );
});

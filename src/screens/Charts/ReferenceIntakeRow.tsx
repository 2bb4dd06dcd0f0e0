import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BarRow } from '@/components/charts/BarRow';
import { getDayStatus, type DayStatus } from '@/domain/diary/progress';
import { calculateReferencePercent } from '@/domain/intake/referenceIntakes';
import type { NutrientKey } from '@/domain/nutrients';
import { formatCompleteness, formatPercent, formatReferenceIntake } from '@/locales/formatIntake';
import { formatNutrientTotal, getNutrientName } from '@/locales/formatNutrient';
import type { ColorName } from '@/theme/tokens';
import type { IntakeOverview } from '@/workflows/charts/histories';

const LIMIT_COLORS: Partial<Record<DayStatus, ColorName>> = {
  under: 'withinGoal',
  over: 'overGoal',
};

interface ReferenceIntakeRowProps {
  history: IntakeOverview;
  nutrientKey: NutrientKey;
}

export function ReferenceIntakeRow({ history, nutrientKey }: ReferenceIntakeRowProps): ReactNode {
  const { t } = useTranslation();
  const reference = history.references[nutrientKey];
  const { byNutrient, loggedDayCount } = history.micronutrients;
  const average = byNutrient[nutrientKey];
  if (!reference || !average) return null;

  const isKnown = average.amount !== null;
  const isPartial = average.unknownCount > 0;
  const referenceText = formatReferenceIntake(nutrientKey, reference);
  const noteLines = [
    isKnown ? `${formatNutrientTotal(nutrientKey, average)} · ${referenceText}` : referenceText,
    isPartial && formatCompleteness(average),
    isKnown &&
      average.dayCount < loggedDayCount &&
      t('intake.coveredDays', { count: average.dayCount }),
  ];
  const row = {
    title: getNutrientName(nutrientKey),
    note: noteLines.filter(Boolean).join('\n'),
    color: 'textSecondary',
  } as const;

  const percent = calculateReferencePercent(average, reference);
  if (percent === null) {
    return (
      <BarRow
        {...row}
        fill={null}
        value={t(isKnown ? 'trends.references.sparseData' : 'trends.references.noData')}
      />
    );
  }

  const percentText = isPartial
    ? t('nutrients.atLeast', { amount: formatPercent(percent) })
    : formatPercent(percent);
  if (reference.kind !== 'limit')
    return <BarRow {...row} fill={percent / 100} value={percentText} />;

  const status = getDayStatus(average, reference.amount);
  return (
    <BarRow
      {...row}
      fill={percent / 100}
      color={LIMIT_COLORS[status] ?? row.color}
      value={t(
        status === 'over' ? 'trends.references.overLimit' : 'trends.references.withinLimit',
        { percent: percentText },
      )}
    />
  );
}

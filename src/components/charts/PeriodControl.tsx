import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Period } from '@/domain/periods';

import { SegmentedControl } from '../fields/SegmentedControl';

const LONG_PERIODS: Period[] = ['year', 'all'];

interface PeriodState {
  periods: readonly Period[];
  value: Period;
  onChange(period: Period): void;
}

/** The period of a card that either follows `screenPeriod` or shows one of the long periods. */
export function useCardPeriod(screenPeriod: Period, initialLongPeriod?: Period): PeriodState {
  const [longPeriod, setLongPeriod] = useState(initialLongPeriod);
  return {
    periods: [screenPeriod, ...LONG_PERIODS],
    value: longPeriod ?? screenPeriod,
    onChange: (period) => setLongPeriod(period === screenPeriod ? undefined : period),
  };
}

export function PeriodControl({ periods, ...control }: PeriodState & { label: string }): ReactNode {
  const { t } = useTranslation();
  const choices = periods.map((value) => ({ value, label: t(`dateRange.periods.${value}`) }));
  return <SegmentedControl choices={choices} {...control} />;
}

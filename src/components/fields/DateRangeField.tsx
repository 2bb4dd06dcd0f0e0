import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DayRange } from '@/domain/days';
import {
  findRangeIssues,
  getPeriodRange,
  type Period,
  type RangeSelection,
} from '@/domain/periods';
import { useToday } from '@/hooks/diary/useDays';
import { formatDayRange } from '@/locales/formatDayRange';
import { formatFieldIssue } from '@/locales/formatFieldIssue';

import { ChipGroup } from './ChipGroup';
import { DateField } from './DateField';
import { FieldFrame } from './FieldFrame';

const RANGE_ENDS = ['start', 'end'] as const;

interface DateRangeFieldProps {
  periods: readonly Period[];
  /** The days that custom dates may take. */
  limits: DayRange;
  /** Convert it to dates with `resolveRange`. */
  value: RangeSelection;
  onChange(value: RangeSelection): void;
}

interface CustomDateFieldsProps {
  limits: DayRange;
  value: DayRange;
  onChange(value: DayRange): void;
}

export function CustomDateFields({ limits, value, onChange }: CustomDateFieldsProps): ReactNode {
  const { t } = useTranslation();
  const issues = findRangeIssues(value, limits);
  return RANGE_ENDS.map((key) => (
    <DateField
      key={key}
      label={t(`dateRange.${key}`)}
      range={limits}
      value={value[key]}
      error={issues[key] && formatFieldIssue(issues[key])}
      onChange={(day) => onChange({ ...value, [key]: day })}
    />
  ));
}

/** Selects a preset period or custom dates. */
export function DateRangeField({
  periods,
  limits,
  value,
  onChange,
}: DateRangeFieldProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const isCustom = typeof value !== 'string';
  const presetRange = isCustom || value === 'all' ? undefined : getPeriodRange(value, today);
  const selectedChoice = isCustom ? 'custom' : value;
  const choices = [...periods, 'custom' as const].map((choice) => ({
    value: choice,
    label: t(`dateRange.periods.${choice}`),
  }));

  function selectChoice(choice: Period | 'custom'): void {
    if (choice !== 'custom') onChange(choice);
    else if (!isCustom) onChange(presetRange ?? getPeriodRange('month', today));
  }

  return (
    <View className="gap-4">
      <FieldFrame label={t('dateRange.label')} hint={presetRange && formatDayRange(presetRange)}>
        <ChipGroup
          label={t('dateRange.label')}
          choices={choices}
          value={selectedChoice}
          onChange={selectChoice}
        />
      </FieldFrame>
      {isCustom && <CustomDateFields limits={limits} value={value} onChange={onChange} />}
    </View>
  );
}

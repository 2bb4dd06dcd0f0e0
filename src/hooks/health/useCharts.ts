import type { UseQueryResult } from '@tanstack/react-query';
import { create } from 'zustand';

import type { ObservableTable } from '@/db/userDatabase';
import type { DayRange } from '@/domain/days';
import type { NutrientKey } from '@/domain/nutrients';
import { getPeriodRange, type Period } from '@/domain/periods';
import type { SqlReader } from '@/sql/connection';
import {
  readIntakeOverview,
  readLipidHistory,
  readWeightHistory,
  type IntakeOverview,
  type LipidHistory,
  type WeightHistory,
} from '@/workflows/charts/histories';

import { useDatabaseQuery } from '../database/useDatabaseQuery';
import { useToday } from '../diary/useDays';
import { useIsTabActive } from '../ui/useIsTabActive';

/** The nutrient that the Charts tab plots. */
export const useChartNutrient = create<NutrientKey>(() => 'cholesterolMg');

export function selectChartNutrient(key: NutrientKey): void {
  useChartNutrient.setState(key);
}

function useHistory<History>(
  name: string,
  period: Period,
  readHistory: (reader: SqlReader, range: DayRange) => Promise<History>,
  tables: readonly ObservableTable[],
): UseQueryResult<History> {
  const range = getPeriodRange(period, useToday());
  return useDatabaseQuery({
    key: [name, range],
    tables,
    load: (reader) => readHistory(reader, range),
    keepsPreviousData: true,
    isLarge: true,
    isSubscribed: useIsTabActive(),
  });
}

export function useIntakeOverview(period: Period): UseQueryResult<IntakeOverview> {
  return useHistory('intakeOverview', period, readIntakeOverview, [
    'logEntries',
    'goals',
    'profileFields',
  ]);
}

export function useWeightHistory(period: Period): UseQueryResult<WeightHistory> {
  return useHistory('weightHistory', period, readWeightHistory, ['weightEntries', 'healthTargets']);
}

export function useLipidHistory(period: Period): UseQueryResult<LipidHistory> {
  return useHistory('lipidHistory', period, readLipidHistory, [
    'lipidResults',
    'medicines',
    'healthTargets',
  ]);
}

import type { UseQueryResult } from '@tanstack/react-query';

import { saveGoals } from '@/db/goals';
import { readProfile } from '@/db/profile';
import { listRecords } from '@/db/recordQueries';
import { readReferenceIntakes } from '@/db/referenceIntakes';
import { findGoalOnDay, type DailyGoal, type Goal } from '@/domain/diary/goals';
import type { ReferenceIntake } from '@/domain/intake/referenceIntakes';
import type { NutrientKey } from '@/domain/nutrients';
import { readFoodHistory } from '@/workflows/foods/foodHistory';

import { useDatabaseQuery } from '../database/useDatabaseQuery';
import { useDatabaseWrite, type DatabaseWrite } from '../database/useDatabaseWrite';
import { useToday } from './useDays';

export interface NutrientGoalDetails {
  goal: DailyGoal | null;
  reference: ReferenceIntake | null;
  /** The different foods logged recently, and how many of them give the nutrient. */
  coverage: { foodCount: number; knownCount: number };
}

export function useNutrientGoal(key: NutrientKey): UseQueryResult<NutrientGoalDetails> {
  const today = useToday();
  return useDatabaseQuery({
    key: ['nutrientGoal', key, today],
    tables: ['goals', 'profileFields', 'logEntries', 'foods'],
    async load(reader) {
      const foods = await readFoodHistory({ reader, catalog: undefined });
      const knownFoods = foods.filter(({ food }) => food.nutrients[key] !== undefined);
      const references = await readReferenceIntakes(reader, await readProfile(reader), today);
      return {
        goal: findGoalOnDay(await listRecords(reader, 'goals'), key, today),
        reference: references[key] ?? null,
        coverage: { foodCount: foods.length, knownCount: knownFoods.length },
      };
    },
  });
}

/** Sets a nutrient's goal from today onwards. A null `dailyTarget` ends it. */
export function useSaveNutrientGoal(): DatabaseWrite<Omit<Goal, 'startDate'>> {
  const today = useToday();
  return useDatabaseWrite((transaction, goal) =>
    saveGoals(transaction, [{ ...goal, startDate: today }]),
  );
}

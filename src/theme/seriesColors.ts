import type { DayStatus } from '@/domain/diary/progress';
import type { LipidFigureKey } from '@/domain/health/lipidResult';
import type { NutrientKey } from '@/domain/nutrients';

import type { ColorName } from './tokens';

const NUTRIENT_COLORS: Partial<Record<NutrientKey, ColorName>> = {
  cholesterolMg: 'cholesterol',
  satFatG: 'satFat',
  polyFatG: 'polyFat',
  monoFatG: 'monoFat',
  fatG: 'fat',
  kcal: 'calories',
  proteinG: 'protein',
  carbG: 'carb',
};

export function getNutrientColor(key: NutrientKey): ColorName {
  return NUTRIENT_COLORS[key] ?? 'text';
}

export const LIPID_COLORS: Record<LipidFigureKey, ColorName> = {
  totalMgDl: 'totalCholesterol',
  ldlMgDl: 'ldl',
  hdlMgDl: 'hdl',
  trigMgDl: 'triglycerides',
  nonHdlMgDl: 'textSecondary',
};

/** The colour of a day's cholesterol bar. */
export const BAR_COLORS: Record<DayStatus, ColorName> = {
  none: 'withinGoal',
  under: 'withinGoal',
  partial: 'withinGoal',
  over: 'overGoal',
  unknown: 'textSecondary',
};

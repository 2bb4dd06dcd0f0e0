import { z } from 'zod';

import { daySchema } from '../days';
import type { Identified } from '../records/identified';
import type { NumberRange } from '../text/fieldSchemas';
import type { UnitSystem } from '../units';

export const LIPID_KEYS = ['totalMgDl', 'ldlMgDl', 'hdlMgDl', 'trigMgDl'] as const;
export type LipidKey = (typeof LIPID_KEYS)[number];

/** The measured lipids and non-HDL, which is derived from them. */
export const LIPID_FIGURE_KEYS = [...LIPID_KEYS, 'nonHdlMgDl'] as const;
export type LipidFigureKey = (typeof LIPID_FIGURE_KEYS)[number];

export const LIPID_UNITS = ['mgDl', 'mmolL'] as const;
export type LipidUnit = (typeof LIPID_UNITS)[number];

export const LIPID_DECIMALS: Record<LipidUnit, number> = { mgDl: 0, mmolL: 2 };

export const LIPID_RANGE_MG_DL: NumberRange = { min: 1, max: 1000 };

const lipidValueSchema = z.number().positive().nullable();

export const lipidResultSchema = z.object({
  date: daySchema,
  totalMgDl: lipidValueSchema,
  ldlMgDl: lipidValueSchema,
  hdlMgDl: lipidValueSchema,
  trigMgDl: lipidValueSchema,
  /** The laboratory's unit, in which the form reopens. */
  enteredUnit: z.enum(LIPID_UNITS),
  /** null when not stated. */
  isFasting: z.boolean().nullable(),
  note: z.string().nullable(),
});

export type LipidResultData = z.infer<typeof lipidResultSchema>;
export type LipidResult = Identified<LipidResultData>;

function getMgDlPerUnit(key: LipidFigureKey, unit: LipidUnit): number {
  if (unit === 'mgDl') return 1;
  return key === 'trigMgDl' ? 88.57 : 38.67;
}

export function getLipidUnit(unitSystem: UnitSystem): LipidUnit {
  return unitSystem === 'us' ? 'mgDl' : 'mmolL';
}

export function convertLipidToMgDl(key: LipidFigureKey, value: number, unit: LipidUnit): number {
  return value * getMgDlPerUnit(key, unit);
}

export function convertLipidFromMgDl(key: LipidFigureKey, mgDl: number, unit: LipidUnit): number {
  return mgDl / getMgDlPerUnit(key, unit);
}

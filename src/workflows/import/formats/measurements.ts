import { hasPartAboveTotal } from '@/domain/health/lipidFigures';
import { getLikelyLipidUnit } from '@/domain/health/lipidInput';
import {
  convertLipidToMgDl,
  LIPID_RANGE_MG_DL,
  LIPID_UNITS,
  type LipidKey,
  type LipidResultData,
  type LipidUnit,
} from '@/domain/health/lipidResult';
import { convertWeightToKg, WEIGHT_RANGE_KG, WEIGHT_UNITS } from '@/domain/health/weightEntry';

import type { Measurement } from '../numberText';
import type { AskQuestion } from '../questions';
import type { Row } from '../row';
import type { Field, RowRecord } from '../tableFormat';

// prettier-ignore
export const LIPID_NAMES: Record<LipidKey, string[]> = {
  totalMgDl: ['Total cholesterol', 'Cholesterol, total', 'Total chol', 'Serum cholesterol', 'TC', 'Total-C', 'T-Chol',
    'Total', 'Cholesterol', 'Chol'],
  ldlMgDl: ['LDL', 'LDL-C', 'LDL cholesterol', 'LDL chol', 'Cholesterol, LDL', 'LDL direct', 'LDL calculated', 'LDL calc',
    'LDL chol calc', 'LDL chol calc (NIH)', 'LDL cholesterol calc', 'Calculated LDL', 'LDL (bad)', 'Serum LDL cholesterol'],
  hdlMgDl: ['HDL', 'HDL-C', 'HDL cholesterol', 'HDL chol', 'Cholesterol, HDL', 'HDL (good)', 'Serum HDL cholesterol'],
  trigMgDl: ['Triglycerides', 'Triglyceride', 'Trigs', 'Trig', 'TG', 'Tri', 'Triglycerides (fasting)', 'Serum triglycerides'],
};

export interface LipidMeasurement extends Measurement {
  key: LipidKey;
  /** The field that it was read from. */
  field: Field;
}

export function createWeightRecord(
  row: Row,
  field: Field,
  { value, unit }: Measurement,
  askQuestion: AskQuestion,
): RowRecord {
  const givenUnit = unit ?? askQuestion('weightUnit', row.readText(field));
  const weightUnit =
    WEIGHT_UNITS.find((candidate) => candidate === givenUnit) ?? row.skip('unsupportedUnit', field);
  const kg = row.checkRange(field, convertWeightToKg(value, weightUnit), WEIGHT_RANGE_KG);
  return { table: 'weightEntries', data: { ...row.readDateFields(), kg } };
}

/** `getDefaultUnit` gives the unit of the `measurements` that state none. */
export function createPanel(
  row: Row,
  measurements: readonly LipidMeasurement[],
  getDefaultUnit: (example: string) => LipidUnit,
): LipidResultData {
  const lipids = { totalMgDl: null, ldlMgDl: null, hdlMgDl: null, trigMgDl: null };
  const details = { enteredUnit: 'mgDl', isFasting: null, note: null } as const;
  const panel: LipidResultData = { date: row.readDay(), ...lipids, ...details };

  for (const { key, field, value, unit: statedUnit } of measurements) {
    const givenUnit = statedUnit ?? getDefaultUnit(row.readText(field));
    const unit =
      LIPID_UNITS.find((candidate) => candidate === givenUnit) ??
      row.skip('unsupportedUnit', field);
    // An unusual value, such as a treated LDL of 12 mg/dL, needs a stated unit and a usual value
    // beside it.
    const checkedValues = statedUnit ? measurements : [{ key, value }];
    if (!checkedValues.some((other) => getLikelyLipidUnit(other.key, other.value) === unit)) {
      row.skip('unitMismatch', field);
    }
    panel[key] = row.checkRange(field, convertLipidToMgDl(key, value, unit), LIPID_RANGE_MG_DL);
    panel.enteredUnit = unit;
  }
  return hasPartAboveTotal(panel) ? row.skip('partAboveTotal') : panel;
}

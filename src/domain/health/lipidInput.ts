import type { NumberRange } from '../text/fieldSchemas';
import { formatFieldNumber } from '../text/formatNumber';
import { parseNumber } from '../text/parseNumber';
import {
  convertLipidFromMgDl,
  LIPID_KEYS,
  LIPID_RANGE_MG_DL,
  type LipidFigureKey,
  type LipidKey,
  type LipidUnit,
} from './lipidResult';

/** Below its threshold a typed number is far likelier to be mmol/L, and from it upwards mg/dL. */
const UNIT_THRESHOLDS: Record<LipidKey, number> = {
  totalMgDl: 25,
  ldlMgDl: 15,
  hdlMgDl: 6,
  trigMgDl: 20,
};

export function getOtherLipidUnit(unit: LipidUnit): LipidUnit {
  return unit === 'mgDl' ? 'mmolL' : 'mgDl';
}

export function getLikelyLipidUnit(key: LipidKey, value: number): LipidUnit {
  return value < UNIT_THRESHOLDS[key] ? 'mmolL' : 'mgDl';
}

/** Returns the first lipid whose typed value looks like the unit other than `unit`. */
export function findUnitMismatch(
  texts: Record<LipidKey, string>,
  unit: LipidUnit,
): LipidKey | undefined {
  return LIPID_KEYS.find((key) => {
    const value = parseNumber(texts[key]);
    if (value === null || value <= 0) return false;
    return getLikelyLipidUnit(key, value) !== unit;
  });
}

/** Returns the accepted range in `unit`, rounded inwards to the two decimals that messages show. */
export function getLipidRange(key: LipidFigureKey, unit: LipidUnit): NumberRange {
  return {
    min: Math.ceil(convertLipidFromMgDl(key, LIPID_RANGE_MG_DL.min, unit) * 100) / 100,
    max: Math.floor(convertLipidFromMgDl(key, LIPID_RANGE_MG_DL.max, unit) * 100) / 100,
  };
}

/** Returns the text that was typed in `unit` to give `mgDl`. */
export function formatLipidInput(key: LipidKey, mgDl: number | null, unit: LipidUnit): string {
  return formatFieldNumber(mgDl && convertLipidFromMgDl(key, mgDl, unit));
}

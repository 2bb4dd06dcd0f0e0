import { isMinimumTarget, type LipidRating } from '@/domain/health/lipidRating';
import {
  convertLipidFromMgDl,
  getLipidUnit,
  LIPID_DECIMALS,
  type LipidFigureKey,
} from '@/domain/health/lipidResult';
import { formatFixed } from '@/domain/text/formatNumber';
import type { UnitSystem } from '@/domain/units';

import { formatDifference, getHealthUnitName } from './formatHealth';
import { i18n } from './i18n';

export function getLipidName(key: LipidFigureKey, isLdlCalculated = false): string {
  return key === 'ldlMgDl' && isLdlCalculated
    ? i18n.t('measures.calculatedLdl')
    : i18n.t(`measures.lipids.${key}`);
}

/** Returns `200` or `5.17`, or a dash for a missing value. */
export function formatLipidValue(
  key: LipidFigureKey,
  mgDl: number | null,
  unitSystem: UnitSystem,
): string {
  if (mgDl === null) return i18n.t('common.unknownValue');
  const unit = getLipidUnit(unitSystem);
  return formatFixed(convertLipidFromMgDl(key, mgDl, unit), LIPID_DECIMALS[unit]);
}

/** Returns `200 mg/dL` or `5.17 mmol/L`, or a dash for a missing value. */
export function formatLipid(
  key: LipidFigureKey,
  mgDl: number | null,
  unitSystem: UnitSystem,
): string {
  const value = formatLipidValue(key, mgDl, unitSystem);
  return mgDl === null ? value : `${value} ${getHealthUnitName(getLipidUnit(unitSystem))}`;
}

/** Returns `−18 mg/dL` or `+0.12 mmol/L`. */
export function formatLipidChange(
  key: LipidFigureKey,
  beforeMgDl: number,
  afterMgDl: number,
  unitSystem: UnitSystem,
): string {
  const unit = getLipidUnit(unitSystem);
  const before = convertLipidFromMgDl(key, beforeMgDl, unit);
  const after = convertLipidFromMgDl(key, afterMgDl, unit);
  return `${formatDifference(before, after, LIPID_DECIMALS[unit])} ${getHealthUnitName(unit)}`;
}

export function formatLipidRatio(ratio: number | null): string {
  return ratio === null ? i18n.t('common.unknownValue') : formatFixed(ratio, 1);
}

/** Returns `≤ 70 mg/dL`, or `≥ 50 mg/dL` for HDL. */
export function formatLipidTarget(
  key: LipidFigureKey,
  mgDl: number,
  unitSystem: UnitSystem,
): string {
  const amount = formatLipid(key, mgDl, unitSystem);
  return i18n.t(isMinimumTarget(key) ? 'measures.minimum' : 'measures.maximum', { amount });
}

/** Returns `Borderline high` or `Above target`. */
export function formatLipidRating(rating: LipidRating): string {
  return rating.kind === 'band'
    ? i18n.t(`measures.bands.${rating.band}`)
    : i18n.t(`measures.targetStatus.${rating.status}`);
}

/** Returns null if the panel does not say. */
export function formatFasting(isFasting: boolean | null): string | null {
  if (isFasting === null) return null;
  return i18n.t(isFasting ? 'measures.fasting' : 'measures.notFasting');
}

import { roundToDecimals } from '../text/formatNumber';
import {
  convertLipidFromMgDl,
  LIPID_DECIMALS,
  type LipidFigureKey,
  type LipidUnit,
} from './lipidResult';
import type { HealthTargets } from './targets';

export type LipidBand =
  | 'desirable'
  | 'optimal'
  | 'nearOptimal'
  | 'normal'
  | 'borderlineHigh'
  | 'high'
  | 'veryHigh'
  | 'low'
  | 'midRange'
  | 'favorable';

/** Each band with its exclusive upper bound in mg/dL, in ascending order. */
type BandTable = readonly (readonly [band: LipidBand, upperBound: number])[];

const LDL_BANDS: BandTable = [
  ['optimal', 100],
  ['nearOptimal', 130],
  ['borderlineHigh', 160],
  ['high', 190],
  ['veryHigh', Infinity],
];

const NON_HDL_OFFSET_MG_DL = 30;

/** NCEP ATP III (NIH Publication 02-5215), for fasting adults. It gives no bands for non-HDL. */
const LIPID_BANDS: Record<LipidFigureKey, BandTable> = {
  totalMgDl: [
    ['desirable', 200],
    ['borderlineHigh', 240],
    ['high', Infinity],
  ],
  ldlMgDl: LDL_BANDS,
  hdlMgDl: [
    ['low', 40],
    ['midRange', 60],
    ['favorable', Infinity],
  ],
  trigMgDl: [
    ['normal', 150],
    ['borderlineHigh', 200],
    ['high', 500],
    ['veryHigh', Infinity],
  ],
  nonHdlMgDl: LDL_BANDS.map(([band, upperBound]) => [band, upperBound + NON_HDL_OFFSET_MG_DL]),
};

export type TargetStatus = 'within' | 'above' | 'below';

export type LipidRating =
  { kind: 'band'; band: LipidBand } | { kind: 'target'; targetMgDl: number; status: TargetStatus };

/** HDL's target is a minimum; every other lipid's is a maximum. Both are inclusive. */
export function isMinimumTarget(key: LipidFigureKey): boolean {
  return key === 'hdlMgDl';
}

function roundForDisplay(key: LipidFigureKey, mgDl: number, unit: LipidUnit): number {
  return roundToDecimals(convertLipidFromMgDl(key, mgDl, unit), LIPID_DECIMALS[unit]);
}

function getTargetStatus(key: LipidFigureKey, value: number, target: number): TargetStatus {
  if (isMinimumTarget(key)) return value < target ? 'below' : 'within';
  return value > target ? 'above' : 'within';
}

/**
 * Rates `mgDl` against the user's target for `key`, or by the general band if there is none.
 * Both sides are compared as displayed in `unit`, so that a rating never contradicts its figure.
 */
export function rateLipid(
  key: LipidFigureKey,
  mgDl: number,
  targets: HealthTargets,
  unit: LipidUnit,
): LipidRating {
  const value = roundForDisplay(key, mgDl, unit);
  const targetMgDl = targets[key];
  if (targetMgDl !== undefined) {
    const status = getTargetStatus(key, value, roundForDisplay(key, targetMgDl, unit));
    return { kind: 'target', targetMgDl, status };
  }

  const row = LIPID_BANDS[key].find(([, bound]) => value < roundForDisplay(key, bound, unit));
  if (!row) throw new RangeError(`mgDl must be finite, got ${mgDl}`);
  return { kind: 'band', band: row[0] };
}

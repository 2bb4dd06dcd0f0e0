import { roundToDecimals } from '../text/formatNumber';
import type { LipidFigureKey } from './lipidResult';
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

/** Keeps floating-point error from moving a converted or subtracted value across a boundary. */
const COMPARISON_DECIMALS = 6;

/** HDL's target is a minimum; every other lipid's is a maximum. Both are inclusive. */
export function isMinimumTarget(key: LipidFigureKey): boolean {
  return key === 'hdlMgDl';
}

function getTargetStatus(key: LipidFigureKey, mgDl: number, targetMgDl: number): TargetStatus {
  const difference = roundToDecimals(mgDl - targetMgDl, COMPARISON_DECIMALS);
  if (isMinimumTarget(key)) return difference < 0 ? 'below' : 'within';
  return difference > 0 ? 'above' : 'within';
}

function getLipidBand(key: LipidFigureKey, mgDl: number): LipidBand {
  const value = roundToDecimals(mgDl, COMPARISON_DECIMALS);
  const row = LIPID_BANDS[key].find(([, upperBound]) => value < upperBound);
  if (!row) throw new RangeError(`mgDl must be finite, got ${mgDl}`);
  return row[0];
}

/** Rates `mgDl` against the user's target for `key`, or by the general band if there is none. */
export function rateLipid(key: LipidFigureKey, mgDl: number, targets: HealthTargets): LipidRating {
  const targetMgDl = targets[key];
  return targetMgDl === undefined
    ? { kind: 'band', band: getLipidBand(key, mgDl) }
    : { kind: 'target', targetMgDl, status: getTargetStatus(key, mgDl, targetMgDl) };
}

import type { LipidFigureKey, LipidKey } from './lipidResult';

/** Sampson's equation is valid for triglycerides below this. */
const SAMPSON_TRIG_LIMIT_MG_DL = 800;

type MeasuredLipids = Record<LipidKey, number | null>;

export interface LipidFigures extends Record<LipidFigureKey, number | null> {
  /** True when `ldlMgDl` comes from Sampson's equation, and must be labelled so. */
  isLdlCalculated: boolean;
  totalToHdlRatio: number | null;
}

/** Returns null unless total exceeds HDL, which is a part of it. */
function calculateNonHdl({ totalMgDl, hdlMgDl }: MeasuredLipids): number | null {
  return totalMgDl !== null && hdlMgDl !== null && totalMgDl > hdlMgDl ? totalMgDl - hdlMgDl : null;
}

/** Sampson-NIH equation 2. Returns null outside its range, or if the result is not positive. */
function calculateSampsonLdl(lipids: MeasuredLipids): number | null {
  const { totalMgDl: total, hdlMgDl: hdl, trigMgDl: trig } = lipids;
  const nonHdl = calculateNonHdl(lipids);
  if (total === null || hdl === null || nonHdl === null) return null;
  if (trig === null || trig >= SAMPSON_TRIG_LIMIT_MG_DL) return null;

  const vldl = trig / 8.56 + (trig * nonHdl) / 2140 - trig ** 2 / 16100;
  const ldl = total / 0.948 - hdl / 0.971 - vldl - 9.44;
  return ldl > 0 ? ldl : null;
}

/** Returns a panel's measured lipids with non-HDL, total/HDL and, if LDL is missing, its estimate. */
export function calculateLipidFigures(lipids: MeasuredLipids): LipidFigures {
  const { totalMgDl, hdlMgDl, trigMgDl } = lipids;
  const ldlMgDl = lipids.ldlMgDl ?? calculateSampsonLdl(lipids);
  const nonHdlMgDl = calculateNonHdl(lipids);
  return {
    totalMgDl,
    ldlMgDl,
    hdlMgDl,
    trigMgDl,
    nonHdlMgDl,
    isLdlCalculated: lipids.ldlMgDl === null && ldlMgDl !== null,
    totalToHdlRatio: totalMgDl && hdlMgDl && nonHdlMgDl ? totalMgDl / hdlMgDl : null,
  };
}

/** LDL and HDL are parts of total cholesterol, so a part that exceeds it was mistyped. */
export function hasPartAboveTotal({ totalMgDl, ldlMgDl, hdlMgDl }: MeasuredLipids): boolean {
  return totalMgDl !== null && Math.max(ldlMgDl ?? 0, hdlMgDl ?? 0) > totalMgDl;
}

import type { LipidBand } from '@/domain/health/lipidRating';
import type { LipidFigureKey, LipidUnit } from '@/domain/health/lipidResult';
import type { VitalKey, VitalUnit } from '@/domain/health/vitals';
import type { WeightUnit } from '@/domain/health/weightEntry';

const units = {
  mgDl: 'mg/dL',
  mmolL: 'mmol/L',
  lb: 'lb',
  kg: 'kg',
  mmHg: 'mmHg',
  bpm: 'bpm',
  percent: '%',
  mmolMol: 'mmol/mol',
  in: 'in',
  cm: 'cm',
  gL: 'g/L',
  nmolL: 'nmol/L',
} as const satisfies Record<LipidUnit | WeightUnit | VitalUnit, string>;

const lipids = {
  totalMgDl: 'Total cholesterol',
  ldlMgDl: 'LDL',
  hdlMgDl: 'HDL',
  trigMgDl: 'Triglycerides',
  nonHdlMgDl: 'Non-HDL',
} as const satisfies Record<LipidFigureKey, string>;

const bands = {
  desirable: 'Desirable',
  optimal: 'Optimal',
  nearOptimal: 'Near or above optimal',
  normal: 'Normal',
  borderlineHigh: 'Borderline high',
  high: 'High',
  veryHigh: 'Very high',
  low: 'Low',
  midRange: 'Neither low nor high',
  favorable: 'High (favourable)',
} as const satisfies Record<LipidBand, string>;

const vitals = {
  bloodPressure: 'Blood pressure',
  restingHeartRate: 'Resting heart rate',
  glucose: 'Glucose',
  hba1c: 'HbA1c',
  waist: 'Waist',
  apoB: 'ApoB',
  lipoproteinA: 'Lp(a)',
} as const satisfies Record<VitalKey, string>;

/** The vocabulary of health records that screens, exports and reports share. */
export const measures = {
  units,
  lipids,
  bands,
  vitals,
  weight: 'Weight',
  totalToHdlRatio: 'Total/HDL',
  calculatedLdl: 'LDL (calculated)',
  calculatedLdlNote: 'LDL was not given, so it is calculated by Sampson’s equation.',
  bandSource:
    'Bands are from NCEP ATP III, for fasting adults; non-HDL’s are the LDL bands plus 30 mg/dL. Your doctor’s target may be lower.',
  fasting: 'Fasting',
  notFasting: 'Not fasting',
  targetStatus: { within: 'Within target', above: 'Above target', below: 'Below target' },
  maximum: '≤ {{amount}}',
  minimum: '≥ {{amount}}',
  medicineKinds: { medicine: 'Medicine', supplement: 'Supplement' },
  medicineEvents: { started: 'Started {{medicine}}', stopped: 'Stopped {{medicine}}' },
  openPeriod: 'From {{start}}',
  closedPeriod: '{{start}} to {{end}}',
  healthStores: { appleHealth: 'Apple Health', healthConnect: 'Health Connect' },
  minutes: '{{minutes}} min',
} as const;

import type { z } from 'zod';

import { getLipidRange } from '@/domain/health/lipidInput';
import { isMinimumTarget } from '@/domain/health/lipidRating';
import {
  convertLipidFromMgDl,
  convertLipidToMgDl,
  getLipidUnit,
  type LipidFigureKey,
} from '@/domain/health/lipidResult';
import {
  HEALTH_TARGET_KEYS,
  type HealthTargetKey,
  type HealthTargets,
} from '@/domain/health/targets';
import {
  convertWeightFromKg,
  convertWeightToKg,
  getWeightRange,
  getWeightUnit,
} from '@/domain/health/weightEntry';
import { createOptionalNumberField } from '@/domain/text/fieldSchemas';
import { formatFieldNumber } from '@/domain/text/formatNumber';
import type { UnitSystem } from '@/domain/units';
import { getHealthUnitName } from '@/locales/formatHealth';
import { getLipidName } from '@/locales/formatLipid';
import { i18n } from '@/locales/i18n';

/** A lower figure in mg/dL is no real target, but a figure in mmol/L typed in the wrong unit. */
const MIN_TARGET_MG_DL = 20;

interface TargetField {
  key: HealthTargetKey;
  label: string;
  unit: string;
  initialText: string;
  /** Parses the field's text to the stored unit. */
  schema: z.ZodType<number | null, string>;
}

function createLipidField(
  key: LipidFigureKey,
  mgDl: number | undefined,
  unitSystem: UnitSystem,
): TargetField {
  const unit = getLipidUnit(unitSystem);
  const range = getLipidRange(key, unit);
  const min = unit === 'mgDl' ? MIN_TARGET_MG_DL : range.min;
  const labelKey = isMinimumTarget(key) ? 'vitals.targets.minimum' : 'vitals.targets.maximum';
  return {
    key,
    label: i18n.t(labelKey, { lipid: getLipidName(key) }),
    unit: getHealthUnitName(unit),
    initialText: formatFieldNumber(mgDl && convertLipidFromMgDl(key, mgDl, unit), 2),
    schema: createOptionalNumberField({ ...range, min }).transform(
      (value) => value && convertLipidToMgDl(key, value, unit),
    ),
  };
}

function createWeightField(kg: number | undefined, unitSystem: UnitSystem): TargetField {
  const unit = getWeightUnit(unitSystem);
  return {
    key: 'weightKg',
    label: i18n.t('measures.weight'),
    unit: getHealthUnitName(unit),
    initialText: formatFieldNumber(kg && convertWeightFromKg(kg, unit), 1),
    schema: createOptionalNumberField(getWeightRange(unit)).transform(
      (value) => value && convertWeightToKg(value, unit),
    ),
  };
}

export function listTargetFields(targets: HealthTargets, unitSystem: UnitSystem): TargetField[] {
  return HEALTH_TARGET_KEYS.map((key) =>
    key === 'weightKg'
      ? createWeightField(targets[key], unitSystem)
      : createLipidField(key, targets[key], unitSystem),
  );
}

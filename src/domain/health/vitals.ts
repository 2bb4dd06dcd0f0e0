import { z } from 'zod';

import { daySchema, timestampSchema } from '../days';
import type { Identified } from '../records/identified';
import type { NumberRange } from '../text/fieldSchemas';
import { roundToDecimals } from '../text/formatNumber';
import type { UnitSystem } from '../units';
import type { TargetStatus } from './lipidRating';

export const VITAL_KEYS = [
  'bloodPressure',
  'restingHeartRate',
  'glucose',
  'hba1c',
  'waist',
  'apoB',
  'lipoproteinA',
] as const;
export type VitalKey = (typeof VITAL_KEYS)[number];

// prettier-ignore
const VITAL_UNITS = ['mmHg', 'bpm', 'mgDl', 'mmolL', 'percent', 'mmolMol', 'in', 'cm', 'gL', 'nmolL'] as const;
export type VitalUnit = (typeof VITAL_UNITS)[number];

/** How a vital is written in one unit. */
interface VitalScale {
  unit: VitalUnit;
  decimals: number;
  /** The values that a form accepts. This is not a healthy range. */
  range: NumberRange;
}

interface VitalDefinition extends Record<UnitSystem, VitalScale> {
  /** US value = metric value × factor + offset. Without it, values are never converted. */
  conversion?: { factor: number; offset?: number };
  hasDiastolic?: boolean;
}

function createScale(unit: VitalUnit, decimals: number, min: number, max: number): VitalScale {
  return { unit, decimals, range: { min, max } };
}

export const VITALS: Record<VitalKey, VitalDefinition> = {
  bloodPressure: {
    us: createScale('mmHg', 0, 20, 300),
    metric: createScale('mmHg', 0, 20, 300),
    hasDiastolic: true,
  },
  restingHeartRate: { us: createScale('bpm', 0, 20, 250), metric: createScale('bpm', 0, 20, 250) },
  glucose: {
    us: createScale('mgDl', 0, 20, 900),
    metric: createScale('mmolL', 1, 1, 50),
    conversion: { factor: 18.016 },
  },
  hba1c: {
    us: createScale('percent', 1, 3, 20),
    metric: createScale('mmolMol', 0, 9, 196),
    // The NGSP-IFCC master equation.
    conversion: { factor: 0.09148, offset: 2.152 },
  },
  waist: {
    us: createScale('in', 1, 15, 100),
    metric: createScale('cm', 1, 38, 254),
    conversion: { factor: 1 / 2.54 },
  },
  apoB: {
    us: createScale('mgDl', 0, 10, 500),
    metric: createScale('gL', 2, 0.1, 5),
    conversion: { factor: 100 },
  },
  // The particle's mass varies between people, so no factor relates the two units.
  lipoproteinA: {
    us: createScale('mgDl', 1, 0.1, 600),
    metric: createScale('nmolL', 1, 0.1, 1500),
  },
};

/** A value in the unit that it was typed in. As a target, it is a maximum and its id is `vital`. */
export const vitalMeasurementSchema = z.object({
  vital: z.enum(VITAL_KEYS),
  unit: z.enum(VITAL_UNITS),
  /** For blood pressure, the systolic pressure. */
  value: z.number().positive(),
  /** null except for blood pressure. */
  diastolic: z.number().positive().nullable(),
});

export const vitalReadingSchema = vitalMeasurementSchema.extend({
  date: daySchema,
  /** Orders readings that share a date. */
  createdAt: timestampSchema,
});

export type VitalMeasurement = z.infer<typeof vitalMeasurementSchema>;
export type VitalReading = Identified<z.infer<typeof vitalReadingSchema>>;

export function findVitalKey(text: string): VitalKey | undefined {
  return VITAL_KEYS.find((key) => key === text);
}

export function getVitalScale(vital: VitalKey, unit: VitalUnit): VitalScale {
  const { us, metric } = VITALS[vital];
  return unit === us.unit ? us : metric;
}

/** Returns `measurement` in `unit`, or unchanged if its vital is never converted. */
export function convertVital<Measurement extends VitalMeasurement>(
  measurement: Measurement,
  unit: VitalUnit,
): Measurement {
  const { us, conversion } = VITALS[measurement.vital];
  if (!conversion || measurement.unit === unit) return measurement;

  const { factor, offset = 0 } = conversion;
  const { value } = measurement;
  return {
    ...measurement,
    unit,
    value: unit === us.unit ? value * factor + offset : (value - offset) / factor,
  };
}

/** Compares at the precision of the target's unit. Returns null if the units do not convert. */
export function getVitalStatus(
  measurement: VitalMeasurement,
  target: VitalMeasurement,
): TargetStatus | null {
  const { unit, value, diastolic } = convertVital(measurement, target.unit);
  if (unit !== target.unit) return null;

  const { decimals } = getVitalScale(target.vital, unit);
  const isAbove =
    roundToDecimals(value, decimals) > roundToDecimals(target.value, decimals) ||
    (diastolic ?? 0) > (target.diastolic ?? Infinity);
  return isAbove ? 'above' : 'within';
}

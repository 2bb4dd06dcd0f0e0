import { z } from 'zod';

import { getLoggableRange, type Day } from '@/domain/days';
import {
  getVitalScale,
  VITALS,
  type VitalKey,
  type VitalMeasurement,
  type VitalUnit,
} from '@/domain/health/vitals';
import {
  createDayField,
  createNumberField,
  createOptionalNumberField,
} from '@/domain/text/fieldSchemas';
import { i18n } from '@/locales/i18n';

export type DatedMeasurement = VitalMeasurement & { date: Day };

export function createVitalFormSchema(
  vital: VitalKey,
  unit: VitalUnit,
  today: Day,
): z.ZodType<DatedMeasurement, Record<'value' | 'diastolic' | 'date', string>> {
  const { range } = getVitalScale(vital, unit);
  return z
    .object({
      value: createNumberField(range),
      diastolic: VITALS[vital].hasDiastolic
        ? createNumberField(range)
        : createOptionalNumberField(range),
      date: createDayField(getLoggableRange(today)),
    })
    .transform((fields) => ({ ...fields, vital, unit }))
    .refine(({ value, diastolic }) => diastolic === null || diastolic < value, {
      path: ['diastolic'],
      error: i18n.t('vitals.diastolicTooHigh'),
    });
}

import { z } from 'zod';

import { getLoggableRange, type Day } from '@/domain/days';
import { formatLipidInput, getLipidRange } from '@/domain/health/lipidInput';
import {
  convertLipidToMgDl,
  LIPID_KEYS,
  type LipidKey,
  type LipidResultData,
  type LipidUnit,
} from '@/domain/health/lipidResult';
import {
  createDayField,
  createOptionalNumberField,
  createOptionalTextField,
} from '@/domain/text/fieldSchemas';
import { formatNumber } from '@/domain/text/formatNumber';
import { parseNumber } from '@/domain/text/parseNumber';
import { getHealthUnitName } from '@/locales/formatHealth';
import { i18n } from '@/locales/i18n';

const MAX_NOTE_LENGTH = 500;

interface PanelFormValues extends Record<LipidKey, string> {
  date: string;
  isFasting: boolean | null;
  note: string;
}

/** Parses text typed in `unit` to mg/dL. */
function createLipidField(key: LipidKey, unit: LipidUnit): z.ZodType<number | null, string> {
  const range = getLipidRange(key, unit);
  const aboveMaximum = i18n.t('health.panel.aboveMaximum', {
    max: formatNumber(range.max, 2),
    unit: getHealthUnitName(unit),
  });
  return z
    .string()
    .refine((text) => (parseNumber(text) ?? 0) <= range.max, aboveMaximum)
    .pipe(createOptionalNumberField(range))
    .transform((value) => value && convertLipidToMgDl(key, value, unit));
}

export function createPanelFormSchema(
  unit: LipidUnit,
  today: Day,
): z.ZodType<LipidResultData, PanelFormValues> {
  return z
    .object({
      date: createDayField(getLoggableRange(today)),
      totalMgDl: createLipidField('totalMgDl', unit),
      ldlMgDl: createLipidField('ldlMgDl', unit),
      hdlMgDl: createLipidField('hdlMgDl', unit),
      trigMgDl: createLipidField('trigMgDl', unit),
      isFasting: z.boolean().nullable(),
      note: createOptionalTextField(MAX_NOTE_LENGTH),
    })
    .refine((panel) => LIPID_KEYS.some((key) => panel[key] !== null), {
      path: ['totalMgDl'],
      error: i18n.t('health.panel.valueRequired'),
    })
    .transform((panel) => ({ ...panel, enteredUnit: unit }));
}

export function getPanelFormValues(panel: LipidResultData | null, today: Day): PanelFormValues {
  function getText(key: LipidKey): string {
    return panel ? formatLipidInput(key, panel[key], panel.enteredUnit) : '';
  }

  return {
    date: panel?.date ?? today,
    totalMgDl: getText('totalMgDl'),
    ldlMgDl: getText('ldlMgDl'),
    hdlMgDl: getText('hdlMgDl'),
    trigMgDl: getText('trigMgDl'),
    isFasting: panel?.isFasting ?? null,
    note: panel?.note ?? '',
  };
}

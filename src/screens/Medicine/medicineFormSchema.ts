import { z } from 'zod';

import { getLoggableRange, type Day } from '@/domain/days';
import { MEDICINE_KINDS, type MedicineData } from '@/domain/health/medicine';
import {
  createDayField,
  createOptionalTextField,
  createTextField,
} from '@/domain/text/fieldSchemas';
import { i18n } from '@/locales/i18n';

const MAX_TEXT_LENGTH = 60;

type MedicineFormValues = Omit<MedicineData, 'dose'> & { dose: string };

export function createMedicineFormSchema(today: Day): z.ZodType<MedicineData, MedicineFormValues> {
  const dayField = createDayField(getLoggableRange(today));
  return z
    .object({
      kind: z.enum(MEDICINE_KINDS),
      name: createTextField(MAX_TEXT_LENGTH),
      dose: createOptionalTextField(MAX_TEXT_LENGTH),
      startDate: dayField,
      stopDate: dayField.nullable(),
    })
    .refine(({ startDate, stopDate }) => stopDate === null || stopDate >= startDate, {
      path: ['stopDate'],
      error: i18n.t('health.medicine.stopBeforeStart'),
    });
}

export function getMedicineFormValues(
  medicine: MedicineData | null,
  today: Day,
): MedicineFormValues {
  return {
    kind: medicine?.kind ?? 'medicine',
    name: medicine?.name ?? '',
    dose: medicine?.dose ?? '',
    startDate: medicine?.startDate ?? today,
    stopDate: medicine?.stopDate ?? null,
  };
}

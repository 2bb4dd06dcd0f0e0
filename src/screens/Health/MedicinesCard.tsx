import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MEDICINE_ICONS } from '@/components/health/medicineIcons';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { ALL_DAYS } from '@/domain/days';
import type { Medicine } from '@/domain/health/medicine';
import { formatMedicine, formatMedicinePeriod } from '@/locales/formatHealth';

/** In descending order, this puts current medicines first and then the most recently stopped. */
function getSortKey({ startDate, stopDate }: Medicine): string {
  return (stopDate ?? ALL_DAYS.end) + startDate;
}

export function MedicinesCard({ medicines }: { medicines: readonly Medicine[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sortedMedicines = [...medicines].sort((left, right) =>
    getSortKey(left) > getSortKey(right) ? -1 : 1,
  );

  return (
    <ListCard
      title={t('health.medicine.title')}
      subtitle={medicines.length === 0 ? t('health.medicine.empty') : null}
      addLabel={t('health.medicine.add')}
      onAdd={() => navigation.navigate('MedicineForm')}
    >
      {sortedMedicines.map((medicine) => (
        <ListRow
          key={medicine.id}
          icon={MEDICINE_ICONS[medicine.kind]}
          color={medicine.stopDate === null ? undefined : 'textMuted'}
          title={formatMedicine(medicine)}
          subtitle={formatMedicinePeriod(medicine)}
          onPress={() => navigation.navigate('MedicineForm', { id: medicine.id })}
        />
      ))}
    </ListCard>
  );
}

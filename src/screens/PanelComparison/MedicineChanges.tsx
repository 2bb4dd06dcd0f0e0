import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MEDICINE_ICONS } from '@/components/health/medicineIcons';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import type { ComparedMedicines } from '@/domain/health/panelComparison';
import { formatDay } from '@/locales/formatDay';
import { formatMedicine, formatMedicineEvent } from '@/locales/formatHealth';

export function MedicineChanges({ events, unchanged }: ComparedMedicines): ReactNode {
  const { t } = useTranslation();
  return (
    <ListGroup title={t('health.medicine.title')}>
      {events.map((event) => (
        <ListRow
          key={event.type + event.medicine.id}
          icon={MEDICINE_ICONS[event.medicine.kind]}
          title={formatMedicineEvent(event)}
          subtitle={formatDay(event.date)}
        />
      ))}
      {unchanged.map((medicine) => (
        <ListRow
          key={medicine.id}
          icon={MEDICINE_ICONS[medicine.kind]}
          title={formatMedicine(medicine)}
          subtitle={t('health.comparison.takenThroughout')}
        />
      ))}
      {events.length + unchanged.length === 0 && (
        <Text color="textMuted" className="p-4">
          {t('health.comparison.noMedicines')}
        </Text>
      )}
    </ListGroup>
  );
}

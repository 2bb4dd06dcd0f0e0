import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { VitalRow } from '@/components/health/VitalRow';
import { Screen } from '@/components/layout/Screen';
import { ListGroup } from '@/components/ListGroup';
import { QueryView } from '@/components/QueryView';
import { VITAL_KEYS } from '@/domain/health/vitals';
import { useHealthLog } from '@/hooks/health/useHealthLog';

export function VitalsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useHealthLog();
  return (
    <Screen title={t('vitals.title')}>
      <QueryView query={query}>
        {(log) => (
          <ListGroup>
            {VITAL_KEYS.map((vital) => (
              <VitalRow key={vital} vital={vital} log={log} />
            ))}
          </ListGroup>
        )}
      </QueryView>
    </Screen>
  );
}

import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PanelFigures } from '@/components/health/PanelFigures';
import { Sheet } from '@/components/layout/Sheet';
import { QueryView } from '@/components/QueryView';
import { useHealthLog } from '@/hooks/health/useHealthLog';
import { formatPanelCaption } from '@/locales/formatPanel';

export function LipidPanelSheet({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useHealthLog();
  const { id } = route.params;
  const panel = query.data?.panels.find((candidate) => candidate.id === id);

  function editPanel(): void {
    navigation.dispatch(StackActions.replace('LipidPanelForm', { id }));
  }

  return (
    <Sheet
      title={t('health.panel.title')}
      subtitle={panel && formatPanelCaption(panel)}
      footer={
        panel && <Button variant="secondary" label={t('health.panel.edit')} onPress={editPanel} />
      }
    >
      <QueryView query={query}>
        {({ targets }) =>
          panel ? (
            <PanelFigures panel={panel} targets={targets} />
          ) : (
            <EmptyState icon="trash-can-outline" title={t('common.recordMissing')} />
          )
        }
      </QueryView>
    </Sheet>
  );
}

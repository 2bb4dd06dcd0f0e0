import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportRow } from '@/components/data/ExportRow';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';

export function DataSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListGroup title={t('yourData.section')}>
      <ExportRow />
      <ListRow
        icon="table-arrow-left"
        title={t('dataImport.title')}
        subtitle={t('dataImport.summary')}
        onPress={() => navigation.navigate('Import')}
      />
      <ListRow
        icon="content-save-outline"
        title={t('backup.title')}
        subtitle={t('backup.summary')}
        onPress={() => navigation.navigate('Backup')}
      />
      <ListRow
        icon="backup-restore"
        title={t('backup.restore.title')}
        subtitle={t('backup.restore.summary')}
        onPress={() => navigation.navigate('Restore')}
      />
      <ListRow
        icon="delete-outline"
        color="error"
        title={t('yourData.deletion.title')}
        subtitle={t('yourData.deletion.summary')}
        onPress={() => navigation.navigate('DeleteData')}
      />
    </ListGroup>
  );
}

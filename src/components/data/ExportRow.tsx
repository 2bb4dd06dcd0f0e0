import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../ListRow';

export function ExportRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="table-arrow-right"
      title={t('yourData.export.title')}
      subtitle={t('yourData.export.summary')}
      onPress={() => navigation.navigate('Export')}
    />
  );
}

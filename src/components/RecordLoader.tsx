import { useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { StoredRecord, TableName } from '@/domain/records/tables';
import { useRecord } from '@/hooks/database/useRecords';
import { useDismissEarlierToast } from '@/hooks/ui/useToast';

import { EmptyState } from './EmptyState';
import type { FrameProps } from './layout/TitleBar';
import { QueryView } from './QueryView';

interface RecordLoaderProps<Table extends TableName> {
  table: Table;
  id: string | undefined;
  /** `Screen` or `Sheet`, shown under `title` if the record is missing or cannot be read. */
  frame: ComponentType<FrameProps>;
  title: string;
  /** Receives null if `id` is undefined. */
  children(record: StoredRecord<Table> | null): ReactNode;
}

/** Loads the record that a form edits, once, so that a sync or a delete cannot unmount the form. */
export function RecordLoader<Table extends TableName>({
  table,
  id,
  frame: Frame,
  title,
  children,
}: RecordLoaderProps<Table>): ReactNode {
  const { t } = useTranslation();
  const query = useRecord(table, id);
  const [record, setRecord] = useState<StoredRecord<Table> | null>(null);
  if (query.data && query.data.id !== record?.id) setRecord(query.data);
  useDismissEarlierToast(id);

  if (id === undefined) return children(null);
  if (record?.id === id) return children(record);
  if (query.isPending) return null;
  return (
    <Frame title={title}>
      <QueryView query={query}>
        {() => <EmptyState icon="trash-can-outline" title={t('common.recordMissing')} />}
      </QueryView>
    </Frame>
  );
}

import type { RecordData, TableName } from '@/domain/records/tables';

import { useCloseScreen } from '../ui/useCloseScreen';
import { useDeleteRecord, useSaveRecord } from './useRecords';

interface RecordEditor<Table extends TableName> {
  saveAndClose(data: RecordData<Table>, toastMessage: string): Promise<void>;
  deleteAndClose(toastMessage: string): Promise<void>;
}

/** The actions of a form that edits the record `id`, or creates one if `id` is undefined. */
export function useRecordEditor<Table extends TableName>(
  table: Table,
  id: string | undefined,
): RecordEditor<Table> {
  const saveRecord = useSaveRecord(table);
  const deleteRecord = useDeleteRecord(table);
  const closeScreen = useCloseScreen();
  return {
    async saveAndClose(data, toastMessage) {
      if (await saveRecord({ id, data }, toastMessage)) closeScreen();
    },
    async deleteAndClose(toastMessage) {
      if (id !== undefined && (await deleteRecord(id, toastMessage))) closeScreen();
    },
  };
}

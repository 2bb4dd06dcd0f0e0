import { listTransfers, type Transfer, type TransferKind } from '@/db/transfers';
import { TABLE_NAMES } from '@/domain/records/tables';
import { i18n } from '@/locales/i18n';
import { undoTransfer } from '@/workflows/transfers';

import { useServices } from '../app/useServices';
import { useDatabaseQuery } from '../database/useDatabaseQuery';
import { showToast } from '../ui/useToast';
import type { RunTask } from './useDataTask';

export type UndoTransfer = (transfer: Transfer) => Promise<void>;

/** The restores or imports that can be undone, newest first. Empty while they load. */
export function useTransfers(kind: TransferKind): Transfer[] {
  const { data = [] } = useDatabaseQuery({
    key: ['transfers', kind],
    tables: ['transfers', ...TABLE_NAMES],
    load: (reader) => listTransfers(reader, kind),
  });
  return data;
}

export function useUndoTransfer(runTask: RunTask, onUndone: () => void): UndoTransfer {
  const { database, haptics } = useServices();
  return ({ id, kind }) =>
    runTask({ label: i18n.t(`yourData.undo.${kind}.progress`) }, async (onProgress) => {
      const count = await undoTransfer(database, id, onProgress);
      const records = i18n.t('yourData.recordCount', { count });
      showToast({ message: i18n.t(`yourData.undo.${kind}.finished`, { records }) });
      haptics.playConfirmation();
      onUndone();
    });
}

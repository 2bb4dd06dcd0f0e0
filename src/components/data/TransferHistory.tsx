import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Transfer, TransferKind } from '@/db/transfers';
import { getLocalDay } from '@/domain/days';
import { useTransfers, type UndoTransfer } from '@/hooks/data/useTransfers';
import { formatDay } from '@/locales/formatDay';

import { Button } from '../Button';
import { ConfirmDialog } from '../ConfirmDialog';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';

interface TransferHistoryProps {
  kind: TransferKind;
  onUndo: UndoTransfer;
}

/** Lists the restores or imports that can be undone. */
export function TransferHistory({ kind, onUndo }: TransferHistoryProps): ReactNode {
  const { t } = useTranslation();
  const transfers = useTransfers(kind);
  const [selectedTransfer, setSelectedTransfer] = useState<Transfer | null>(null);
  if (transfers.length === 0) return null;

  function describeTransfer({ createdAt, recordCount }: Transfer): string {
    const day = formatDay(getLocalDay(new Date(createdAt)));
    const time = dayjs(createdAt).format(t('sync.timeFormat'));
    return `${day}, ${time} · ${t('yourData.recordCount', { count: recordCount })}`;
  }

  function confirmUndo(transfer: Transfer): Promise<void> {
    setSelectedTransfer(null);
    return onUndo(transfer);
  }

  return (
    <ListGroup title={t(`yourData.undo.${kind}.title`)}>
      {transfers.map((transfer) => (
        <ListRow
          key={transfer.id}
          title={t(`yourData.undo.${kind}.rowTitle`, { fileName: transfer.fileName })}
          subtitle={describeTransfer(transfer)}
          trailing={
            <Button
              variant="tonal"
              label={t(`yourData.undo.${kind}.action`)}
              accessibilityLabel={t(`yourData.undo.${kind}.actionLabel`, {
                fileName: transfer.fileName,
              })}
              onPress={() => setSelectedTransfer(transfer)}
            />
          }
        />
      ))}
      {selectedTransfer && (
        <ConfirmDialog
          isDestructive
          title={t(`yourData.undo.${kind}.question`)}
          message={t(`yourData.undo.${kind}.message`)}
          confirmLabel={t(`yourData.undo.${kind}.confirm`)}
          onConfirm={() => confirmUndo(selectedTransfer)}
          onCancel={() => setSelectedTransfer(null)}
        />
      )}
    </ListGroup>
  );
}

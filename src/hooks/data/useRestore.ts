import { useState } from 'react';

import { i18n } from '@/locales/i18n';
import { readBackup, type Backup } from '@/workflows/backup/readBackup';
import { restoreBackup, type RestoreResult } from '@/workflows/backup/restoreBackup';

import { useServices } from '../app/useServices';
import { useDataTask, type TaskStatus } from './useDataTask';
import { useFilePicker } from './useFilePicker';
import { useUndoTransfer, type UndoTransfer } from './useTransfers';

type RestoreStep =
  | { name: 'start' }
  | { name: 'preview'; backup: Backup }
  | { name: 'finished'; result: RestoreResult };

interface RestoreFlow {
  step: RestoreStep;
  status: TaskStatus;
  chooseFile(): Promise<void>;
  confirmRestore(backup: Backup): Promise<void>;
  undoRestore: UndoTransfer;
}

export function useRestore(): RestoreFlow {
  const services = useServices();
  const pickFile = useFilePicker();
  const { status, runTask } = useDataTask();
  const [step, setStep] = useState<RestoreStep>({ name: 'start' });
  const undoRestore = useUndoTransfer(runTask, () => setStep({ name: 'start' }));

  async function chooseFile(): Promise<void> {
    const file = await pickFile();
    if (!file) return;
    await runTask({ label: i18n.t('backup.restore.checking') }, async (onProgress) => {
      setStep({ name: 'start' });
      setStep({ name: 'preview', backup: await readBackup(file, onProgress) });
    });
  }

  function confirmRestore(backup: Backup): Promise<void> {
    const options = {
      label: i18n.t('backup.restore.progress'),
      successMessage: i18n.t('backup.restore.finished'),
    };
    return runTask(options, async (onProgress) => {
      setStep({ name: 'finished', result: await restoreBackup(services, backup, onProgress) });
    });
  }

  return { step, status, chooseFile, confirmRestore, undoRestore };
}

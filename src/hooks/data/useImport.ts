import { useState } from 'react';

import { i18n } from '@/locales/i18n';
import { scaleProgress, type ProgressListener } from '@/workflows/batchProcessing';
import { commitImport } from '@/workflows/import/commitImport';
import { planImport, type ImportPlan } from '@/workflows/import/planImport';
import type { Answers } from '@/workflows/import/questions';
import { splitTables, type ImportSource } from '@/workflows/import/splitTables';

import { useServices } from '../app/useServices';
import { useToday } from '../diary/useDays';
import { useDataTask, type TaskStatus } from './useDataTask';
import { useFilePicker } from './useFilePicker';
import { useUndoTransfer, type UndoTransfer } from './useTransfers';

/** The part of the progress bar that splitting the file takes; planning takes the rest. */
const SPLITTING_FRACTION = 0.25;

type ImportStep =
  | { name: 'start' }
  | { name: 'preview'; source: ImportSource; answers: Answers; plan: ImportPlan }
  | { name: 'finished'; importedCount: number };

interface ImportFlow {
  step: ImportStep;
  status: TaskStatus;
  chooseFile(): Promise<void>;
  applyAnswers(source: ImportSource, answers: Answers): Promise<void>;
  confirmImport(plan: ImportPlan): Promise<void>;
  undoImport: UndoTransfer;
}

export function useImport(): ImportFlow {
  const { database } = useServices();
  const today = useToday();
  const pickFile = useFilePicker();
  const { status, runTask } = useDataTask();
  const [step, setStep] = useState<ImportStep>({ name: 'start' });
  const undoImport = useUndoTransfer(runTask, () => setStep({ name: 'start' }));

  async function showPreview(
    source: ImportSource,
    answers: Answers,
    onProgress: ProgressListener,
  ): Promise<void> {
    const plan = await planImport(database, source, { answers, today }, onProgress);
    setStep({ name: 'preview', source, answers, plan });
  }

  async function chooseFile(): Promise<void> {
    const file = await pickFile();
    if (!file) return;
    await runTask({ label: i18n.t('dataImport.reading') }, async (onProgress) => {
      setStep({ name: 'start' });
      const source = await splitTables(file, scaleProgress(onProgress, 0, SPLITTING_FRACTION));
      await showPreview(source, {}, scaleProgress(onProgress, SPLITTING_FRACTION, 1));
    });
  }

  function applyAnswers(source: ImportSource, answers: Answers): Promise<void> {
    return runTask({ label: i18n.t('dataImport.reading') }, (onProgress) =>
      showPreview(source, answers, onProgress),
    );
  }

  function confirmImport(plan: ImportPlan): Promise<void> {
    const options = {
      label: i18n.t('dataImport.progress'),
      successMessage: i18n.t('dataImport.finished'),
    };
    return runTask(options, async (onProgress) => {
      setStep({ name: 'finished', importedCount: await commitImport(database, plan, onProgress) });
    });
  }

  return { step, status, chooseFile, applyAnswers, confirmImport, undoImport };
}

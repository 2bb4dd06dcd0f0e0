import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { readRecordSummary } from '@/db/recordCounts';
import type { DayRange } from '@/domain/days';
import type { RecordSummary } from '@/domain/records/recordSummary';
import { TABLE_NAMES } from '@/domain/records/tables';
import { formatDayRange } from '@/locales/formatDayRange';
import { i18n } from '@/locales/i18n';
import type { Delivery, OutgoingFile } from '@/services/files/files';
import { createBackup } from '@/workflows/backup/createBackup';
import type { ProgressListener } from '@/workflows/batchProcessing';
import { createExport, readExportSummary } from '@/workflows/export/createExport';
import { createPlanningExport } from '@/workflows/export/createPlanningExport';

import { useServices } from '../app/useServices';
import { useUnitSystem } from '../app/useSettings';
import { useDatabaseQuery } from '../database/useDatabaseQuery';
import { useDataTask, type TaskStatus } from './useDataTask';

export interface OutgoingFileStatus extends TaskStatus {
  /** Where the last file went, or null. */
  deliveryMessage: string | null;
}

interface FileJob {
  label: string;
  createFile(onProgress: ProgressListener): Promise<OutgoingFile>;
  deliverFile(file: OutgoingFile): Promise<Delivery | null>;
}

function useFileJob(): { status: OutgoingFileStatus; runJob(job: FileJob): Promise<void> } {
  const { status, runTask } = useDataTask();
  const [deliveryMessage, setDeliveryMessage] = useState<string | null>(null);

  function runJob({ label, createFile, deliverFile }: FileJob): Promise<void> {
    const failureMessage = i18n.t('yourData.fileErrors.notCreated');
    return runTask({ label, failureMessage }, async (onProgress) => {
      setDeliveryMessage(null);
      const file = await createFile(onProgress);
      const delivery = await deliverFile(file);
      if (!delivery) return;
      setDeliveryMessage(i18n.t(`yourData.deliveries.${delivery}`, { fileName: file.name }));
    });
  }

  return { status: { ...status, deliveryMessage }, runJob };
}

export function useDeviceSummary(): UseQueryResult<RecordSummary> {
  return useDatabaseQuery({ key: ['deviceSummary'], tables: TABLE_NAMES, load: readRecordSummary });
}

export function useExportSummary(range: DayRange | null): UseQueryResult<RecordSummary | null> {
  return useDatabaseQuery({
    key: ['exportSummary', range],
    tables: TABLE_NAMES,
    load: async (reader) => range && readExportSummary(reader, range),
    keepsPreviousData: true,
  });
}

export function useExport(): {
  status: OutgoingFileStatus;
  exportRange(range: DayRange, channel: 'mail' | 'share'): Promise<void>;
} {
  const { database, files } = useServices();
  const unitSystem = useUnitSystem();
  const { status, runJob } = useFileJob();

  function exportRange(range: DayRange, channel: 'mail' | 'share'): Promise<void> {
    const subject = i18n.t('yourData.export.mailSubject', { range: formatDayRange(range) });
    return runJob({
      label: i18n.t('yourData.export.progress'),
      createFile: (onProgress) => createExport(database, { range, unitSystem }, onProgress),
      deliverFile: (file) =>
        channel === 'mail' ? files.mailFile(file, subject) : files.shareFile(file),
    });
  }

  return { status, exportRange };
}

export function usePlanningExport(): {
  status: OutgoingFileStatus;
  exportPlanning(): Promise<void>;
} {
  const { database, files } = useServices();
  const unitSystem = useUnitSystem();
  const { status, runJob } = useFileJob();
  return {
    status,
    exportPlanning: () =>
      runJob({
        label: i18n.t('yourData.export.progress'),
        createFile: () => createPlanningExport(database, unitSystem),
        deliverFile: files.shareFile,
      }),
  };
}

export function useBackup(): { status: OutgoingFileStatus; saveBackup(): Promise<void> } {
  const { database, files } = useServices();
  const { status, runJob } = useFileJob();
  return {
    status,
    saveBackup: () =>
      runJob({
        label: i18n.t('backup.progress'),
        createFile: (onProgress) => createBackup(database, onProgress),
        deliverFile: files.shareFile,
      }),
  };
}

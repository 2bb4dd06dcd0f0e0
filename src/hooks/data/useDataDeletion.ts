import { i18n } from '@/locales/i18n';
import { signOutOfBrowser, wipeDevice } from '@/workflows/account/signOut';

import { useServices } from '../app/useServices';
import { updateSettings } from '../app/useSettings';
import { selectDay, useToday } from '../diary/useDays';
import { showToast } from '../ui/useToast';
import { useDataTask, type TaskStatus } from './useDataTask';

export function useDataDeletion(): { status: TaskStatus; deleteAllData(): Promise<void> } {
  const services = useServices();
  const today = useToday();
  const { status, runTask } = useDataTask();

  function deleteAllData(): Promise<void> {
    return runTask({ label: i18n.t('yourData.deletion.title') }, async () => {
      // First, so that a failure here is reported while the records are still intact.
      await services.files.deleteTemporaryFiles();
      if (services.isWebAccess) await signOutOfBrowser(services, { clearsCopy: true });
      else await wipeDevice(services);

      selectDay(today);
      updateSettings({ isOnboarded: false, isHealthImportEnabled: false });
      // This also replaces any toast whose Undo would write a record back.
      showToast({ message: i18n.t('yourData.deletion.finished') });
    });
  }

  return { status, deleteAllData };
}

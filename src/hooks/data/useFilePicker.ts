import { i18n } from '@/locales/i18n';
import type { IncomingFile } from '@/services/files/files';

import { useServices } from '../app/useServices';
import { showToast } from '../ui/useToast';

/** Returns a function that resolves to the picked file, or to null on cancellation or failure. */
export function useFilePicker(): () => Promise<IncomingFile | null> {
  const { files } = useServices();
  return () =>
    files.pickFile().catch((error: unknown) => {
      console.warn('File picker failed:', error);
      showToast({ message: i18n.t('yourData.fileErrors.unreadable'), isError: true });
      return null;
    });
}

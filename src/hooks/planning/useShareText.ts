import { i18n } from '@/locales/i18n';
import type { SharedText } from '@/services/textSharer/textSharer';

import { useServices } from '../app/useServices';
import { showToast } from '../ui/useToast';

/** Returns a function that shares text, and shows a toast if it was copied instead or failed. */
export function useShareText(): (content: SharedText) => Promise<void> {
  const { textSharer } = useServices();
  return async (content) => {
    try {
      const channel = await textSharer.shareText(content);
      if (channel === 'clipboard') showToast({ message: i18n.t('shopping.share.copied') });
    } catch (error) {
      console.warn('shareText failed:', error);
      showToast({ message: i18n.t('shopping.share.failed'), isError: true });
    }
  };
}

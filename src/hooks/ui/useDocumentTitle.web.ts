import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { i18n } from '@/locales/i18n';

/** Names the browser tab while the route is focused. `setOptions` would re-render the navigator. */
export function useDocumentTitle(title: string): void {
  useFocusEffect(
    useCallback(() => {
      document.title = `${title} · ${i18n.t('common.appName')}`;
    }, [title]),
  );
}

import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { usePalette } from '@/theme/theme';

/** Local queries finish sooner than this, so they never flash a spinner. */
const SPINNER_DELAY_MS = 250;

export function Spinner(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View aria-busy className="h-24 items-center justify-center">
      {isVisible && (
        <ActivityIndicator accessibilityLabel={t('common.loading')} color={palette.text} />
      )}
    </View>
  );
}

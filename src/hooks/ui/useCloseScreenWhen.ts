import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useCloseScreen } from './useCloseScreen';

/** Closes a screen that no longer applies, or that was opened by an outdated link. */
export function useCloseScreenWhen(isObsolete: boolean): void {
  const isFocused = useIsFocused();
  const closeScreen = useCloseScreen();
  useEffect(() => {
    if (isObsolete && isFocused) closeScreen();
  }, [isObsolete, isFocused, closeScreen]);
}

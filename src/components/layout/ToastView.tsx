import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';

import { useToast } from '@/hooks/ui/useToast';

import { ToastBar } from './ToastBar';

interface ToastViewProps {
  className?: string;
  /** Replaces `className` after `moveToastToTop`. */
  topClassName?: string;
}

/** Shows the current toast. Each screen and sheet positions its own, clear of its main button. */
export function ToastView({ className, topClassName = className }: ToastViewProps): ReactNode {
  const currentToast = useToast();
  const isFocused = useIsFocused();
  // Deferred, so that the change which the toast reports paints first.
  const toast = useDeferredValue(isFocused ? currentToast : null, null);
  if (!toast || !isFocused) return null;

  return (
    <View pointerEvents="box-none" className={toast.isAtTop ? topClassName : className}>
      <ToastBar toast={toast} />
    </View>
  );
}

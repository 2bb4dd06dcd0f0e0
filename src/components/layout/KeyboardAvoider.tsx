import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export interface KeyboardAvoiderProps {
  className: string;
  /** Must pad the bottom safe area itself; the keyboard covers that padding. */
  children: ReactNode;
}

/** Fills the window and keeps `children` above the keyboard. */
export function KeyboardAvoider(props: KeyboardAvoiderProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} {...props} />
  );
}

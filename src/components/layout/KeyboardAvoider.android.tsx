import { useSyncExternalStore, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import type { KeyboardAvoiderProps } from './KeyboardAvoider';

const KEYBOARD_EVENTS = ['keyboardDidShow', 'keyboardDidHide'] as const;

function subscribeToKeyboard(listener: () => void): () => void {
  const subscriptions = KEYBOARD_EVENTS.map((event) => Keyboard.addListener(event, listener));
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Android's `height` excludes the navigation bar, which is the bottom safe area. */
function getKeyboardHeight(): number {
  return Keyboard.metrics()?.height ?? 0;
}

/**
 * `KeyboardAvoidingView` ignores a keyboard that was open before it mounted, and Android emits no
 * event when focus moves to a field of a new route, so this reads the current metrics instead.
 */
export function KeyboardAvoider(props: KeyboardAvoiderProps): ReactNode {
  const paddingBottom = useSyncExternalStore(subscribeToKeyboard, getKeyboardHeight);
  return <View style={{ paddingBottom }} {...props} />;
}

import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Sends each new `message` to a phone's screen reader, which ignores `role="alert"`. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

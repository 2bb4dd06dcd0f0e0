import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const TOAST_DURATION_MS = 8000;

export interface Toast {
  message: string;
  isError?: boolean;
  isAtTop?: boolean;
  onUndo?(): Promise<void>;
}

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

let dismissTimer: ReturnType<typeof setTimeout> | undefined;

export function useToast(): Toast | null {
  return useToastStore((state) => state.toast);
}

export function dismissToast(): void {
  clearTimeout(dismissTimer);
  useToastStore.setState({ toast: null });
}

/** For the editor of `recordId`: an earlier toast's Undo could change the record beneath its form. */
export function useDismissEarlierToast(recordId: string | undefined): void {
  useEffect(() => {
    if (recordId !== undefined) dismissToast();
  }, [recordId]);
}

/** For when the toast would cover the control that the user is likely to tap next. */
export function moveToastToTop(): void {
  useToastStore.setState(({ toast }) => ({ toast: toast && { ...toast, isAtTop: true } }));
}

/** Replaces the current toast. It stays visible across navigation. */
export function showToast(toast: Toast): void {
  clearTimeout(dismissTimer);
  dismissTimer = setTimeout(dismissToast, TOAST_DURATION_MS);
  useToastStore.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

import { useEffect, useRef, type FocusEvent, type KeyboardEvent, type ReactNode } from 'react';

import type { FocusScopeProps } from './FocusScope';

const SELECTABLE_ROLES = ['checkbox', 'radio', 'tab'];

let lastFocusedScope: HTMLElement | null = null;

/** For each active scope, a function that moves focus back into it. */
const focusRestorers = new Set<() => void>();

/** react-native-web activates only buttons with Space; ARIA expects it of these roles too. */
function activateSelectable(event: KeyboardEvent): void {
  const target = event.target as HTMLElement;
  if (event.defaultPrevented || !SELECTABLE_ROLES.includes(target.role ?? '')) return;
  event.preventDefault();
  target.click();
}

/** react-native-web leaves Enter on a link to the browser, which activates only an anchor. */
function activateLink(event: KeyboardEvent): void {
  const target = event.target as HTMLElement;
  if (!target.matches('[role="link"]:not(a)')) return;
  // Otherwise `onPressIn` would run after `onPress`.
  event.stopPropagation();
  target.click();
}

export function FocusScope({
  isActive,
  isHidden,
  isModal,
  onEscape,
  children,
}: FocusScopeProps): ReactNode {
  const scopeRef = useRef<HTMLDivElement>(null);
  const lastFocusedRef = useRef<HTMLElement>(null);

  useEffect(() => {
    const scope = scopeRef.current;
    if (!isActive || !scope) return;
    const restoreFocus = (): void => {
      if (scope.contains(document.activeElement)) return;
      const target = lastFocusedRef.current?.isConnected ? lastFocusedRef.current : scope;
      // With a caret left in an inert scope, Chromium searches the document for it on every layout.
      getSelection()?.removeAllRanges();
      target.focus({ preventScroll: true });
    };
    const opener = document.activeElement;
    restoreFocus();
    focusRestorers.add(restoreFocus);
    return () => {
      focusRestorers.delete(restoreFocus);
      if (!isModal) return;
      if (opener instanceof HTMLElement) opener.focus();
      // `opener` can be the body after `Keyboard.dismiss`, or can have unmounted with its screen.
      focusRestorers.forEach((restoreScopeFocus) => restoreScopeFocus());
    };
  }, [isActive, isModal]);

  // When the focused control unmounts, focus and key events move to the body, outside every scope.
  useEffect(() => {
    if (!isActive || !onEscape) return;
    const handleBodyKeyDown = ({ key, target }: globalThis.KeyboardEvent): void => {
      const hasLostFocus = target === document.body && lastFocusedScope === scopeRef.current;
      if (key === 'Escape' && hasLostFocus) onEscape();
    };
    document.body.addEventListener('keydown', handleBodyKeyDown);
    return () => document.body.removeEventListener('keydown', handleBodyKeyDown);
  }, [isActive, onEscape]);

  function handleFocus({ currentTarget, target }: FocusEvent<HTMLElement>): void {
    lastFocusedScope = currentTarget;
    lastFocusedRef.current = target;
  }

  function handleBlur({ currentTarget, relatedTarget }: FocusEvent<HTMLElement>): void {
    if (isModal && relatedTarget && !currentTarget.contains(relatedTarget)) currentTarget.focus();
  }

  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key === 'Escape') onEscape?.();
    if (event.key === ' ') activateSelectable(event);
    if (event.key === 'Enter') activateLink(event);
  }

  return (
    <div
      ref={scopeRef}
      inert={!isActive}
      tabIndex={-1}
      className="flex min-h-0 flex-auto flex-col outline-none"
      style={{ contentVisibility: isHidden ? 'hidden' : 'visible' }}
      onFocus={handleFocus}
      onBlur={handleBlur}
      // The capture phase, because react-native-web's TextInput stops key events from bubbling.
      onKeyDownCapture={handleKeyDown}
    >
      {children}
    </div>
  );
}

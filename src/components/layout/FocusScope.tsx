import type { ReactNode } from 'react';

export interface FocusScopeProps {
  /** An inactive scope is covered by another and takes no keyboard focus. */
  isActive: boolean;
  /** Keeps keyboard focus inside the scope. */
  isModal?: boolean;
  onEscape?(): void;
  children: ReactNode;
}

/** Phones manage focus and Back natively; the web implementation does so for the keyboard. */
export function FocusScope({ children }: FocusScopeProps): ReactNode {
  return children;
}

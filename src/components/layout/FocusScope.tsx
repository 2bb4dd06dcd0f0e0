import type { ReactNode } from 'react';

export interface FocusScopeProps {
  /** An inactive scope is covered by another and takes no keyboard focus. */
  isActive: boolean;
  /** A hidden scope is covered completely, so the browser skips its layout and painting. */
  isHidden?: boolean;
  /** Keeps keyboard focus inside the scope. */
  isModal?: boolean;
  onEscape?(): void;
  children: ReactNode;
}

/** Phones manage focus and Back natively; the web implementation does so for the keyboard. */
export function FocusScope({ children }: FocusScopeProps): ReactNode {
  return children;
}

import type { ComponentType, ReactNode } from 'react';

import { useIsPremium } from '@/hooks/account/usePremium';

import type { FrameProps } from './layout/TitleBar';
import { PremiumRequired } from './PremiumRequired';

interface PremiumGateProps {
  /** `Screen` or `Sheet`, shown under `title` without Premium. */
  frame: ComponentType<FrameProps>;
  title: string;
  /** Renders its own frame. */
  children: ReactNode;
}

export function PremiumGate({ frame: Frame, title, children }: PremiumGateProps): ReactNode {
  if (useIsPremium()) return children;
  return (
    <Frame title={title}>
      <PremiumRequired />
    </Frame>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/layout/Sheet';

import { PremiumFeatures } from './PremiumFeatures';

export function UpgradeSheet(): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('premium.title')}>
      <PremiumFeatures />
    </Sheet>
  );
}

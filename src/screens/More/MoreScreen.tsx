import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  return <Screen title={t('shell.tabs.More')}>{null}</Screen>;
}

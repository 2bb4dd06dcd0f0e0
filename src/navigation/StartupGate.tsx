import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { Spinner } from '@/components/Spinner';
import { ServicesContext } from '@/hooks/app/useServices';

/** Shows an empty screen in place of `children` until the database is open. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  if (useContext(ServicesContext)) return children;
  return (
    <Screen title={t('common.loading')} header={<></>}>
      <Spinner />
    </Screen>
  );
}

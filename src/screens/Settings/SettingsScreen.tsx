import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AfterFirstPaint } from '@/components/AfterFirstPaint';
import { Columns } from '@/components/layout/Columns';
import { Screen } from '@/components/layout/Screen';

import { AccountSection } from './AccountSection';
import { DataSection } from './DataSection';
import { DeviceSection } from './DeviceSection';
import { HealthImportSection } from './HealthImportSection';
import { PersonalSection } from './PersonalSection';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.title')} isWide>
      <Columns
        primary={
          <>
            <PersonalSection />
            <DeviceSection />
            <HealthImportSection />
          </>
        }
        secondary={
          <AfterFirstPaint>
            <AccountSection />
            <DataSection />
          </AfterFirstPaint>
        }
      />
    </Screen>
  );
}

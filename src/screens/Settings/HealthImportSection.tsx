import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { SwitchRow } from '@/components/SwitchRow';
import { useIsPremium, useRequirePremium } from '@/hooks/account/usePremium';
import { useHealthImport } from '@/hooks/health/useHealthImport';
import { IMPORT_DAY_COUNT } from '@/workflows/health/importActivity';

export function HealthImportSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const requirePremium = useRequirePremium();
  const healthImport = useHealthImport();

  if (!healthImport) {
    return (
      <ListGroup title={t('healthImport.title')}>
        <ListRow
          icon="heart-pulse"
          title={t('healthImport.phoneOnly')}
          subtitle={t('healthImport.phoneOnlySummary')}
        />
      </ListGroup>
    );
  }

  const { storeName, isEnabled, isImporting, result, startImport, disableImport } = healthImport;
  const isActive = isEnabled && isPremium;
  return (
    <ListGroup title={t('healthImport.title')}>
      <SwitchRow
        icon="heart-pulse"
        title={t('healthImport.switch', { store: t(`measures.healthStores.${storeName}`) })}
        subtitle={t(isEnabled && !isPremium ? 'healthImport.paused' : 'healthImport.summary')}
        value={isEnabled}
        onChange={(value) => (value ? requirePremium(startImport) : disableImport())}
      />
      {isActive && (
        <ListRow
          icon="refresh"
          title={t(isImporting ? 'healthImport.importing' : 'healthImport.importNow')}
          subtitle={t('healthImport.period', { dayCount: IMPORT_DAY_COUNT })}
          onPress={startImport}
        />
      )}
      {result && (
        <View aria-live="polite" className="px-4 pb-4">
          <Notice {...result} />
        </View>
      )}
      <ListRow
        icon="shield-lock-outline"
        title={t('healthImport.privacy.title')}
        subtitle={t('healthImport.privacy.summary')}
        onPress={() => navigation.navigate('HealthPrivacy')}
      />
    </ListGroup>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useCatalog, useCatalogInstallation, useReinstallCatalog } from '@/hooks/foods/useCatalog';
import { usePalette } from '@/theme/theme';
import { isStorageFullError } from '@/workflows/storageErrors';

import { Button } from '../Button';
import { Notice } from '../Notice';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';

function InstallationProgress({ fraction }: { fraction: number | null }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const label = t('addFood.catalog.installing');
  return (
    <View className="my-3 gap-2 rounded-row bg-field p-3">
      <View className="flex-row items-center gap-3">
        <Text variant="strong" className="flex-1">
          {label}
        </Text>
        {fraction === null ? (
          <ActivityIndicator aria-label={label} color={palette.text} />
        ) : (
          <Text variant="strong">
            {t('addFood.catalog.percent', { percent: Math.floor(fraction * 100) })}
          </Text>
        )}
      </View>
      {fraction !== null && <ProgressBar label={label} fill={fraction} />}
      <Text color="textSecondary">{t('addFood.catalog.meanwhile')}</Text>
    </View>
  );
}

/** The catalogue's installation progress or failure. Renders nothing while it works normally. */
export function CatalogStatus({ hasQueryError }: { hasQueryError?: boolean }): ReactNode {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const { isInstalling, fraction } = useCatalogInstallation();
  const reinstallCatalog = useReinstallCatalog();

  if (isInstalling) return <InstallationProgress fraction={fraction} />;
  if (!catalog.isError && !hasQueryError) return null;
  const cause = isStorageFullError(catalog.error) ? 'storageFull' : 'failed';
  return (
    <View className="my-3">
      <Notice isError message={t(`addFood.catalog.${cause}`)}>
        <Button variant="text" label={t('common.retry')} onPress={reinstallCatalog} />
      </Notice>
    </View>
  );
}

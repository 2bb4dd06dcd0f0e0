import { useEffect } from 'react';
import { create } from 'zustand';

import type { UserDatabase } from '@/db/userDatabase';
import type { HealthStoreName } from '@/domain/exercise/exerciseEntry';
import { i18n } from '@/locales/i18n';
import type { HealthStore } from '@/services/health/healthStore';
import {
  importActivity,
  type ImportOutcome,
  type ImportTrigger,
} from '@/workflows/health/importActivity';

import { useIsPremium } from '../account/usePremium';
import { subscribeToForeground } from '../app/appStateSubscriptions';
import { useServices } from '../app/useServices';
import { updateSettings, useSettings } from '../app/useSettings';
import { showToast } from '../ui/useToast';

interface ImportStatus {
  isImporting: boolean;
  /** Describes the last import since launch. */
  result: { message: string; isError: boolean } | null;
}

interface HealthImport extends ImportStatus {
  storeName: HealthStoreName;
  isEnabled: boolean;
  /** Turns the import on and runs it. A refusal turns it off again. */
  startImport(): Promise<void>;
  disableImport(): void;
}

const useImportStatus = create<ImportStatus>(() => ({ isImporting: false, result: null }));

function describeOutcome(outcome: ImportOutcome, storeName: HealthStoreName): string {
  if (outcome.status === 'imported')
    return i18n.t('healthImport.imported', { count: outcome.dayCount });
  if (outcome.status === 'empty') return i18n.t(`healthImport.empty.${storeName}`);
  const store = i18n.t(`measures.healthStores.${storeName}`);
  return i18n.t(`healthImport.${outcome.status}`, { store });
}

async function runImport(
  database: UserDatabase,
  store: HealthStore,
  trigger: ImportTrigger,
): Promise<void> {
  if (useImportStatus.getState().isImporting) return;
  useImportStatus.setState({ isImporting: true });
  const outcome = await importActivity(database, store, trigger);

  const isRefused = outcome.status === 'denied' || outcome.status === 'unavailable';
  const result = {
    message: describeOutcome(outcome, store.name),
    isError: isRefused || outcome.status === 'failed',
  };
  if (isRefused) updateSettings({ isHealthImportEnabled: false });
  if (isRefused && trigger === 'automatic') showToast(result);
  useImportStatus.setState({ isImporting: false, result });
}

function useIsImportEnabled(): boolean {
  return useSettings((settings) => settings.isHealthImportEnabled);
}

/** Returns null on a device without a health store. */
export function useHealthImport(): HealthImport | null {
  const { database, healthStore } = useServices();
  const status = useImportStatus();
  const isEnabled = useIsImportEnabled();
  if (!healthStore) return null;

  return {
    ...status,
    storeName: healthStore.name,
    isEnabled,
    startImport() {
      updateSettings({ isHealthImportEnabled: true });
      return runImport(database, healthStore, 'manual');
    },
    disableImport() {
      updateSettings({ isHealthImportEnabled: false });
      useImportStatus.setState({ result: null });
    },
  };
}

/** Imports at launch and on each return to the foreground, while enabled and with Premium. */
export function useAutomaticHealthImport(): void {
  const { database, healthStore } = useServices();
  const isPremium = useIsPremium();
  const isEnabled = useIsImportEnabled();

  useEffect(() => {
    if (!healthStore || !isPremium || !isEnabled) return;
    void runImport(database, healthStore, 'automatic');
    return subscribeToForeground(() => void runImport(database, healthStore, 'automatic'));
  }, [database, healthStore, isPremium, isEnabled]);
}

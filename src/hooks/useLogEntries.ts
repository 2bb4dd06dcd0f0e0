import { useTranslation } from 'react-i18next';

import { addLogEntries, type NewLogEntry } from '@/db/logEntries';
import { getEntryName } from '@/locales/formatAmount';

import { useDatabaseWrite } from './useDatabaseWrite';

/** Returns a function that logs entries and shows one Undo toast for all of them. */
export function useAddLogEntries(): (entries: readonly NewLogEntry[]) => Promise<boolean> {
  const { t } = useTranslation();
  const write = useDatabaseWrite(addLogEntries);

  function describeEntries(entries: readonly NewLogEntry[]): string {
    const [entry] = entries;
    if (!entry || entries.length > 1) return t('food.addedMany', { count: entries.length });
    return t('food.added', { name: getEntryName(entry), meal: t(`common.meals.${entry.meal}`) });
  }

  return (entries) => write(entries, describeEntries(entries));
}

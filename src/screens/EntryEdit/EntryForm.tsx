import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormDateField } from '@/components/fields/FormFields';
import { MealControl } from '@/components/fields/MealControl';
import { FormActions } from '@/components/FormActions';
import { Sheet } from '@/components/layout/Sheet';
import { getLoggableRange } from '@/domain/days';
import type { LogEntry } from '@/domain/diary/logEntry';
import { createDayField } from '@/domain/text/fieldSchemas';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useToday } from '@/hooks/useDays';
import { useDeleteLogEntry, useSaveLogEntry } from '@/hooks/useLogEntries';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { getEntryName } from '@/locales/formatAmount';
import { formatRelativeDay } from '@/locales/formatDay';

interface EntryFormProps {
  entry: LogEntry;
  hasContentChanges: boolean;
  /** Returns `entry` with its edited content, or shows the fields' errors and returns null. */
  validateContent(): LogEntry | null | Promise<LogEntry | null>;
  /** Renders the fields for the entry's content. */
  children(submitEntry: () => Promise<void>): ReactNode;
}

/** The parts of Entry Edit that every kind of entry has: meal, date, Delete and Save. */
export function EntryForm({
  entry,
  hasContentChanges,
  validateContent,
  children,
}: EntryFormProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const saveLogEntry = useSaveLogEntry();
  const deleteLogEntry = useDeleteLogEntry();
  const closeScreen = useCloseScreen();
  const [meal, setMeal] = useState(entry.meal);
  const range = getLoggableRange(today);
  const { control, formState, handleSubmit } = useSchemaForm(
    z.object({ date: createDayField(range) }),
    { date: entry.date },
  );
  const { isDirty: hasDateChanged } = formState;

  const submitEntry = handleSubmit(async ({ date }) => {
    const editedEntry = await validateContent();
    if (!editedEntry) return;
    const name = getEntryName(editedEntry);
    const message =
      date === entry.date
        ? t('diary.entry.saved', { name })
        : t('diary.entry.moved', { name, day: formatRelativeDay(date, today) });
    if (await saveLogEntry({ ...editedEntry, date, meal }, message)) closeScreen();
  });

  async function deleteEntry(): Promise<void> {
    if (await deleteLogEntry(entry)) closeScreen();
  }

  return (
    <Sheet
      title={getEntryName(entry)}
      subtitle={entry.kind === 'food' ? (entry.food.brand ?? undefined) : undefined}
      hasUnsavedChanges={hasContentChanges || hasDateChanged || meal !== entry.meal}
      footer={<FormActions onSave={submitEntry} onDelete={deleteEntry} />}
    >
      {children(() => submitEntry())}
      <MealControl value={meal} onChange={setMeal} />
      <FormDateField control={control} name="date" label={t('common.date')} range={range} />
    </Sheet>
  );
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { getLoggableRange } from '@/domain/days';
import type { LogEntry } from '@/domain/diary/logEntry';
import { createDayField } from '@/domain/text/fieldSchemas';
import { useToday } from '@/hooks/diary/useDays';
import { useCloseScreen } from '@/hooks/ui/useCloseScreen';
import { useSchemaForm } from '@/hooks/ui/useSchemaForm';
import { getEntryName } from '@/locales/formatAmount';
import { formatRelativeDay } from '@/locales/formatDay';

import { FormDateField } from '../fields/FormFields';
import { MealControl } from '../fields/MealControl';
import { FormActions } from '../FormActions';
import { Sheet } from '../layout/Sheet';

/** A log entry or plan item and its writes, each of which resolves to whether it committed. */
export interface EntryEditorProps<Entry extends LogEntry> {
  entry: Entry;
  onSave(entry: Entry, toastMessage: string): Promise<boolean>;
  onDelete(entry: Entry): Promise<boolean>;
}

interface EntryFormProps<Entry extends LogEntry> extends EntryEditorProps<Entry> {
  hasContentChanges: boolean;
  /** Returns `entry` with its edited content, or shows the fields' errors and returns null. */
  validateContent(): Entry | null | Promise<Entry | null>;
  /** Renders the fields for the entry's content. */
  children(submitEntry: () => Promise<void>): ReactNode;
}

/** The sheet that edits any kind of entry or a plan item: meal, date, Delete and Save. */
export function EntryForm<Entry extends LogEntry>({
  entry,
  onSave,
  onDelete,
  hasContentChanges,
  validateContent,
  children,
}: EntryFormProps<Entry>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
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
    if (await onSave({ ...editedEntry, date, meal }, message)) closeScreen();
  });

  async function deleteEntry(): Promise<void> {
    if (await onDelete(entry)) closeScreen();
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

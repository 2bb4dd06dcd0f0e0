import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryForm, type EntryEditorProps } from '@/components/diary/EntryForm';
import { FoodEntryForm } from '@/components/diary/FoodEntryForm';
import { Sheet } from '@/components/layout/Sheet';
import { RecordLoader } from '@/components/RecordLoader';
import type { QuickEntry } from '@/domain/diary/logEntry';
import { formatFieldNumber } from '@/domain/text/formatNumber';
import { useDeleteLogEntry, useSaveLogEntry } from '@/hooks/diary/useLogEntries';
import { useSchemaForm } from '@/hooks/ui/useSchemaForm';

import { QuickEntryFields, quickEntryFormSchema } from '../QuickEntry/QuickEntryFields';

function QuickEntryForm({ entry, ...writes }: EntryEditorProps<QuickEntry>): ReactNode {
  const { control, formState, trigger, getValues } = useSchemaForm(quickEntryFormSchema, {
    quickCholesterolMg: formatFieldNumber(entry.quickCholesterolMg),
    label: entry.label ?? '',
  });

  async function validateContent(): Promise<QuickEntry | null> {
    return (await trigger()) ? { ...entry, ...quickEntryFormSchema.parse(getValues()) } : null;
  }

  return (
    <EntryForm
      {...writes}
      entry={entry}
      hasContentChanges={formState.isDirty}
      validateContent={validateContent}
    >
      {(submitEntry) => <QuickEntryFields control={control} onSubmit={submitEntry} />}
    </EntryForm>
  );
}

export function EntryEditSheet({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { t } = useTranslation();
  const writes = { onSave: useSaveLogEntry(), onDelete: useDeleteLogEntry() };
  return (
    <RecordLoader
      key={route.params.id}
      table="logEntries"
      id={route.params.id}
      frame={Sheet}
      title={t('diary.entry.title')}
    >
      {(entry) =>
        entry &&
        (entry.kind === 'food' ? (
          <FoodEntryForm entry={entry} {...writes} />
        ) : (
          <QuickEntryForm entry={entry} {...writes} />
        ))
      }
    </RecordLoader>
  );
}

import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountEditor } from '@/components/food/AmountEditor';
import { NutrientTiles } from '@/components/food/NutrientTiles';
import { Sheet } from '@/components/layout/Sheet';
import { RecordLoader } from '@/components/RecordLoader';
import type { FoodEntry, QuickEntry } from '@/domain/diary/logEntry';
import { formatFieldNumber } from '@/domain/text/formatNumber';
import { useAmountState } from '@/hooks/useAmountState';
import { useSchemaForm } from '@/hooks/useSchemaForm';

import { QuickEntryFields, quickEntryFormSchema } from '../QuickEntry/QuickEntryFields';
import { EntryForm } from './EntryForm';

function FoodEntryForm({ entry }: { entry: FoodEntry }): ReactNode {
  const amountState = useAmountState(entry.amount);

  function validateContent(): FoodEntry | null {
    const amount = amountState.validateAmount();
    return amount && { ...entry, amount };
  }

  return (
    <EntryForm
      entry={entry}
      hasContentChanges={amountState.amount !== entry.amount}
      validateContent={validateContent}
    >
      {(submitEntry) => (
        <>
          <AmountEditor food={entry.food} state={amountState} onSubmit={submitEntry} />
          <NutrientTiles entries={[{ ...entry, amount: amountState.lastValidAmount }]} />
        </>
      )}
    </EntryForm>
  );
}

function QuickEntryForm({ entry }: { entry: QuickEntry }): ReactNode {
  const { control, formState, trigger, getValues } = useSchemaForm(quickEntryFormSchema, {
    quickCholesterolMg: formatFieldNumber(entry.quickCholesterolMg),
    label: entry.label ?? '',
  });

  async function validateContent(): Promise<QuickEntry | null> {
    return (await trigger()) ? { ...entry, ...quickEntryFormSchema.parse(getValues()) } : null;
  }

  return (
    <EntryForm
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
        (entry.kind === 'food' ? <FoodEntryForm entry={entry} /> : <QuickEntryForm entry={entry} />)
      }
    </RecordLoader>
  );
}

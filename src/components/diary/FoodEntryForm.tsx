import type { ReactNode } from 'react';

import type { FoodEntry } from '@/domain/diary/logEntry';
import { useAmountState } from '@/hooks/foods/useAmountState';

import { AmountEditor } from '../food/AmountEditor';
import { NutrientTiles } from '../food/NutrientTiles';
import { EntryForm, type EntryEditorProps } from './EntryForm';

interface FoodEntryFormProps extends EntryEditorProps<FoodEntry> {
  /** Shown above the amount. */
  children?: ReactNode;
}

export function FoodEntryForm({ entry, children, ...writes }: FoodEntryFormProps): ReactNode {
  const amountState = useAmountState(entry.amount);

  function validateContent(): FoodEntry | null {
    const amount = amountState.validateAmount();
    return amount && { ...entry, amount };
  }

  return (
    <EntryForm
      {...writes}
      entry={entry}
      hasContentChanges={amountState.amount !== entry.amount}
      validateContent={validateContent}
    >
      {(submitEntry) => (
        <>
          {children}
          <AmountEditor food={entry.food} state={amountState} onSubmit={submitEntry} />
          <NutrientTiles entries={[{ ...entry, amount: amountState.lastValidAmount }]} />
        </>
      )}
    </EntryForm>
  );
}

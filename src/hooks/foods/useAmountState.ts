import { useState } from 'react';

import { changeAmountUnit, stepQuantity, type StepDirection } from '@/domain/food/amountEditing';
import { getQuantityRange, isSameUnit, type Amount, type AmountUnit } from '@/domain/food/amounts';
import { createNumberField } from '@/domain/text/fieldSchemas';
import { formatFieldNumber } from '@/domain/text/formatNumber';
import { parseNumber } from '@/domain/text/parseNumber';

import { translateIssue } from '../ui/useSchemaForm';

export interface AmountState {
  /** null while `quantityText` is invalid. */
  amount: Amount | null;
  /** The latest valid amount, which keeps previews steady while the user types. */
  lastValidAmount: Amount;
  quantityText: string;
  /** Set once the text exceeds the unit's maximum or `validateAmount` has rejected it. */
  error: string | undefined;
  setQuantityText(text: string): void;
  setUnit(unit: AmountUnit): void;
  stepAmount(direction: StepDirection): void;
  /** Call on submit. Returns the amount, or shows the error at the field and returns null. */
  validateAmount(): Amount | null;
}

const QUANTITY_DECIMALS = 3;

function parseQuantity(text: string, unit: AmountUnit): { quantity?: number; error?: string } {
  const field = createNumberField(getQuantityRange(unit));
  const { data, error } = field.safeParse(text, { error: translateIssue });
  return { quantity: data, error: error?.issues[0]?.message };
}

/** The state of an `AmountEditor`. */
export function useAmountState(initialAmount: Amount): AmountState {
  const [lastValidAmount, setLastValidAmount] = useState(initialAmount);
  // null until the user types, so that an untouched 1/3 is not replaced by its rounded text.
  const [typedText, setTypedText] = useState<string | null>(null);
  const [isErrorVisible, setIsErrorVisible] = useState(false);

  const { quantity, unit } = lastValidAmount;
  const error = typedText === null ? undefined : parseQuantity(typedText, unit).error;
  const amount = error ? null : lastValidAmount;

  function replaceAmount(newAmount: Amount): void {
    setLastValidAmount(newAmount);
    setTypedText(null);
    setIsErrorVisible(false);
  }

  return {
    amount,
    lastValidAmount,
    quantityText: typedText ?? formatFieldNumber(quantity, QUANTITY_DECIMALS),
    error: isErrorVisible ? error : undefined,
    setQuantityText(text) {
      setTypedText(text);
      const parsed = parseQuantity(text, unit);
      if (parsed.quantity !== undefined) setLastValidAmount({ quantity: parsed.quantity, unit });
      // Other invalid text may be incomplete, such as "0." or "1/", so its error waits for submit.
      if ((parseNumber(text) ?? 0) > getQuantityRange(unit).max) setIsErrorVisible(true);
    },
    setUnit(newUnit) {
      if (!isSameUnit(unit, newUnit)) replaceAmount(changeAmountUnit(lastValidAmount, newUnit));
    },
    stepAmount(direction) {
      replaceAmount({ quantity: stepQuantity(lastValidAmount, direction), unit });
    },
    validateAmount() {
      setIsErrorVisible(amount === null);
      return amount;
    },
  };
}

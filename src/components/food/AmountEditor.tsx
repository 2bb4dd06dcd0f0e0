import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import type { AmountUnit } from '@/domain/food/amounts';
import type { Food } from '@/domain/food/food';
import type { AmountState } from '@/hooks/foods/useAmountState';
import { formatFoodAmount } from '@/locales/formatAmount';
import { useColorScheme } from '@/theme/theme';

import { NUMERIC_INPUT_PROPS } from '../fields/TextField';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { UnitChips } from './UnitChips';

interface AmountEditorProps {
  food: Food;
  /** From `useAmountState`. */
  state: AmountState;
  autoFocus?: boolean;
  /** Called by the keyboard's Enter key. */
  onSubmit?(): unknown;
}

export function AmountEditor({ food, state, autoFocus, onSubmit }: AmountEditorProps): ReactNode {
  const { t } = useTranslation();
  const scheme = useColorScheme();
  const inputRef = useRef<TextInput>(null);
  // `selectTextOnFocus` has no effect on a field that is already focused when the unit changes.
  const [isTextSelected, setIsTextSelected] = useState(false);
  const { lastValidAmount, quantityText, error } = state;

  function changeUnit(unit: AmountUnit): void {
    state.setUnit(unit);
    setIsTextSelected(true);
    inputRef.current?.focus();
  }

  function changeText(text: string): void {
    setIsTextSelected(false);
    state.setQuantityText(text);
  }

  return (
    <View className="gap-3">
      <UnitChips food={food} value={lastValidAmount.unit} onChange={changeUnit} />
      <View className="gap-1.5">
        <View className="flex-row items-center justify-center gap-3">
          <IconButton
            isFilled
            icon="minus"
            label={t('food.amount.decrease')}
            onPress={() => state.stepAmount(-1)}
          />
          <TextInput
            ref={inputRef}
            aria-label={t('food.amount.quantity')}
            aria-invalid={Boolean(error)}
            accessibilityHint={error}
            className={`min-h-[52px] w-40 min-w-0 shrink rounded-field border bg-field px-2 py-1 text-center font-bold text-[1.5rem] text-text web:outline-none ${error ? 'border-error' : 'border-outline focus:border-text'}`}
            keyboardAppearance={scheme}
            maxFontSizeMultiplier={2}
            autoComplete="off"
            autoCorrect={false}
            autoFocus={autoFocus}
            enterKeyHint="done"
            {...NUMERIC_INPUT_PROPS.fraction}
            value={quantityText}
            selection={isTextSelected ? { start: 0, end: quantityText.length } : undefined}
            onChangeText={changeText}
            onPressIn={() => setIsTextSelected(false)}
            onBlur={() => setIsTextSelected(false)}
            onSubmitEditing={() => onSubmit?.()}
          />
          <IconButton
            isFilled
            icon="plus"
            label={t('food.amount.increase')}
            onPress={() => state.stepAmount(1)}
          />
        </View>
        <Text
          role={error ? 'alert' : undefined}
          color={error ? 'error' : 'textMuted'}
          className="text-center"
        >
          {error ?? formatFoodAmount({ food, amount: lastValidAmount })}
        </Text>
      </View>
    </View>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { ChoiceProps } from './choices';

/** Selects one of many values, or of values with long labels. */
export function ChipGroup<Value>({
  label,
  choices,
  value,
  onChange,
  trailing,
}: ChoiceProps<Value> & { trailing?: ReactNode }): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {choices.map((choice, index) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={index}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(choice.value)}
            className={`min-h-12 min-w-12 max-w-full items-center justify-center rounded-card border-2 px-3.5 py-1 ${isSelected ? 'border-action bg-raised' : 'border-field bg-field'}`}
          >
            <Text variant="strong" color={isSelected ? 'text' : 'textSecondary'}>
              {choice.label}
            </Text>
          </Touchable>
        );
      })}
      {trailing}
    </View>
  );
}

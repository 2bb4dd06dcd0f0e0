import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLayout } from '@/hooks/ui/useLayout';

import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { ChoiceProps } from './choices';

/** Switches between two to five short values. Segments wrap when the text is large. */
export function SegmentedControl<Value>({
  label,
  choices,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const isTwoByTwo = useLayout().isCompact && choices.length === 4;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-sheet bg-field p-0.5"
    >
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={choice.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(choice.value)}
            className={`min-h-12 grow items-center justify-center rounded-full px-1 ${isTwoByTwo ? 'min-w-[45%]' : 'min-w-12'} ${isSelected ? 'bg-action' : 'bg-field'}`}
          >
            <Text variant="strong" color={isSelected ? 'onAction' : 'textSecondary'}>
              {choice.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

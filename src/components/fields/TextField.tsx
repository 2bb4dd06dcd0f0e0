import { useState, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';

import { useColorScheme, usePalette } from '@/theme/theme';

import { Text } from '../Text';
import { FieldFrame, getFieldBoxClasses, type FieldFrameProps } from './FieldFrame';

export const NUMERIC_INPUT_PROPS = {
  decimal: { inputMode: 'decimal', selectTextOnFocus: true },
  // Decimal keypads have no slash or space; these do.
  fraction: {
    keyboardType: Platform.select({ ios: 'numbers-and-punctuation', android: 'phone-pad' }),
    selectTextOnFocus: true,
  },
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps extends FieldFrameProps, TextInputProps {
  /** Chooses a numeric keypad, and selects the text on focus so that it can be typed over. */
  numeric?: keyof typeof NUMERIC_INPUT_PROPS;
  unit?: string;
  /** A control at the end of the field. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  className,
  numeric,
  unit,
  trailing,
  ...inputProps
}: TextFieldProps): ReactNode {
  const palette = usePalette();
  const scheme = useColorScheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame label={label} hint={hint} error={error} className={className}>
      <View className={getFieldBoxClasses(error, isFocused)}>
        <TextInput
          aria-label={unit ? `${label} (${unit})` : label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          className={`min-w-0 flex-1 self-stretch py-3 font-medium text-[1rem] text-text web:outline-none ${inputProps.multiline ? 'min-h-32' : ''}`}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          placeholderTextColor={palette.textMuted}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          autoComplete="off"
          {...(numeric && NUMERIC_INPUT_PROPS[numeric])}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
        {unit ? (
          <Text aria-hidden color="textMuted">
            {unit}
          </Text>
        ) : null}
        {trailing ? <View className="-mr-3">{trailing}</View> : null}
      </View>
    </FieldFrame>
  );
}

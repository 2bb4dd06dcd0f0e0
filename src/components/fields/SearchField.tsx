import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useColorScheme, usePalette } from '@/theme/theme';

import { Icon } from '../Icon';
import { IconButton } from '../IconButton';

interface SearchFieldProps extends TextInputProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const scheme = useColorScheme();
  const inputRef = useRef<TextInput>(null);

  function clearText(): void {
    inputProps.onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <View className="min-h-[52px] flex-row items-center gap-2 rounded-full border border-field bg-field pl-4 pr-1 web:focus-within:border-text">
      <Icon name="magnify" />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        className="min-w-0 flex-1 py-3 font-medium text-[1rem] text-text web:outline-none"
        placeholderTextColor={palette.textMuted}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton icon="close" label={t('common.clear')} onPress={clearText} />
      )}
    </View>
  );
}

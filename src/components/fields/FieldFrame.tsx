import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../Text';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  /** Shown in place of `hint`. */
  error?: string;
  className?: string;
}

/** A field's visible label and message. The control inside sets its own accessible label. */
export function FieldFrame({
  label,
  hint,
  error,
  className = '',
  children,
}: FieldFrameProps & { children: ReactNode }): ReactNode {
  const message = error ?? hint;
  return (
    <View className={`gap-1.5 ${className}`}>
      <Text aria-hidden variant="strong" color="textSecondary">
        {label}
      </Text>
      {children}
      {message ? (
        <Text role={error ? 'alert' : undefined} color={error ? 'error' : 'textMuted'}>
          {message}
        </Text>
      ) : null}
    </View>
  );
}

export function getFieldBoxClasses(error: string | undefined, isFocused = false): string {
  const validBorder = isFocused ? 'border-text' : 'border-outline';
  const border = error ? 'border-error' : validBorder;
  return `min-h-[52px] flex-row items-center gap-2 rounded-field border bg-field px-4 ${border}`;
}

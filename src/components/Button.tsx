import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { usePalette } from '@/theme/theme';
import type { ColorName } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type PressHandler } from './Touchable';

const VARIANTS = {
  primary: { container: 'min-h-[52px] bg-action px-6', color: 'onAction' },
  secondary: { container: 'min-h-[52px] border border-outline px-6', color: 'text' },
  danger: { container: 'min-h-[52px] bg-errorFill px-6', color: 'error' },
  tonal: { container: 'min-h-12 bg-field px-4', color: 'text' },
  text: { container: 'min-h-12 px-3', color: 'text' },
} satisfies Record<string, { container: string; color: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: PressHandler;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** For screen readers, when `label` alone is ambiguous. It should contain `label`. */
  accessibilityLabel?: string;
  isBusy?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel = label,
  isBusy = false,
  isDisabled = false,
  className = '',
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const { container, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={() => isBusy || onPress()}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-full py-2 ${container} ${className}`}
    >
      {isBusy && <ActivityIndicator aria-hidden size="small" color={palette[color]} />}
      {!isBusy && icon && <Icon name={icon} color={color} size={20} />}
      <Text variant="strong" color={color} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}

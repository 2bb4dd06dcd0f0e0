import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Switch } from 'react-native-paper';

import { usePalette } from '@/theme/theme';

import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
}

export function SwitchRow({ value, onChange, isDisabled, ...row }: SwitchRowProps): ReactNode {
  const palette = usePalette();
  // The default iOS thumb is white, and so is the active track in the dark scheme.
  const thumbProps = Platform.OS === 'ios' && value && { thumbColor: palette.onAction };
  return (
    <ListRow
      {...row}
      trailing={
        <Switch
          // The native Switch ignores `aria-label`.
          accessibilityLabel={row.title}
          hitSlop={12}
          value={value}
          disabled={isDisabled}
          onValueChange={onChange}
          {...thumbProps}
        />
      }
    />
  );
}

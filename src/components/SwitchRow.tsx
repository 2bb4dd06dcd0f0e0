import type { ReactNode } from 'react';
import { Switch } from 'react-native-paper';

import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
}

export function SwitchRow({ value, onChange, isDisabled, ...row }: SwitchRowProps): ReactNode {
  return (
    <ListRow
      {...row}
      trailing={
        <Switch
          aria-label={row.title}
          hitSlop={12}
          value={value}
          disabled={isDisabled}
          onValueChange={onChange}
        />
      }
    />
  );
}
